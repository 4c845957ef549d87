package fakes

import (
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"splitline/server/internal/app"
)

// Set holds one of each stand-in.
type Set struct {
	Clock   Clock
	Mail    MailRecorder
	Push    PushRecorder
	Renders RenderGate
}

// NewDependencies returns dependencies that use the real database and the stand-ins of s.
func (s *Set) NewDependencies(db *gorm.DB, databaseURL string) app.Dependencies {
	return app.Dependencies{
		DB:          db,
		DatabaseURL: databaseURL,
		Secret:      []byte("development-only"),
		BcryptCost:  bcrypt.MinCost,
		Now:         s.Clock.Now,
		Mailer:      &s.Mail,
		PushGateway: &s.Push,
		Objects:     getMemoryStore(),
	}
}
