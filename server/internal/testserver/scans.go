package testserver

import (
	"net/http"

	"github.com/google/uuid"

	"guixa/server/internal/api"
)

// NewScanBody returns the body of POST /scans with a small photo.
func NewScanBody(id uuid.UUID, destinationCode string) RawBody {
	return NewMultipartBody(
		FormField{"id", []byte(id.String())},
		FormField{"destination_code", []byte(destinationCode)},
		FormField{"image", NewJPEG(64, 48)},
	)
}

// OpenScan posts a scan and returns its stream.
func (c *Client) OpenScan(id uuid.UUID, destinationCode string) *Stream {
	c.t.Helper()
	return c.OpenStream(http.MethodPost, "/scans", NewScanBody(id, destinationCode))
}

// CreateScan returns a finished scan. The fake model finds a power bank, which is prohibited, an áo dài and coffee.
func (c *Client) CreateScan(destinationCode string) api.CargoScan {
	c.t.Helper()
	return DecodeEvent[api.CargoScan](c.OpenScan(uuid.New(), destinationCode).WaitForEvent("done"))
}

// GetScan returns one of the Client's own scans.
func (c *Client) GetScan(id uuid.UUID) api.CargoScan {
	c.t.Helper()
	return Decode[api.CargoScan](c.Get("/scans/" + id.String()))
}
