// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"

	"guixa/server/internal/account"
	"guixa/server/internal/chat"
	"guixa/server/internal/llm"
	"guixa/server/internal/media"
	"guixa/server/internal/scan"
)

const minJWTSecretLength = 32

// Database holds the settings that every subcommand needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int32  `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// Server holds the settings of a serving process. Each package declares the settings that only it uses.
type Server struct {
	Database       Database
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	HTTPAddress    string         `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddress string         `env:"METRICS_ADDR"`
	PublicBaseURL  url.URL        `env:"PUBLIC_BASE_URL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	Account account.Config
	Media   media.Config
	Model   llm.Config
	Scan    scan.Config
	Chat    chat.Config
}

// Validate checks the values that a struct tag cannot.
func (s Server) Validate() error {
	var failures []error
	if length := len(s.Account.JWTSecret); length < minJWTSecretLength {
		failures = append(failures, fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretLength, length))
	}
	if scheme := s.PublicBaseURL.Scheme; scheme != "http" && scheme != "https" {
		failures = append(failures, fmt.Errorf("PUBLIC_BASE_URL must start with http:// or https://, got %q", &s.PublicBaseURL))
	}
	return errors.Join(failures...)
}

// Parse reads settings of type T from environment. The error names each missing or invalid variable.
func Parse[T any](environment map[string]string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Environment: environment})
}
