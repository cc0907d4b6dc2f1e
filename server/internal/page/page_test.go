package page_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/page"
	"guixa/server/internal/problem"
)

func getRowKey(row int) int { return row }

func TestSplitRows_ReturnsNoCursorOnLastPage(t *testing.T) {
	rows, nextCursor := page.SplitRows(page.Request{Limit: 2}, []int{1, 2}, getRowKey)

	assert.Equal(t, []int{1, 2}, rows)
	assert.Empty(t, nextCursor)
}

func TestSplitRows_ReturnsCursorOfLastRowOnPage(t *testing.T) {
	_, nextCursor := page.SplitRows(page.Request{Limit: 2}, []int{5, 6, 7}, getRowKey)

	actual, err := page.DecodeKey(page.Request{Cursor: nextCursor}, 0)

	require.NoError(t, err)
	assert.Equal(t, 6, actual)
}

func TestDecodeKey_RejectsMalformedCursor(t *testing.T) {
	_, err := page.DecodeKey(page.Request{Cursor: "not a cursor"}, page.NewestKey)

	assert.Equal(t, api.ErrorCodeValidationFailed, problem.GetCode(err))
}
