// Package config reads the production settings from environment variables.
package config

import (
	"fmt"
	"net"
	"time"

	"splitline/server/internal/mail"
	"splitline/server/internal/objectstore"
	"splitline/server/internal/push"
)

const (
	minSecretLength         = 32
	minSecretCharacterCount = 10
)

// Secret is a key that passed a check for length and variety.
type Secret []byte

// UnmarshalText rejects a short or repetitive value.
func (s *Secret) UnmarshalText(text []byte) error {
	characters := map[byte]bool{}
	for _, character := range text {
		characters[character] = true
	}
	if len(text) < minSecretLength || len(characters) < minSecretCharacterCount {
		return fmt.Errorf("SECRET_KEY needs at least %d random characters; create one with `openssl rand -hex 32`", minSecretLength)
	}
	*s = append(Secret{}, text...)
	return nil
}

// Database holds the setting that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Accounts holds the settings of a command that issues tokens or codes.
type Accounts struct {
	Database Database
	Secret   Secret `env:"SECRET_KEY,notEmpty"`
}

// Listener holds the address of the HTTP server.
type Listener struct {
	Host string `env:"HOST" envDefault:"127.0.0.1"`
	Port string `env:"PORT" envDefault:"8080"`
}

// Address returns host:port.
func (l Listener) Address() string { return net.JoinHostPort(l.Host, l.Port) }

// Service holds the settings of the serve and worker commands.
type Service struct {
	Accounts
	Listener         Listener
	RedisURL         string             `env:"REDIS_URL,notEmpty"`
	JobLeaseDuration time.Duration      `env:"JOB_LEASE_DURATION" envDefault:"30s"`
	SMTP             mail.SMTPConfig    `envPrefix:"SMTP_"`
	Push             push.RelayConfig   `envPrefix:"PUSH_"`
	S3               objectstore.Config `envPrefix:"S3_"`
}
