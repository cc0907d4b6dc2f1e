package order_test

import (
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/testserver"
)

func getLinkPath(order api.Order) string {
	return "/orders/" + order.ID.String() + "/tracking-link"
}

func createLink(f fixture, order api.Order) string {
	return testserver.Decode[api.Order](f.sender.Post(getLinkPath(order), nil)).TrackingURL
}

func TestCreateTrackingLink_ReturnsTokenThatFindsOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	order := f.sender.CreateOrder()

	link := createLink(f, order)

	assert.Regexp(t, "^"+f.URL+"/track/[A-Z2-7]{26}$", link)
	actual, err := f.Services.Orders.GetByTrackingToken(t.Context(), path.Base(link))
	require.NoError(t, err)
	assert.Equal(t, order.ID, actual.ID)
}

func TestCreateTrackingLink_KeepsExistingLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	order := f.sender.CreateOrder()
	expected := createLink(f, order)

	assert.Equal(t, expected, createLink(f, order))
}

func TestRevokeTrackingLink_InvalidatesTokenPermanently(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	order := f.sender.CreateOrder()
	revokedLink := createLink(f, order)

	f.sender.Delete(getLinkPath(order)).RequireSuccess()

	assert.NotEqual(t, revokedLink, createLink(f, order))
	_, err := f.Services.Orders.GetByTrackingToken(t.Context(), path.Base(revokedLink))
	assert.Equal(t, api.ErrorCodeNotFound, problem.GetCode(err))
}

func TestGetByTrackingToken_TreatsMalformedTokenAsUnknown(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, token := range []string{"", "\x00", "\xff"} {
		_, err := f.Services.Orders.GetByTrackingToken(t.Context(), token)
		assert.Equal(t, api.ErrorCodeNotFound, problem.GetCode(err), "token %q", token)
	}
}
