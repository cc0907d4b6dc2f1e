// Package tracking renders the public page that a tracking link opens.
package tracking

import (
	"bytes"
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"

	"guixa/server/internal/api"
)

var (
	//go:embed assets/page.html
	pageSource string
	//go:embed assets/graphics.html
	graphicsSource string
	//go:embed assets/page.css
	pageStyles string
	// The fonts are the Latin and Vietnamese characters of the app's typeface, subset with pyftsubset.
	//go:embed assets/BeVietnamPro_400Regular.woff2
	regularFont []byte
	//go:embed assets/BeVietnamPro_600SemiBold.woff2
	semiBoldFont []byte
)

// The page is one response, so that no other request can carry its token.
var (
	styleSheet = buildFontFace(400, regularFont) + buildFontFace(600, semiBoldFont) + pageStyles
	styleHash  = sha256.Sum256([]byte(styleSheet))

	contentSecurityPolicy = "default-src 'none'; font-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; " +
		"style-src 'sha256-" + base64.StdEncoding.EncodeToString(styleHash[:]) + "'"

	pageTemplate = template.Must(template.New("page").Parse(pageSource + graphicsSource))
)

func buildFontFace(weight int, font []byte) string {
	return fmt.Sprintf(`@font-face{font-family:"Be Vietnam Pro";font-weight:%d;src:url(data:font/woff2;base64,%s)}`,
		weight, base64.StdEncoding.EncodeToString(font))
}

// Page is the response of GET /track/{token}.
type Page struct {
	status   int
	language api.Language
	shipment *shipment
}

// NewPage returns the page of order, with only the fields that anyone with the link may see.
func NewPage(order api.Order, language api.Language) Page {
	return Page{status: http.StatusOK, language: language, shipment: buildShipment(order, language)}
}

// NewNotFoundPage returns the page of an unknown or revoked token.
func NewNotFoundPage(language api.Language) Page {
	return Page{status: http.StatusNotFound, language: language}
}

// VisitGetTrackingPageResponse implements api.GetTrackingPageResponseObject.
func (p Page) VisitGetTrackingPageResponse(w http.ResponseWriter) error {
	var body bytes.Buffer
	err := pageTemplate.Execute(&body, map[string]any{
		"Language":   p.language,
		"Labels":     getLabels(p.language),
		"Shipment":   p.shipment,
		"StyleSheet": template.CSS(styleSheet), //nolint:gosec // It is built from embedded files.
	})
	if err != nil {
		return fmt.Errorf("render tracking page: %w", err)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.Header().Set("X-Robots-Tag", "noindex")
	w.WriteHeader(p.status)
	_, _ = body.WriteTo(w) // A write fails only when the client has disconnected.
	return nil
}
