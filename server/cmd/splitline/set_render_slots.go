package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"splitline/server/internal/club"
	"splitline/server/internal/config"
	"splitline/server/internal/database"
	"splitline/server/internal/film"
)

func newSetRenderSlotsCommand() *cli.Command {
	return &cli.Command{
		Name:  "set-render-slots",
		Usage: "set how many videos a club may render at once",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "code", Required: true, Usage: "the club's code"},
			&cli.IntFlag{Name: "slots", Required: true, Usage: "the number of slots; 0 keeps every render queued"},
		},
		Action: setRenderSlots,
	}
}

func setRenderSlots(ctx context.Context, command *cli.Command) (err error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	clubCode, slotCount := command.String("code"), command.Int("slots")
	clubID, err := database.FindClubID(ctx, db, clubCode)
	if err != nil {
		return fmt.Errorf("code %q: %w", clubCode, err)
	}
	err = database.ExecInClubWriteTx(ctx, db, clubID, func(tx *gorm.DB) error {
		if err := club.SetRenderSlots(tx, slotCount); err != nil {
			return err
		}
		return film.StartQueuedJobs(tx)
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Root().Writer, "Render slots: %d\n", slotCount)
	return err
}
