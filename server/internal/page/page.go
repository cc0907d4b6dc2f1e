// Package page implements keyset pagination with opaque cursors.
package page

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

const defaultSize = 20

// Request is the part of a list request that selects a page.
type Request struct {
	Cursor string
	Limit  int
}

// TimeKey is the sort key of a list that is ordered by a time and then by id.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// NewestKey precedes every row of a list that is ordered newest first.
var NewestKey = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

func (r Request) size() int {
	return cmp.Or(r.Limit, defaultSize)
}

// RowLimit is the number of rows to query: the extra one shows whether another page follows.
func (r Request) RowLimit() int32 {
	return int32(r.size() + 1) //nolint:gosec // openapi.yaml bounds limit at 100.
}

// DecodeKey returns the sort key that the page starts after, which is firstKey when there is no cursor.
func DecodeKey[Key any](request Request, firstKey Key) (Key, error) {
	if request.Cursor == "" {
		return firstKey, nil
	}
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, problem.InvalidField("cursor", api.FieldErrorCodeInvalid)
	}
	return key, nil
}

// SplitRows takes up to RowLimit rows, and returns those of this page and the cursor of the next, if any.
func SplitRows[Row, Key any](request Request, rows []Row, getKey func(Row) Key) (pageRows []Row, nextCursor string) {
	if len(rows) <= request.size() {
		return rows, ""
	}
	pageRows = rows[:request.size()]
	encoded, err := json.Marshal(getKey(pageRows[len(pageRows)-1]))
	if err != nil {
		panic(fmt.Errorf("page key is not encodable as JSON: %w", err))
	}
	return pageRows, base64.RawURLEncoding.EncodeToString(encoded)
}
