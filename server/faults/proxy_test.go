//go:build faults

package faults

import (
	"net/http"
	"net/netip"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/media"
	"guixa/server/internal/testserver"
)

var nginxBlockPattern = regexp.MustCompile("(?s)```nginx\n(.*?)```")

// startProxy runs the nginx site of docs/deployment.md, with the cluster's addresses and without its certificate.
func (d deployment) startProxy() *testserver.Client {
	d.t.Helper()
	page, err := os.ReadFile("../../docs/deployment.md")
	require.NoError(d.t, err)
	match := nginxBlockPattern.FindSubmatch(page)
	require.NotNil(d.t, match, "the page has no nginx block")

	address, err := d.StartNginx(d.t.Context(), func(address netip.AddrPort) string {
		site := string(match[1])
		for documented, replacement := range map[string]string{
			"443 ssl":         address.String(),
			"ssl_certificate": "# ssl_certificate",
			"127.0.0.1:8080":  d.Servers[0].Address.String(),
			"127.0.0.1:8081":  d.Servers[1].Address.String(),
		} {
			require.Contains(d.t, site, documented)
			site = strings.ReplaceAll(site, documented, replacement)
		}
		return site
	})
	require.NoError(d.t, err)
	return testserver.NewClient(d.t, "http://"+address.String())
}

func TestProxy_PassesTheFirstScanItemBeforeTheOthersAreSent(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	client := d.startProxy().SignUp()
	release := d.holdNextScan()

	scan := client.OpenScan(uuid.New(), "JP")

	scan.WaitForEvent("item")
	release()
	assert.Len(t, testserver.DecodeEvent[api.CargoScan](scan.WaitForEvent("done")).Items, scanItemCount)
}

func TestProxy_PassesAnImageOfTheLargestSize(t *testing.T) {
	t.Parallel()
	client := startDeployment(t).startProxy().SignUp()
	photo := make([]byte, media.MaxImageBytes)
	copy(photo, testserver.NewJPEG(64, 48))

	client.PostImage(photo).RequireSuccess()
}

func TestProxy_RoutesAroundAStoppedServer(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	client := d.startProxy()

	d.Servers[0].Stop()

	client.SignUp().CreateOrder()
}

func TestProxy_DiscardsTheClientsForwardedAddress(t *testing.T) {
	t.Parallel()
	d := startDependencies(t).startServers(map[string]string{"TRUSTED_PROXIES": "127.0.0.1/32", "CODES_PER_IP_PER_HOUR": "1"})
	client, input := d.startProxy(), api.EmailInput{Email: "lan@example.com"}
	client.Post("/auth/code", input).RequireSuccess()

	client.Header.Set("X-Forwarded-For", "203.0.113.7")

	client.Post("/auth/code", input).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeRateLimited)
}
