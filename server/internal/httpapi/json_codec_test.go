package httpapi

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

func TestJSONCodec_EncodesAsStandardLibraryDoes(t *testing.T) {
	now := time.Date(2026, time.March, 10, 5, 0, 0, 123_000, time.UTC)
	orders := api.OrderPage{Items: []api.Order{{}, {
		ScanID:           uuid.Max,
		WeightKg:         0.1,
		GoodsDescription: "<áo> & \"len\"\u2028\xff",
		DimensionsCm:     api.Dimensions{Length: 1},
		ExpectedDelivery: api.DateRange{From: types.Date{Time: now}},
		Events:           []api.StatusEvent{{At: now}},
	}}}
	var expected, actual strings.Builder
	require.NoError(t, json.NewEncoder(&expected).Encode(orders))

	require.NoError(t, jsonCodec{}.MarshalWrite(&actual, orders))

	assert.Equal(t, expected.String(), actual.String())
}
