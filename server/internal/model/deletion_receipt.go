package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// DeletionReceipt is a row of deletion_receipts. It does not name the child.
type DeletionReceipt struct {
	ID          uuid.UUID
	AthleteID   uuid.UUID
	RequesterID uuid.UUID
	Counts      []api.DeletedRecordCount `gorm:"serializer:json"`
	CreatedAt   time.Time
}

// ToAPI returns the API representation of r.
func (r DeletionReceipt) ToAPI() api.DeletionReceipt {
	return api.DeletionReceipt{
		ID: r.ID, Number: fmt.Sprintf("%X-%X", r.ID[:2], r.ID[2:4]), RequesterID: r.RequesterID, Counts: r.Counts, CreatedAt: r.CreatedAt,
	}
}
