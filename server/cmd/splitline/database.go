package main

import (
	"context"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"splitline/server/internal/config"
	"splitline/server/internal/database"
)

func runMigrations(ctx context.Context, _ *cli.Command) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, settings.URL)
}

func openMigratedDatabase(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	if err := database.CheckSchemaVersion(ctx, settings.URL); err != nil {
		return nil, err
	}
	return database.Open(settings.URL)
}
