// Package smtptest runs an SMTP server on a loopback port for tests.
package smtptest

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"splitline/server/internal/mail"
)

// UnknownRecipient is the one address that a Server rejects.
const UnknownRecipient = "unknown@example.org"

// Server accepts mail without TLS or authentication.
type Server struct {
	Config mail.SMTPConfig
	// Messages receives each delivered mail, decoded.
	Messages chan mail.Message
}

// NewServer starts a Server that stops with t.
func NewServer(t testing.TB) *Server {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	server := &Server{
		Config:   mail.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "club@example.org", Security: "none"},
		Messages: make(chan mail.Message, 1000),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: server.Messages}, nil
	}))
	// Serve returns only when the cleanup closes its listener.
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return server
}

type session struct {
	messages  chan<- mail.Message
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.messages <- mail.Message{To: s.recipient, Subject: subject, Text: string(bytes.TrimSpace(text))}
	return nil
}
