// Command splitline is the production server, its worker and the operator's commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/urfave/cli/v3"
)

func main() {
	configureLogging()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "splitline:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:  "splitline",
		Usage: "the server for Splitline, an app for track and field clubs",
		Commands: []*cli.Command{
			{Name: "serve", Usage: "serve the HTTP API and Socket.IO", Action: withDependencies(runServer)},
			{Name: "worker", Usage: "run background jobs", Action: withDependencies(runWorker)},
			{Name: "migrate", Usage: "apply pending database migrations", Action: runMigrations},
			newCreateClubCommand(),
			newSetRenderSlotsCommand(),
		},
	}
}
