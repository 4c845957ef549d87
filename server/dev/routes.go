package main

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/fakes"
	"splitline/server/dev/seed"
	"splitline/server/internal/app"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

func registerDevRoutes(router *echo.Echo, dependencies app.Dependencies, fakeSet *fakes.Set) {
	// The browser preview is served from another port. Phones need no CORS.
	router.Pre(middleware.CORSWithConfig(middleware.CORSConfig{MaxAge: 7200}))

	router.POST("/dev/clubs", func(c echo.Context) error { return createClub(c, dependencies) })
	router.GET("/dev/database", func(c echo.Context) error {
		return c.JSON(http.StatusOK, echo.Map{"name": dependencies.DB.Migrator().CurrentDatabase()})
	})
	router.GET("/dev/mail", func(c echo.Context) error {
		return c.JSON(http.StatusOK, echo.Map{"items": fakeSet.Mail.ListMessages(), "nextCursor": nil})
	})
	router.GET("/dev/pushes", func(c echo.Context) error {
		return c.JSON(http.StatusOK, echo.Map{"items": fakeSet.Push.ListMessages(), "nextCursor": nil})
	})
	router.PUT("/dev/clubs/:code/render-hold", newClubHandler(dependencies, fakeSet.Renders.Hold))
	router.DELETE("/dev/clubs/:code/render-hold", newClubHandler(dependencies, fakeSet.Renders.Release))
	router.POST("/dev/clubs/:code/session-expiry", func(c echo.Context) error { return expireSessions(c, dependencies) })
}

// expireSessions ends the lifetime of every session of the member whose email is in the query.
func expireSessions(c echo.Context, dependencies app.Dependencies) error {
	ctx := c.Request().Context()
	clubID, err := database.FindClubID(ctx, dependencies.DB, c.Param("code"))
	if err != nil {
		return err
	}
	err = database.ExecInClubTx(ctx, dependencies.DB, clubID, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE sessions SET expires_at = ? WHERE user_id IN (SELECT id FROM users WHERE email = ?)",
			dependencies.Now(), c.QueryParam("email")).Error
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

// newClubHandler returns a handler that calls run with the id of the club whose code is in the path.
func newClubHandler(dependencies app.Dependencies, run func(clubID uuid.UUID)) echo.HandlerFunc {
	return func(c echo.Context) error {
		clubID, err := database.FindClubID(c.Request().Context(), dependencies.DB, c.Param("code"))
		if err != nil {
			return err
		}
		run(clubID)
		return c.NoContent(http.StatusNoContent)
	}
}

func createClub(c echo.Context, dependencies app.Dependencies) error {
	options := seed.NewOptions(seed.Demo)
	if err := c.Bind(&options); err != nil {
		return err
	}
	seeded, err := seed.CreateClub(c.Request().Context(), dependencies, options)
	if err != nil {
		return err
	}
	emails := map[api.Role]string{}
	for _, user := range []model.User{seeded.Admin, seeded.Coach, seeded.Athlete, seeded.Guardian} {
		if user.Email != nil {
			emails[user.Role] = *user.Email
		}
	}
	return c.JSON(http.StatusOK, echo.Map{"clubCode": seeded.Code, "password": seed.Password, "emails": emails})
}
