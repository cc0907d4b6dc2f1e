package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestServe_NamesEachMissingSetting(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{})

	for _, name := range []string{
		"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "MEDIA_DIRECTORY", "PUBLIC_BASE_URL",
		"SMTP_HOST", "AI_BASE_URL", "AI_MODEL", "PUSH_GATEWAY_URL",
	} {
		assert.ErrorContains(t, err, name)
	}
}

func TestRunCommand_PrintsUsageForUnknownSubcommand(t *testing.T) {
	err := runCommand(t.Context(), []string{"start"}, map[string]string{})

	assert.ErrorContains(t, err, "usage: server serve")
}
