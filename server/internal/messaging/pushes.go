package messaging

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
	"splitline/server/internal/realtime"
)

const minReminderInterval = 10 * time.Minute

var errReminderTooSoon = apperror.New(apperror.RateLimited, "reminder_too_soon", "a message allows one reminder in %s", minReminderInterval)

type titleTemplates map[api.Locale]string

var (
	clubMessageTitles   = titleTemplates{api.LocaleEn: "Message from {author}", api.LocaleEs: "Mensaje de {author}"}
	clubPollTitles      = titleTemplates{api.LocaleEn: "Poll from {author}", api.LocaleEs: "Encuesta de {author}"}
	directMessageTitles = titleTemplates{api.LocaleEn: "{author} to {athlete}", api.LocaleEs: "{author} para {athlete}"}
	reminderTitles      = titleTemplates{api.LocaleEn: "Reminder for {athlete}", api.LocaleEs: "Recordatorio para {athlete}"}
)

// pushBuilder holds what the pushes of one message need.
type pushBuilder struct {
	message    model.Message
	recipients []api.MessageRecipient
	viewers    []access.Viewer
	namesByID  map[uuid.UUID]string
	// actorIDsByUserID holds the members who act for each user, except the author of message.
	actorIDsByUserID map[uuid.UUID][]uuid.UUID
}

// RemindUnread pushes a message again for each athlete who has not read it, and returns their
// count. Only staff may call it.
func RemindUnread(tx *gorm.DB, viewer access.Viewer, messageID uuid.UUID, now time.Time) (int, error) {
	if !viewer.IsStaff() {
		return 0, access.ErrDenied
	}
	message, err := access.GetByID[model.Message](tx.Clauses(updateLock), messageID)
	if err != nil {
		return 0, err
	}
	if message.RemindedAt != nil && now.Sub(*message.RemindedAt) < minReminderInterval {
		return 0, errReminderTooSoon
	}
	builder, err := loadPushBuilder(tx, message)
	if err != nil {
		return 0, err
	}
	var notifications []push.Notification
	for _, recipient := range builder.recipients {
		if recipient.ReadAt == nil {
			notifications = append(notifications, builder.buildNotification(reminderTitles, &recipient.AthleteID))
		}
	}
	if len(notifications) == 0 {
		return 0, nil
	}
	if err := tx.Model(&message).Update("reminded_at", now).Error; err != nil {
		return 0, fmt.Errorf("record reminder of message %s: %w", messageID, err)
	}
	staffIDs := access.SelectUserIDs(builder.viewers, access.Viewer.IsStaff)
	if err := realtime.Publish(tx, realtime.MessageUpdate, realtime.Payload{"id": messageID}, staffIDs); err != nil {
		return 0, err
	}
	return len(notifications), push.Enqueue(tx, notifications...)
}

func enqueueMessagePush(tx *gorm.DB, message model.Message, hasPoll bool) error {
	builder, err := loadPushBuilder(tx, message)
	if err != nil {
		return err
	}
	titles := clubMessageTitles
	if message.RecipientID != nil {
		titles = directMessageTitles
	} else if hasPoll {
		titles = clubPollTitles
	}
	return push.Enqueue(tx, builder.buildNotification(titles, message.RecipientID))
}

func loadPushBuilder(tx *gorm.DB, message model.Message) (builder pushBuilder, err error) {
	builder = pushBuilder{message: message, namesByID: map[uuid.UUID]string{}, actorIDsByUserID: map[uuid.UUID][]uuid.UUID{}}
	if builder.recipients, err = listRecipients(tx, message.ID); err != nil {
		return builder, err
	}
	nameQuery := tx.Select("id", "name")
	if message.RecipientID == nil {
		builder.viewers, err = access.ListViewers(tx)
	} else {
		builder.viewers, err = access.ListAthleteReaders(tx, *message.RecipientID)
		nameQuery = nameQuery.Where("id IN ?", []uuid.UUID{message.AuthorID, *message.RecipientID})
	}
	if err != nil {
		return builder, err
	}
	for _, viewer := range builder.viewers {
		if viewer.UserID == message.AuthorID {
			continue
		}
		for _, userID := range viewer.FamilyIDs() {
			builder.actorIDsByUserID[userID] = append(builder.actorIDsByUserID[userID], viewer.UserID)
		}
	}
	var users []model.User
	if err := nameQuery.Find(&users).Error; err != nil {
		return builder, fmt.Errorf("list member names: %w", err)
	}
	for _, user := range users {
		builder.namesByID[user.ID] = user.Name
	}
	return builder, nil
}

// buildNotification addresses the family of athleteID, or the families of all recipients if it is
// nil. The author is left out.
func (b pushBuilder) buildNotification(titles titleTemplates, athleteID *uuid.UUID) push.Notification {
	var recipientIDs []uuid.UUID
	var athleteName string
	if athleteID != nil {
		recipientIDs, athleteName = b.actorIDsByUserID[*athleteID], b.namesByID[*athleteID]
	} else {
		recipientIDs = b.listAllActorIDs()
	}
	replacer := strings.NewReplacer("{author}", b.namesByID[b.message.AuthorID], "{athlete}", athleteName)
	return push.Notification{
		Category: api.PushCategoryMessages, Screen: api.PushScreenMessage, ItemID: b.message.ID, AthleteID: athleteID,
		Texts: push.FormatTexts(func(locale api.Locale) push.Text {
			return push.Text{Title: replacer.Replace(titles[locale]), Body: b.message.Body}
		}),
		RecipientIDs: recipientIDs,
	}
}

// listAllActorIDs returns each member who acts for a recipient once.
func (b pushBuilder) listAllActorIDs() []uuid.UUID {
	isActor := map[uuid.UUID]bool{}
	for _, recipient := range b.recipients {
		for _, actorID := range b.actorIDsByUserID[recipient.AthleteID] {
			isActor[actorID] = true
		}
	}
	return slices.Collect(maps.Keys(isActor))
}
