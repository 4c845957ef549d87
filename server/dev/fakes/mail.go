// Package fakes holds the stand-ins that the dev server and the tests pass to package app.
package fakes

import (
	"context"
	"log/slog"
	"sync"

	"splitline/server/internal/mail"
)

// MailRecorder is a mail.Mailer that records and logs each message.
type MailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send records message.
func (r *MailRecorder) Send(ctx context.Context, message mail.Message) error {
	slog.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "text", message.Text)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the recorded messages, oldest first.
func (r *MailRecorder) ListMessages() []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]mail.Message{}, r.messages...)
}
