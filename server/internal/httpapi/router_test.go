package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestRouter_ReportsUnknownPath(t *testing.T) {
	t.Parallel()

	testserver.Start(t).NewClient().Get("/parcels").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRouter_ListsAllowedMethodsForWrongMethod(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).NewClient().Delete("/orders")

	response.RequireProblem(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
	assert.Equal(t, []string{http.MethodGet, http.MethodPost}, response.Header.Values("Allow"))
}

func TestRouter_ChecksTokenBeforeBody(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).NewClient().Post("/quotes", newJSONBody(`{`))

	response.RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}
