package config_test

import (
	"maps"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

// parseSettings returns valid production settings, with overrides applied.
func parseSettings(t *testing.T, overrides map[string]string) config.Server {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL": "postgres:///guixa", "REDIS_URL": "redis://localhost", "JWT_SECRET": strings.Repeat("s", 32),
		"MEDIA_DIRECTORY": "media", "PUBLIC_BASE_URL": "https://api.example.com", "AI_BASE_URL": "http://localhost:11434/v1", "AI_MODEL": "model",
	}
	maps.Copy(environment, overrides)
	settings, err := config.Parse[config.Server](environment)
	require.NoError(t, err)
	return settings
}

func TestValidate_AcceptsTheDefaults(t *testing.T) {
	assert.NoError(t, parseSettings(t, nil).Validate())
}

func TestValidate_NamesASettingThatWouldFailEveryRequest(t *testing.T) {
	for name, value := range map[string]string{
		"AI_BASE_URL": "localhost:11434", "AI_IDLE_TIMEOUT": "0s", "BCRYPT_COST": "32",
		"SCANS_PER_USER_PER_HOUR": "0", "SIGN_INS_PER_IP_PER_HOUR": "-1",
	} {
		assert.ErrorContains(t, parseSettings(t, map[string]string{name: value}).Validate(), name)
	}
}
