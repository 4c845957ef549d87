package main

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"time"

	"github.com/urfave/cli/v3"
	"golang.org/x/crypto/bcrypt"

	"splitline/server/internal/app"
	"splitline/server/internal/config"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/mail"
	"splitline/server/internal/objectstore"
	"splitline/server/internal/push"
)

// withDependencies returns an action that builds the production dependencies and passes them to run.
func withDependencies(run func(context.Context, config.Service, app.Dependencies) error) cli.ActionFunc {
	return func(ctx context.Context, _ *cli.Command) (err error) {
		settings, err := config.Load[config.Service]()
		if err != nil {
			return err
		}
		for _, program := range []string{"ffmpeg", "ffprobe"} {
			if _, err := exec.LookPath(program); err != nil {
				return fmt.Errorf("%s is not on PATH; install ffmpeg", program)
			}
		}
		mailer, err := mail.NewSMTPMailer(settings.SMTP)
		if err != nil {
			return err
		}
		pushGateway, err := push.NewRelayGateway(settings.Push)
		if err != nil {
			return err
		}
		db, err := openMigratedDatabase(ctx, settings.Database)
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, database.Close(db)) }()

		return run(ctx, settings, app.Dependencies{
			DB:          db,
			DatabaseURL: settings.Database.URL,
			Secret:      settings.Secret,
			BcryptCost:  bcrypt.DefaultCost,
			Now:         time.Now,
			Mailer:      mailer,
			PushGateway: pushGateway,
			Objects:     objectstore.New(settings.S3),
		})
	}
}

func runServer(ctx context.Context, settings config.Service, dependencies app.Dependencies) error {
	router, err := dependencies.NewRouter()
	if err != nil {
		return err
	}
	return dependencies.ServeAPI(ctx, settings.Listener.Address(), router)
}

func runWorker(ctx context.Context, settings config.Service, dependencies app.Dependencies) error {
	return jobs.Worker{
		DB:            dependencies.DB,
		RedisURL:      settings.RedisURL,
		Handlers:      dependencies.NewJobHandlers(),
		LeaseDuration: settings.JobLeaseDuration,
	}.Run(ctx)
}
