// Command server is the production entry of the Gửi Xa API.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"guixa/server/internal/account"
	"guixa/server/internal/config"
	"guixa/server/internal/postgres"
)

const usage = `usage: server serve               migrate the database and serve the API
       server migrate             only migrate the database
       server grant-staff EMAIL   make a verified account a consultant`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx, environment)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrate(environment)
	case len(arguments) == 2 && arguments[0] == "grant-staff":
		return grantStaff(ctx, environment, arguments[1])
	default:
		return errors.New(usage)
	}
}

func migrate(environment map[string]string) error {
	database, err := config.Parse[config.Database](environment)
	if err != nil {
		return err
	}
	return postgres.Migrate(database.URL)
}

func grantStaff(ctx context.Context, environment map[string]string, email string) error {
	database, err := config.Parse[config.Database](environment)
	if err != nil {
		return err
	}
	pool, err := postgres.Connect(ctx, database.URL, 1)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := account.GrantStaff(ctx, pool, email); err != nil {
		return err
	}
	fmt.Printf("%s is now a consultant\n", email)
	return nil
}
