package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/mail"
	"splitline/server/internal/model"
)

// codeMailPayload holds no code: the handler creates the one that it sends, so the outbox never
// stores a code in plain text.
type codeMailPayload struct {
	UserID  uuid.UUID   `json:"userId"`
	Purpose codePurpose `json:"purpose"`
}

var codeMailJob = jobs.Kind[codeMailPayload]{Name: "code_mail", Queue: jobs.QueueMail}

// RegisterJobs adds the handler for invitation and reset mail.
func (s Service) RegisterJobs(handlers jobs.Handlers) {
	codeMailJob.Register(handlers, s.sendCodeMail)
}

// SendInvitations queues a mail for each of memberIDs who has an email and no password, and
// returns their count. A nil memberIDs means every member whom viewer may invite.
func SendInvitations(tx *gorm.DB, viewer access.Viewer, memberIDs []uuid.UUID) (int, error) {
	if !viewer.IsStaff() {
		return 0, access.ErrDenied
	}
	query := tx.Where("archived_at IS NULL")
	if !viewer.IsAdmin() {
		query = query.Where("role IN ?", []api.Role{api.RoleAthlete, api.RoleGuardian})
	}
	if memberIDs != nil {
		query = query.Where("id IN ?", memberIDs)
	}
	var members []model.User
	if err := query.Find(&members).Error; err != nil {
		return 0, fmt.Errorf("list members to invite: %w", err)
	}
	if len(members) < len(memberIDs) {
		return 0, access.ErrDenied
	}
	var payloads []codeMailPayload
	for _, member := range members {
		if member.Email != nil && member.PasswordHash == nil {
			payloads = append(payloads, codeMailPayload{UserID: member.ID, Purpose: purposeInvitation})
		}
	}
	return len(payloads), codeMailJob.Enqueue(tx, payloads...)
}

// RequestPasswordReset queues a reset mail. It also succeeds, without a mail, for an unknown
// account and for an account that has reached resetMailLimit.
func (s Service) RequestPasswordReset(ctx context.Context, input api.PasswordResetInput) error {
	clubID, err := s.findClubID(ctx, input.ClubCode)
	if err == nil {
		err = database.ExecInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) error {
			user, err := lockUserByEmail(tx, input.Email)
			if err != nil {
				return err
			}
			if _, err := recordAttempt(tx, user, resetMailLimit, s.Now()); err != nil {
				return err
			}
			return codeMailJob.Enqueue(tx, codeMailPayload{UserID: user.ID, Purpose: purposeReset})
		})
	}
	if errors.Is(err, errUnknownAccount) || errors.Is(err, errTooManyAttempts) {
		return nil
	}
	return err
}

func (s Service) sendCodeMail(ctx context.Context, job jobs.Job, payload codeMailPayload) error {
	message, err := database.RunInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) (mail.Message, error) {
		user, err := lockUserByID(tx, payload.UserID)
		switch {
		case err != nil:
			return mail.Message{}, err
		case user.Email == nil:
			return mail.Message{}, errMissingEmail
		case payload.Purpose == purposeInvitation && user.PasswordHash != nil:
			return mail.Message{}, errAlreadyActivated
		}
		var club model.Club
		if err := tx.Take(&club).Error; err != nil {
			return mail.Message{}, fmt.Errorf("get club: %w", err)
		}
		code, err := s.issueCode(tx, user.ID, payload.Purpose)
		return formatCodeMail(payload.Purpose, club, user, code.Code), err
	})
	// The account changed after the job was queued, and no longer needs the mail.
	if errors.Is(err, errUnknownAccount) || errors.Is(err, errMissingEmail) || errors.Is(err, errAlreadyActivated) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, message)
}
