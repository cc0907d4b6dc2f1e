package main

import (
	"context"

	"guixa/server/dev/sample"
	"guixa/server/internal/application"
	"guixa/server/internal/config"
)

func seedDatabase(ctx context.Context, _ config.Server, adapters application.Adapters) error {
	return sample.SeedRateCards(ctx, adapters.Pool)
}
