package privacy

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

const secondPassDelay = time.Minute

type secondPassPayload struct {
	ReceiptID uuid.UUID `json:"receiptId"`
}

// secondPassJob removes the rows of requests that were authorized before a deletion and committed after it.
var secondPassJob = jobs.Kind[secondPassPayload]{Name: "privacy.second_pass", Queue: jobs.QueueMail}

// DeleteChildData deletes the records of childID and erases the child's profile. tx holds the
// change counter. A repeated request returns the receipt of the first.
func (s Service) DeleteChildData(tx *gorm.DB, viewer access.Viewer, childID uuid.UUID, input api.DeletionInput) (api.DeletionReceipt, error) {
	earlierReceipts, err := ListReceipts(tx.Where("athlete_id = ?", childID), viewer)
	if err != nil {
		return api.DeletionReceipt{}, err
	}
	if len(earlierReceipts) > 0 {
		return earlierReceipts[0], nil
	}
	child, err := getLinkedChild(tx, viewer, childID)
	if err != nil {
		return api.DeletionReceipt{}, err
	}
	if textutil.FoldKey(input.ConfirmationName) != textutil.FoldKey(child.Name) {
		return api.DeletionReceipt{}, apperror.NewField("confirmationName", "confirmation_mismatch", "confirmationName is not the child's name")
	}

	// The receipt comes first, because it counts the records and reads the guardian links.
	receipt, err := createReceipt(tx, viewer, childID, s.Now())
	if err != nil {
		return api.DeletionReceipt{}, err
	}
	if err := deleteReferences(tx, childID); err != nil {
		return api.DeletionReceipt{}, err
	}
	if err := s.eraseProfile(tx, viewer.ClubID, child); err != nil {
		return api.DeletionReceipt{}, err
	}
	return receipt.ToAPI(), secondPassJob.EnqueueAfter(tx, secondPassDelay, secondPassPayload{ReceiptID: receipt.ID})
}

func (s Service) eraseProfile(tx *gorm.DB, clubID uuid.UUID, child model.User) error {
	if err := s.storeIdentityHashes(tx, clubID, child); err != nil {
		return err
	}
	now := s.Now()
	err := tx.Model(&child).Updates(map[string]any{
		"name": "", "email": nil, "password_hash": nil, "training_group": nil, "locale": api.LocaleEn,
		"archived_at": now, "erased_at": now,
	}).Error
	if err != nil {
		return fmt.Errorf("erase profile of child %s: %w", child.ID, err)
	}
	return nil
}

func (s Service) runSecondPass(ctx context.Context, job jobs.Job, payload secondPassPayload) error {
	return database.ExecInClubWriteTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) error {
		receipt, err := access.GetByID[model.DeletionReceipt](tx, payload.ReceiptID)
		if err != nil {
			return err
		}
		return deleteReferences(tx, receipt.AthleteID)
	})
}
