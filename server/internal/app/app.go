// Package app assembles the HTTP API and the job handlers from the dependencies that an entry
// point passes in.
package app

import (
	"time"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"splitline/server/internal/auth"
	"splitline/server/internal/film"
	"splitline/server/internal/httpapi"
	"splitline/server/internal/jobs"
	"splitline/server/internal/mail"
	"splitline/server/internal/media"
	"splitline/server/internal/notify"
	"splitline/server/internal/objectstore"
	"splitline/server/internal/privacy"
	"splitline/server/internal/push"
	"splitline/server/internal/timeline"
)

// Dependencies holds everything that differs between production, development and tests.
type Dependencies struct {
	DB          *gorm.DB
	DatabaseURL string
	Secret      []byte
	BcryptCost  int
	Now         func() time.Time
	Mailer      mail.Mailer
	PushGateway push.Gateway
	Objects     *objectstore.Store
}

// NewAuthService returns the auth.Service for d.
func (d Dependencies) NewAuthService() auth.Service {
	return auth.Service{DB: d.DB, Secret: d.Secret, BcryptCost: d.BcryptCost, Mailer: d.Mailer, Now: d.Now}
}

// NewMediaService returns the media.Service for d.
func (d Dependencies) NewMediaService() media.Service {
	return media.Service{DB: d.DB, Objects: d.Objects, Now: d.Now, TranscodeListeners: []media.TranscodeListener{
		timeline.PublishTranscodeResult,
		film.HandleTranscodeEnd,
	}}
}

// NewFilmService returns the film.Service for d.
func (d Dependencies) NewFilmService() film.Service {
	return film.Service{DB: d.DB, Media: d.NewMediaService(), Now: d.Now}
}

func (d Dependencies) newPrivacyService() privacy.Service {
	return privacy.Service{DB: d.DB, Secret: d.Secret, Mailer: d.Mailer, Now: d.Now}
}

// NewRouter returns the HTTP API.
func (d Dependencies) NewRouter() (*echo.Echo, error) {
	return httpapi.NewRouter(&httpapi.Server{
		DB:      d.DB,
		Auth:    d.NewAuthService(),
		Media:   d.NewMediaService(),
		Film:    d.NewFilmService(),
		Privacy: d.newPrivacyService(),
		Now:     d.Now,
	})
}

// NewJobHandlers returns the handler of every job kind.
func (d Dependencies) NewJobHandlers() jobs.Handlers {
	handlers := jobs.Handlers{}
	d.NewAuthService().RegisterJobs(handlers)
	notify.RegisterJobs(handlers, d.DB, d.Now)
	push.Sender{DB: d.DB, Gateway: d.PushGateway, Now: d.Now}.RegisterJobs(handlers)
	d.NewMediaService().RegisterJobs(handlers)
	d.NewFilmService().RegisterJobs(handlers)
	d.newPrivacyService().RegisterJobs(handlers)
	return handlers
}
