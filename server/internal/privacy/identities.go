package privacy

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// ErasedChildren recognizes a club's deleted children without holding their names or emails.
type ErasedChildren struct {
	service Service
	clubID  uuid.UUID
	hashes  []string
}

// LoadErasedChildren returns the ErasedChildren of clubID, the club of tx.
func (s Service) LoadErasedChildren(tx *gorm.DB, clubID uuid.UUID) (ErasedChildren, error) {
	children := ErasedChildren{service: s, clubID: clubID}
	if err := tx.Table("erased_identities").Pluck("identity_hash", &children.hashes).Error; err != nil {
		return children, fmt.Errorf("list erased identities: %w", err)
	}
	return children, nil
}

// Contains reports whether a deleted child had name or email.
func (c ErasedChildren) Contains(name string, email *string) bool {
	return len(c.hashes) > 0 && slices.ContainsFunc(c.service.hashIdentity(c.clubID, name, email), func(hash string) bool {
		return slices.Contains(c.hashes, hash)
	})
}

func (s Service) storeIdentityHashes(tx *gorm.DB, clubID uuid.UUID, child model.User) error {
	for _, hash := range s.hashIdentity(clubID, child.Name, child.Email) {
		if err := tx.Exec("INSERT INTO erased_identities (identity_hash) VALUES (?) ON CONFLICT DO NOTHING", hash).Error; err != nil {
			return fmt.Errorf("store identity hash of child %s: %w", child.ID, err)
		}
	}
	return nil
}

func (s Service) hashIdentity(clubID uuid.UUID, name string, email *string) []string {
	hashValue := func(value string) string {
		mac := hmac.New(sha256.New, s.Secret)
		mac.Write([]byte("erased_identity:" + clubID.String() + ":" + value))
		return hex.EncodeToString(mac.Sum(nil))
	}
	hashes := []string{hashValue(textutil.FoldName(name))}
	if email != nil {
		hashes = append(hashes, hashValue(*email))
	}
	return hashes
}
