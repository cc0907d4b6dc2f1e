package account

import (
	"context"
	"net/netip"

	"guixa/server/internal/api"
	"guixa/server/internal/ratelimit"
)

// ipv6SubscriberBits is the prefix length that one subscriber controls, and can rotate addresses within.
const ipv6SubscriberBits = 64

// Client describes where a request came from.
type Client struct {
	IP       netip.Addr
	Language api.Language
}

// getNetwork returns the subject under which the client's attempts are counted.
func (c Client) getNetwork() string {
	if c.IP.Is6() {
		return netip.PrefixFrom(c.IP, ipv6SubscriberBits).Masked().String()
	}
	return c.IP.String()
}

// limits keeps passwords and codes apart, so that guesses at an address's password cannot block its code sign-in.
type limits struct {
	passwordsPerEmail, signInsPerIP, codesPerEmail, codesPerIP ratelimit.Limit
}

func newLimits(config Config) limits {
	return limits{
		passwordsPerEmail: ratelimit.Limit{Name: "sign_ins_per_email", PerHour: config.SignInsPerEmail, Code: api.ErrorCodeSignInRateLimited},
		signInsPerIP:      ratelimit.Limit{Name: "sign_ins_per_ip", PerHour: config.SignInsPerIP, Code: api.ErrorCodeSignInRateLimited},
		codesPerEmail:     ratelimit.Limit{Name: "codes_per_email", PerHour: config.CodesPerEmail, Code: api.ErrorCodeCodeRateLimited},
		codesPerIP:        ratelimit.Limit{Name: "codes_per_ip", PerHour: config.CodesPerIP, Code: api.ErrorCodeCodeRateLimited},
	}
}

// countSignIn records one use of a password or a code. Success does not clear this counter,
// or a client could clear it with an account of its own.
func (s *Service) countSignIn(ctx context.Context, client Client) error {
	return s.deps.Limiter.CountAttempt(ctx, s.limits.signInsPerIP, client.getNetwork())
}

// clearPasswordAttempts follows each proof of ownership, so that only failures add up to the limit.
func (s *Service) clearPasswordAttempts(ctx context.Context, email string) error {
	return s.deps.Limiter.ResetAttempts(ctx, s.limits.passwordsPerEmail, email)
}

func (s *Service) countCodeRequest(ctx context.Context, client Client, email string) error {
	if err := s.deps.Limiter.CountAttempt(ctx, s.limits.codesPerIP, client.getNetwork()); err != nil {
		return err
	}
	return s.deps.Limiter.CountAttempt(ctx, s.limits.codesPerEmail, email)
}
