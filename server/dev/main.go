// Command dev runs the API and the worker in one process, with stand-ins for mail, push and
// object storage, and with the /dev routes.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"splitline/server/dev/fakes"
	"splitline/server/dev/localdb"
	"splitline/server/dev/seed"
	"splitline/server/internal/app"
	"splitline/server/internal/config"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/objectstore"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use an empty database that is dropped at exit, and log warnings only")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx, *isTemporary)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context, isTemporary bool) (err error) {
	databaseURL := localdb.GetURL()
	if isTemporary {
		slog.SetLogLoggerLevel(slog.LevelWarn)
		if databaseURL, err = localdb.NewTemporaryURL(); err != nil {
			return err
		}
	}
	if err := localdb.Create(ctx, databaseURL); err != nil {
		return err
	}
	if isTemporary {
		defer func() { err = errors.Join(err, localdb.Drop(context.WithoutCancel(ctx), databaseURL)) }()
	}
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	objectDirectory, err := filepath.Abs(".dev-data")
	if err != nil {
		return err
	}
	if isTemporary {
		if objectDirectory, err = os.MkdirTemp("", "splitline-objects-"); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, os.RemoveAll(objectDirectory)) }()
	}
	s3Server, err := fakes.StartS3Server(objectDirectory)
	if err != nil {
		return err
	}
	defer s3Server.Close()

	fakeSet := &fakes.Set{}
	dependencies := fakeSet.NewDependencies(db, databaseURL)
	dependencies.Objects = objectstore.New(s3Server.Config)
	// With the key of the splitline command, the server accepts the codes that create-club prints.
	if secretKey := os.Getenv("SECRET_KEY"); secretKey != "" {
		dependencies.Secret = []byte(secretKey)
	}
	if !isTemporary {
		if err := seed.EnsureDefaultClubs(ctx, dependencies); err != nil {
			return err
		}
	}
	return runServerAndWorker(ctx, dependencies, fakeSet)
}

func runServerAndWorker(ctx context.Context, dependencies app.Dependencies, fakeSet *fakes.Set) error {
	listener, err := env.ParseAs[config.Listener]()
	if err != nil {
		return err
	}
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redis.Close()
		redisURL = "redis://" + redis.Addr()
	}
	router, err := dependencies.NewRouter()
	if err != nil {
		return err
	}
	registerDevRoutes(router, dependencies, fakeSet)

	handlers := fakeSet.Renders.WrapHandlers(dependencies.NewJobHandlers())
	worker := jobs.Worker{DB: dependencies.DB, RedisURL: redisURL, Handlers: handlers, LeaseDuration: 30 * time.Second}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return worker.Run(ctx) })
	group.Go(func() error { return dependencies.ServeAPI(ctx, listener.Address(), router) })
	return group.Wait()
}
