package privacy

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

// ListReceipts returns the receipts for children who were linked to viewer, the newest first.
func ListReceipts(tx *gorm.DB, viewer access.Viewer) ([]api.DeletionReceipt, error) {
	var receipts []model.DeletionReceipt
	err := tx.Where("id IN (SELECT receipt_id FROM deletion_receipt_guardians WHERE guardian_id = ?)", viewer.UserID).
		Order("created_at DESC").Find(&receipts).Error
	if err != nil {
		return nil, fmt.Errorf("list deletion receipts: %w", err)
	}
	return model.ConvertRows(receipts, model.DeletionReceipt.ToAPI), nil
}

// createReceipt stores the counts of the child's records and queues a mail to each linked guardian.
func createReceipt(tx *gorm.DB, viewer access.Viewer, childID uuid.UUID, now time.Time) (model.DeletionReceipt, error) {
	receipt := model.DeletionReceipt{ID: uuid.New(), AthleteID: childID, RequesterID: viewer.UserID, CreatedAt: now}
	groups, err := listRecordGroups(tx, childID)
	if err != nil {
		return receipt, err
	}
	for _, group := range groups {
		receipt.Counts = append(receipt.Counts, api.DeletedRecordCount{Kind: group.Kind, Count: len(group.Records)})
	}
	if err := tx.Create(&receipt).Error; err != nil {
		return receipt, fmt.Errorf("insert deletion receipt: %w", err)
	}
	var payloads []receiptMailPayload
	err = tx.Raw(`
		INSERT INTO deletion_receipt_guardians (receipt_id, guardian_id)
		SELECT ?, guardian_id FROM guardian_links WHERE athlete_id = ? RETURNING receipt_id, guardian_id`,
		receipt.ID, childID).Scan(&payloads).Error
	if err != nil {
		return receipt, fmt.Errorf("insert guardians of receipt %s: %w", receipt.ID, err)
	}
	return receipt, receiptMailJob.Enqueue(tx, payloads...)
}
