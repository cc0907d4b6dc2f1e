package config_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/account"
	"guixa/server/internal/config"
)

func TestValidate_RejectsShortJWTSecret(t *testing.T) {
	settings := config.Server{Account: account.Config{JWTSecret: "secret"}}

	assert.ErrorContains(t, settings.Validate(), "JWT_SECRET must have at least 32 bytes, got 6")
}

func TestValidate_RejectsPublicBaseURLWithoutScheme(t *testing.T) {
	settings := config.Server{PublicBaseURL: url.URL{Path: "api.example.com"}}

	assert.ErrorContains(t, settings.Validate(), "PUBLIC_BASE_URL must start with http")
}
