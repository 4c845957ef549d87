package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/auth"
	"splitline/server/internal/club"
	"splitline/server/internal/config"
	"splitline/server/internal/database"
)

func newCreateClubCommand() *cli.Command {
	dateConfig := cli.TimestampConfig{Layouts: []string{time.DateOnly}, Timezone: time.UTC}
	return &cli.Command{
		Name:  "create-club",
		Usage: "create a club and print its first admin's activation code",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "name", Required: true, Usage: "the club's name"},
			&cli.StringFlag{Name: "code", Required: true, Usage: "the code that members type to sign in"},
			&cli.StringFlag{Name: "time-zone", Required: true, Usage: "an IANA name, such as America/Chicago"},
			&cli.TimestampFlag{Name: "season-start", Required: true, Config: dateConfig, Usage: "the first day, as `YYYY-MM-DD`"},
			&cli.TimestampFlag{Name: "season-end", Required: true, Config: dateConfig, Usage: "the last day, as `YYYY-MM-DD`"},
			&cli.StringFlag{Name: "admin-name", Required: true, Usage: "the first admin's name"},
			&cli.StringFlag{Name: "admin-email", Required: true, Usage: "the first admin's email"},
			&cli.StringFlag{Name: "admin-locale", Value: string(api.LocaleEn), Usage: "en or es"},
		},
		Action: createClub,
	}
}

func createClub(ctx context.Context, command *cli.Command) (err error) {
	settings, err := config.Load[config.Accounts]()
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	input := club.CreateInput{
		ID:          uuid.New(),
		Name:        command.String("name"),
		Code:        command.String("code"),
		TimeZone:    command.String("time-zone"),
		SeasonStart: command.Timestamp("season-start"),
		SeasonEnd:   command.Timestamp("season-end"),
		AdminName:   command.String("admin-name"),
		AdminEmail:  command.String("admin-email"),
		AdminLocale: api.Locale(command.String("admin-locale")),
	}
	authService := auth.Service{DB: db, Secret: settings.Secret, Now: time.Now}
	summary, err := database.RunInClubTx(ctx, db, input.ID, func(tx *gorm.DB) (string, error) {
		newClub, admin, err := club.Create(tx, input)
		if err != nil {
			return "", err
		}
		code, err := authService.CreateActivationCode(tx, access.Viewer{Role: api.RoleAdmin}, admin.ID)
		return fmt.Sprintf("Club code: %s\nAdmin email: %s\nActivation code: %s\nExpires: %s\n",
			newClub.Code, *admin.Email, code.Code, code.ExpiresAt.Format(time.DateOnly)), err
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprint(command.Root().Writer, summary)
	return err
}
