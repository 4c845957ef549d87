package privacy

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/mail"
	"splitline/server/internal/model"
)

type receiptMailPayload struct {
	ReceiptID  uuid.UUID `json:"receiptId"`
	GuardianID uuid.UUID `json:"guardianId"`
}

var receiptMailJob = jobs.Kind[receiptMailPayload]{Name: "privacy.receipt_mail", Queue: jobs.QueueMail}

var receiptTemplates = map[api.Locale]mail.Message{
	api.LocaleEn: {
		Subject: "Deletion receipt {number} from {club}",
		Text: `Hi {name},

On {date}, {requester} deleted the data that {club} held about your child in Splitline. The account is deactivated for good.

Receipt {number}
{counts}
Free text and team photos posted by others were not searched. Ask the club to remove any that concern your child.
`,
	},
	api.LocaleEs: {
		Subject: "Comprobante de eliminación {number} de {club}",
		Text: `Hola, {name}:

El {date}, {requester} eliminó los datos que {club} tenía de tu hijo o hija en Splitline. La cuenta quedó desactivada para siempre.

Comprobante {number}
{counts}
No se revisaron los textos ni las fotos del equipo que publicaron otras personas. Pide al club que quite los que se refieran a tu hijo o hija.
`,
	},
}

var kindLabels = map[api.ChildRecordKind]map[api.Locale]string{
	api.ChildRecordKindMarks:        {"en": "Marks", "es": "Marcas"},
	api.ChildRecordKindAttendance:   {"en": "Attendance", "es": "Asistencia"},
	api.ChildRecordKindClips:        {"en": "Clips", "es": "Clips"},
	api.ChildRecordKindVotes:        {"en": "Poll votes", "es": "Votos en encuestas"},
	api.ChildRecordKindReplies:      {"en": "Replies", "es": "Respuestas"},
	api.ChildRecordKindLaps:         {"en": "Rep and relay times", "es": "Tiempos de series y relevos"},
	api.ChildRecordKindMessages:     {"en": "Direct messages", "es": "Mensajes directos"},
	api.ChildRecordKindClipShares:   {"en": "Access to other clips", "es": "Acceso a otros clips"},
	api.ChildRecordKindReactions:    {"en": "Reactions", "es": "Reacciones"},
	api.ChildRecordKindReadReceipts: {"en": "Read receipts", "es": "Confirmaciones de lectura"},
	api.ChildRecordKindSignups:      {"en": "Sign-ups", "es": "Inscripciones"},
	api.ChildRecordKindReports:      {"en": "Reported replies", "es": "Respuestas reportadas"},
	api.ChildRecordKindDevices:      {"en": "Signed-in phones", "es": "Teléfonos con sesión"},
}

func (s Service) sendReceiptMail(ctx context.Context, job jobs.Job, payload receiptMailPayload) error {
	var club model.Club
	var receipt model.DeletionReceipt
	var guardian, requester model.User
	err := database.ExecInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) error {
		if err := tx.Take(&receipt, "id = ?", payload.ReceiptID).Error; err != nil {
			return err
		}
		return errors.Join(
			tx.Take(&club).Error,
			tx.Take(&guardian, "id = ?", payload.GuardianID).Error,
			tx.Take(&requester, "id = ?", receipt.RequesterID).Error)
	})
	if err != nil || guardian.Email == nil {
		return err
	}
	location, err := time.LoadLocation(club.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone %q: %w", club.TimeZone, err)
	}

	var counts strings.Builder
	for _, count := range receipt.Counts {
		fmt.Fprintf(&counts, "%s: %d\n", kindLabels[count.Kind][guardian.Locale], count.Count)
	}
	replacer := strings.NewReplacer("{name}", guardian.Name, "{requester}", requester.Name, "{club}", club.Name,
		"{number}", receipt.ToAPI().Number, "{date}", receipt.CreatedAt.In(location).Format(time.DateOnly), "{counts}", counts.String())
	template := receiptTemplates[guardian.Locale]
	return s.Mailer.Send(ctx, mail.Message{To: *guardian.Email, Subject: replacer.Replace(template.Subject), Text: replacer.Replace(template.Text)})
}
