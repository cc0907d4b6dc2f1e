package problem_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

func TestFieldsErr_WritesEachLimitInDecimal(t *testing.T) {
	var fields problem.Fields
	fields.AddLimit("weight_kg", api.FieldErrorCodeTooSmall, 0.1)
	fields.AddLimit("base_vnd", api.FieldErrorCodeTooLarge, 1e9)

	assert.ErrorContains(t, fields.Err(), "weight_kg: too_small (limit 0.1); base_vnd: too_large (limit 1000000000)")
}
