// Package privacy lets a guardian review and delete everything that a club holds about a child.
package privacy

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/access"
	"splitline/server/internal/jobs"
	"splitline/server/internal/mail"
	"splitline/server/internal/model"
)

// Service deletes a child's data and runs the jobs that follow a deletion.
type Service struct {
	DB *gorm.DB
	// Secret keys the hashes in erased_identities.
	Secret []byte
	Mailer mail.Mailer
	Now    func() time.Time
}

// RegisterJobs adds the handlers for the receipt mail and the second deletion pass.
func (s Service) RegisterJobs(handlers jobs.Handlers) {
	receiptMailJob.Register(handlers, s.sendReceiptMail)
	secondPassJob.Register(handlers, s.runSecondPass)
}

// getLinkedChild requires a guardian link, also for staff.
func getLinkedChild(tx *gorm.DB, viewer access.Viewer, childID uuid.UUID) (model.User, error) {
	if !slices.Contains(viewer.ChildIDs, childID) {
		return model.User{}, access.ErrDenied
	}
	return access.GetByID[model.User](tx.Where("erased_at IS NULL"), childID)
}
