package place_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/place"
	"guixa/server/internal/testserver"
)

func TestListDestinations_ListsEveryCountryButVietnam(t *testing.T) {
	t.Parallel()
	actual := testserver.Decode[api.DestinationList](testserver.Start(t).NewSender().Get("/destinations")).Items

	require.Len(t, actual, 248)
	assert.False(t, slices.ContainsFunc(actual, func(d api.Destination) bool { return d.CountryCode == "VN" }))
	assert.Equal(t, api.Destination{CountryCode: "US", IsServed: true, PostcodeRequired: true, PostcodeExample: "95014", HasRegions: true}, actual[0])
}

func TestListDestinations_OrdersServedThenPopular(t *testing.T) {
	t.Parallel()
	var actual []string
	for _, destination := range place.ListDestinations([]string{"BE", "KR"}).Items[:4] {
		actual = append(actual, destination.CountryCode)
	}
	assert.Equal(t, []string{"KR", "BE", "US", "JP"}, actual)
}

func TestSearchPlaces_ReturnsCityWithCoordinates(t *testing.T) {
	t.Parallel()
	actual := testserver.Decode[api.PlaceList](testserver.Start(t).NewSender().Get("/places?q=munich&country_code=DE")).Items

	require.NotEmpty(t, actual)
	expected := api.Place{ID: actual[0].ID, City: "München", Region: "Bayern", RegionCode: "BY", CountryCode: "DE", Lat: 48.137, Lng: 11.575}
	assert.Equal(t, expected, actual[0])
}
