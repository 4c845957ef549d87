// Package push queues notifications in a transaction and hands them to a Gateway afterwards.
package push

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/textutil"
)

// APNs and FCM refuse a payload above 4 KB, and a rune takes up to 6 bytes in JSON.
const (
	maxTitleLength = 100
	maxBodyLength  = 240
)

// Text is what a notification shows in one language.
type Text struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Texts holds a Text for every api.Locale.
type Texts map[api.Locale]Text

// FormatTexts calls format for every api.Locale.
func FormatTexts(format func(locale api.Locale) Text) Texts {
	return Texts{api.LocaleEn: format(api.LocaleEn), api.LocaleEs: format(api.LocaleEs)}
}

// Notification is one push to several members.
type Notification struct {
	Category api.PushCategory
	// Screen and ItemID name what a tap opens.
	Screen api.PushScreen
	ItemID uuid.UUID
	// AthleteID is the athlete whom the push is about, if any. A recipient who may no longer read
	// that athlete when the push is sent is skipped.
	AthleteID *uuid.UUID
	// Resource, if not empty, skips a recipient from whom the visibility matrix hides it.
	Resource api.VisibilityResource
	// Texts may have any length; Enqueue shortens them.
	Texts        Texts       `gorm:"serializer:json"`
	RecipientIDs []uuid.UUID `gorm:"-"`
}

type queuedPush struct {
	ID uuid.UUID
	Notification
}

type queuedPushRecipient struct {
	PushID uuid.UUID
	UserID uuid.UUID
}

// Enqueue sends each of notifications, after tx commits, to the devices of its recipients that
// have its category turned on.
func Enqueue(tx *gorm.DB, notifications ...Notification) error {
	var pushes []queuedPush
	var recipients []queuedPushRecipient
	var payloads []deliveryPayload
	for _, notification := range notifications {
		if len(notification.RecipientIDs) == 0 {
			continue
		}
		queued := queuedPush{ID: uuid.New(), Notification: notification}
		queued.Texts = FormatTexts(func(locale api.Locale) Text {
			text := notification.Texts[locale]
			return Text{Title: truncateLine(text.Title, maxTitleLength), Body: truncateLine(text.Body, maxBodyLength)}
		})
		pushes = append(pushes, queued)
		payloads = append(payloads, deliveryPayload{PushID: queued.ID})
		for _, userID := range notification.RecipientIDs {
			recipients = append(recipients, queuedPushRecipient{PushID: queued.ID, UserID: userID})
		}
	}
	if len(pushes) == 0 {
		return nil
	}
	if err := tx.Create(pushes).Error; err != nil {
		return fmt.Errorf("queue pushes: %w", err)
	}
	if err := database.InsertRows(tx, recipients); err != nil {
		return fmt.Errorf("queue push recipients: %w", err)
	}
	return deliveryJob.Enqueue(tx, payloads...)
}

// CancelForItem drops the unsent pushes about itemID, which has been removed.
func CancelForItem(tx *gorm.DB, itemID uuid.UUID) error {
	if err := tx.Delete(&queuedPush{}, "item_id = ?", itemID).Error; err != nil {
		return fmt.Errorf("cancel pushes of item %s: %w", itemID, err)
	}
	return nil
}

func truncateLine(text string, maxLength int) string {
	runes := []rune(textutil.NormalizeLine(text))
	if len(runes) <= maxLength {
		return string(runes)
	}
	return string(runes[:maxLength-1]) + "…"
}
