package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"guixa/server/dev/fake"
	"guixa/server/dev/sample"
	"guixa/server/internal/account"
	"guixa/server/internal/api"
	"guixa/server/internal/application"
	"guixa/server/internal/config"
	"guixa/server/internal/httpapi"
)

//go:embed logins.json
var loginsJSON []byte

type logins struct {
	Password, Sender, New, Staff string
}

// seeder creates the sample data through the real services, on a clock that it sets to past times.
type seeder struct {
	services *httpapi.Server
	now      time.Time
}

// seedDatabase stores the sample rates, the test logins and an order history, once for each database.
func seedDatabase(ctx context.Context, settings config.Server, adapters application.Adapters) error {
	var isSeeded bool
	if err := adapters.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM dev_seed)").Scan(&isSeeded); err != nil || isSeeded {
		return err
	}
	// An interrupted run may have left some of its accounts.
	if _, err := adapters.Pool.Exec(ctx, "DELETE FROM users"); err != nil {
		return err
	}
	if err := sample.SeedRateCards(ctx, adapters.Pool); err != nil {
		return err
	}

	s := &seeder{now: time.Now().Add(-30 * day)}
	adapters.Now = func() time.Time { return s.now }
	adapters.Mail = fake.NewMailSender(slog.New(slog.DiscardHandler))
	app, err := application.New(ctx, settings, adapters)
	if err != nil {
		return err
	}
	s.services = app.Services
	if err := s.createAccountsAndOrders(ctx); err != nil {
		return err
	}
	_, err = adapters.Pool.Exec(ctx, `
		UPDATE notifications SET read_at = created_at WHERE created_at < now() - interval '1 day';
		INSERT INTO dev_seed VALUES (now())`)
	return err
}

func (s *seeder) createAccountsAndOrders(ctx context.Context) error {
	var logins logins
	if err := json.Unmarshal(loginsJSON, &logins); err != nil {
		return fmt.Errorf("decode logins.json: %w", err)
	}
	profiles := map[string]api.ProfileInput{
		logins.Sender: newProfile(lanAddress),
		logins.New:    {FullName: "Võ Thanh Tâm", Phone: "0905550134"},
		logins.Staff:  {FullName: "Phạm Gia Huy", Phone: "0905550101"},
		shopEmail:     newProfile(shopAddress),
	}
	userIDs := map[string]uuid.UUID{}
	for email, profile := range profiles {
		userID, err := s.createAccount(ctx, api.Credentials{Email: email, Password: logins.Password}, profile)
		if err != nil {
			return fmt.Errorf("create account %s: %w", email, err)
		}
		userIDs[email] = userID
	}
	if _, err := s.services.Pool.Exec(ctx, "UPDATE users SET email_verified = true"); err != nil {
		return err
	}
	if err := account.GrantStaff(ctx, s.services.Pool, logins.Staff); err != nil {
		return err
	}

	for email, orders := range map[string][]sampleOrder{logins.Sender: lanOrders, shopEmail: shopOrders} {
		for _, order := range orders {
			if err := s.createOrder(ctx, userIDs[email], userIDs[logins.Staff], profiles[email].DefaultAddress, order); err != nil {
				return fmt.Errorf("create the order to %s: %w", order.receiver.City, err)
			}
		}
	}
	return nil
}

func newProfile(address api.Address) api.ProfileInput {
	return api.ProfileInput{FullName: address.ContactName, Phone: address.Phone, DefaultAddress: address}
}

func (s *seeder) createAccount(ctx context.Context, credentials api.Credentials, profile api.ProfileInput) (uuid.UUID, error) {
	accounts := s.services.Accounts
	session, err := accounts.SignUp(ctx, account.Client{Language: api.LanguageVi}, credentials)
	if err != nil {
		return uuid.Nil, err
	}
	principal, err := accounts.Authenticate(ctx, session.Token)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = accounts.UpdateProfile(ctx, principal, profile)
	return principal.UserID, err
}

func (s *seeder) createOrder(ctx context.Context, ownerID, staffID uuid.UUID, sender api.Address, sample sampleOrder) error {
	s.now = time.Now().Add(-sample.age)
	quote, err := s.services.Quotes.Create(ctx, ownerID, api.QuoteInput{
		DestinationCode: sample.receiver.CountryCode, WeightKg: sample.weightKg, Packages: sample.packages,
	})
	if err != nil {
		return err
	}
	order, err := s.services.Orders.Create(ctx, ownerID, api.OrderInput{
		ID: uuid.New(), QuoteID: quote.ID, Mode: sample.mode, Sender: sender, Receiver: sample.receiver,
		SaveAddress: true, GoodsDescription: sample.goods, Declaration: sample.declaration,
	}, api.LanguageVi)
	if err != nil {
		return err
	}
	for _, step := range sample.steps {
		s.now = s.now.Add(step.delay)
		if _, err := s.services.Orders.Update(ctx, staffID, order.ID, step.update, api.LanguageVi); err != nil {
			return err
		}
	}
	return nil
}
