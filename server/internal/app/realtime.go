package app

import (
	"context"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/errgroup"

	"splitline/server/internal/realtime"
)

// MountHub adds the Socket.IO endpoint to router. The caller runs the returned Hub.
func (d Dependencies) MountHub(router *echo.Echo) *realtime.Hub {
	hub := realtime.NewHub(d.DatabaseURL, d.NewAuthService())
	router.GET("/socket.io/*", echo.WrapHandler(hub))
	return hub
}

// ServeAPI serves router and Socket.IO on address until ctx is cancelled.
func (d Dependencies) ServeAPI(ctx context.Context, address string, router *echo.Echo) error {
	hub := d.MountHub(router)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		hub.Run(ctx)
		return nil
	})
	group.Go(func() error { return ServeHTTP(ctx, address, router) })
	return group.Wait()
}
