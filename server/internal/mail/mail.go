// Package mail sends plain-text mail.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"splitline/server/internal/jobs"
)

// Message is a plain-text mail to one address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailer delivers a Message. An error that wraps jobs.ErrPermanent means a rejected recipient.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig holds the settings of the operator's mail server.
type SMTPConfig struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	From     string `env:"FROM,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// SMTPMailer is a Mailer that opens one SMTP connection per message.
type SMTPMailer struct {
	config  SMTPConfig
	options []gomail.Option
}

// NewSMTPMailer validates config without connecting to the server.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(config.Port)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &SMTPMailer{config: config, options: options}, nil
}

// Send delivers message. Its errors omit the recipient's address, because they are logged.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := envelope.From(m.config.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(message.To); err != nil {
		return fmt.Errorf("invalid recipient address: %w", jobs.ErrPermanent)
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(m.config.Host, m.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, envelope)
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	if sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 550 {
		return fmt.Errorf("recipient rejected with SMTP status %d: %w", sendErr.ErrorCode(), jobs.ErrPermanent)
	}
	return fmt.Errorf("%s failed with SMTP status %d", sendErr.Reason, sendErr.ErrorCode())
}
