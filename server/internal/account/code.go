package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// possibleCodeCount is the number of six-digit codes.
	possibleCodeCount = 1_000_000
)

var (
	errInvalidCode = problem.InvalidField("code", api.FieldErrorCodeInvalidCode)
	errExpiredCode = problem.InvalidField("code", api.FieldErrorCodeExpiredCode)
)

// sendCode mails a new code, which replaces the address's previous one. It never looks for an account,
// so neither its result nor its duration reveals one. requesterID is set for a change of address.
func (s *Service) sendCode(ctx context.Context, client Client, rawEmail string, requesterID uuid.NullUUID) (api.CodeReceipt, error) {
	email, fields := parseEmail(rawEmail)
	if err := fields.Err(); err != nil {
		return api.CodeReceipt{}, err
	}
	if err := s.countCodeRequest(ctx, client, email); err != nil {
		return api.CodeReceipt{}, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return api.CodeReceipt{}, fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	// The mail goes first, so that a failure leaves the previous code valid.
	if err := s.deps.Mail.Send(ctx, buildCodeMail(email, code, client.Language, requesterID.Valid)); err != nil {
		return api.CodeReceipt{}, problem.Wrap(err, api.ErrorCodeMailUnavailable, "the mail server did not accept the code")
	}
	// A mailed code must work even if the client has disconnected, as when its user switches to the mail app.
	err = s.queries.ReplaceCode(context.WithoutCancel(ctx), accountdb.ReplaceCodeParams{
		Email: email, RequesterID: requesterID, CodeHash: s.hashCode(email, code), ExpiresAt: s.deps.Now().Add(codeLifetime),
	})
	if err != nil {
		return api.CodeReceipt{}, fmt.Errorf("store code: %w", err)
	}
	return api.CodeReceipt{Email: email, ExpiresInSeconds: int(codeLifetime.Seconds())}, nil
}

// matchedCode is a correct code that has not been redeemed yet.
type matchedCode struct {
	email string
	hash  []byte
}

// matchCode spends one attempt on a code. It runs outside the caller's transaction, whose rollback would return the attempt.
func (s *Service) matchCode(ctx context.Context, client Client, input api.CodeInput, requesterID uuid.NullUUID) (matchedCode, error) {
	email, fields := parseEmail(input.Email)
	code := parseCode(&fields, input.Code)
	if err := fields.Err(); err != nil {
		return matchedCode{}, err
	}
	if err := s.countSignIn(ctx, client); err != nil {
		return matchedCode{}, err
	}

	stored, err := s.queries.CountCodeAttempt(ctx, accountdb.CountCodeAttemptParams{Email: email, RequesterID: requesterID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return matchedCode{}, errInvalidCode
	case err != nil:
		return matchedCode{}, fmt.Errorf("count code attempt: %w", err)
	case stored.AttemptCount > maxCodeAttempts || !stored.ExpiresAt.After(s.deps.Now()):
		return matchedCode{}, errExpiredCode
	case !hmac.Equal(stored.CodeHash, s.hashCode(email, code)):
		return matchedCode{}, errInvalidCode
	}
	return matchedCode{email: email, hash: stored.CodeHash}, nil
}

// redeem deletes the code and makes its address the user's verified one.
// Of several requests that matched the code at once, only one succeeds.
func (c matchedCode) redeem(ctx context.Context, queries *accountdb.Queries, userID uuid.UUID) error {
	rowCount, err := queries.ConsumeCode(ctx, accountdb.ConsumeCodeParams{Email: c.email, CodeHash: c.hash})
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return errInvalidCode
	}
	return queries.SetVerifiedEmail(ctx, accountdb.SetVerifiedEmailParams{ID: userID, Email: c.email})
}

// hashCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, []byte(s.deps.Config.JWTSecret))
	hash.Write([]byte("one-time code:" + email + ":" + code))
	return hash.Sum(nil)
}
