package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/dev/smtptest"
	"splitline/server/internal/jobs"
	"splitline/server/internal/mail"
)

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	mailer, err := mail.NewSMTPMailer(config)
	require.NoError(t, err)
	return mailer.Send(t.Context(), message)
}

func TestSendKeepsAccents(t *testing.T) {
	server := smtptest.NewServer(t)
	message := mail.Message{To: "rocio@example.org", Subject: "Únete al club", Text: "Tu código, señora Muñoz"}
	require.NoError(t, sendMessage(t, server.Config, message))
	require.Equal(t, message, <-server.Messages)
}

func TestLineBreakInSubjectStaysInTheSubject(t *testing.T) {
	server := smtptest.NewServer(t)
	message := mail.Message{To: "rocio@example.org", Subject: "Club\r\nBcc: other@example.org", Text: "Hello"}
	require.NoError(t, sendMessage(t, server.Config, message))
	require.Equal(t, message, <-server.Messages)
}

func TestRejectedRecipientIsAPermanentFailure(t *testing.T) {
	err := sendMessage(t, smtptest.NewServer(t).Config, mail.Message{To: smtptest.UnknownRecipient})
	require.ErrorIs(t, err, jobs.ErrPermanent)
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	err := sendMessage(t, smtptest.NewServer(t).Config, mail.Message{To: smtptest.UnknownRecipient})
	require.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestStartTLSRefusesAServerWithoutTLS(t *testing.T) {
	config := smtptest.NewServer(t).Config
	config.Security = "starttls"
	require.ErrorContains(t, sendMessage(t, config, mail.Message{To: "rocio@example.org"}), "STARTTLS")
}
