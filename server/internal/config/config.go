// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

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
	if cost := s.Account.BcryptCost; cost < bcrypt.MinCost || cost > bcrypt.MaxCost {
		failures = append(failures, fmt.Errorf("BCRYPT_COST must be between %d and %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, cost))
	}
	return errors.Join(append(failures,
		validateBaseURL("PUBLIC_BASE_URL", s.PublicBaseURL.String()),
		validateBaseURL("AI_BASE_URL", s.Model.BaseURL),
		validatePositive("AI_FIRST_TOKEN_TIMEOUT", s.Model.FirstTokenTimeout),
		validatePositive("AI_IDLE_TIMEOUT", s.Model.IdleTimeout),
		validatePositive("AI_TOKEN_LIMIT", s.Model.TokenLimit),
		validatePositive("SIGN_INS_PER_EMAIL_PER_HOUR", s.Account.SignInsPerEmail),
		validatePositive("SIGN_INS_PER_IP_PER_HOUR", s.Account.SignInsPerIP),
		validatePositive("CODES_PER_EMAIL_PER_HOUR", s.Account.CodesPerEmail),
		validatePositive("CODES_PER_IP_PER_HOUR", s.Account.CodesPerIP),
		validatePositive("SCANS_PER_USER_PER_HOUR", s.Scan.ScansPerUser),
		validatePositive("MESSAGES_PER_USER_PER_HOUR", s.Chat.MessagesPerUser),
		validatePositive("UPLOADS_PER_USER_PER_HOUR", s.Media.UploadsPerUser),
	)...)
}

// validateBaseURL omits value from its error, because a URL can hold credentials.
func validateBaseURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must start with http:// or https:// and a host", name)
	}
	return nil
}

func validatePositive[Number int | time.Duration](name string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s must be greater than 0, got %v", name, value)
	}
	return nil
}

// Parse reads settings of type T from environment. The error names each missing or invalid variable.
func Parse[T any](environment map[string]string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Environment: environment})
}
