package notify

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

type changeKind int

const (
	changeNone changeKind = iota
	changeCancelled
	changeRemoved
	changeRestored
	changeMoved
)

type pendingEventChange struct {
	EventID  uuid.UUID
	EditorID uuid.UUID
	BatchID  uuid.UUID
	Previous *api.Event `gorm:"serializer:json"`
}

// QueueEventChanges schedules a push for the upcoming events among revisions that turn out to be
// cancelled or moved. It postpones the changes of editorID that are already waiting.
func QueueEventChanges(tx *gorm.DB, editorID uuid.UUID, revisions []model.Revision[model.Event], now time.Time) error {
	batchID := uuid.New()
	var changes []pendingEventChange
	for _, revision := range revisions {
		if !revision.Current.EndsAt.After(now) {
			continue
		}
		// A new event is recorded too, so that undoing its creation is not reported as a removal.
		change := pendingEventChange{EventID: revision.Current.ID, EditorID: editorID, BatchID: batchID}
		if revision.Previous != nil {
			change.Previous = new(revision.Previous.ToAPI())
		}
		changes = append(changes, change)
	}
	if len(changes) == 0 {
		return nil
	}
	if err := tx.Model(&pendingEventChange{}).Where("editor_id = ?", editorID).Update("batch_id", batchID).Error; err != nil {
		return fmt.Errorf("postpone event changes: %w", err)
	}
	err := tx.Clauses(clause.OnConflict{
		OnConstraint: "pending_event_changes_pkey",
		DoUpdates:    clause.AssignmentColumns([]string{"editor_id", "batch_id"}),
	}).Create(changes).Error
	if err != nil {
		return fmt.Errorf("queue event changes: %w", err)
	}
	return eventChangesJob.EnqueueAfter(tx, debounceDelay, batchPayload{BatchID: batchID})
}

func takeEventNotifications(batch pendingBatch) ([]push.Notification, error) {
	var changes []pendingEventChange
	if err := batch.tx.Raw("DELETE FROM pending_event_changes WHERE batch_id = ? RETURNING *", batch.id).Scan(&changes).Error; err != nil {
		return nil, fmt.Errorf("take pending event changes: %w", err)
	}
	groups, err := groupChangedEvents(batch, changes)
	if err != nil || len(groups) == 0 {
		return nil, err
	}
	location, err := time.LoadLocation(batch.club.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", batch.club.TimeZone, err)
	}
	recipientIDs, err := access.ListUserIDs(batch.tx, func(viewer access.Viewer) bool { return viewer.UserID != changes[0].EditorID })
	if err != nil {
		return nil, err
	}
	var notifications []push.Notification
	for key, events := range groups {
		notifications = append(notifications, push.Notification{
			Category: api.PushCategoryAnnouncements, Screen: api.PushScreenEvent, ItemID: events[0].ID, RecipientIDs: recipientIDs,
			Texts: push.FormatTexts(func(locale api.Locale) push.Text { return formatEventsText(key.kind, events, location, locale) }),
		})
	}
	return notifications, nil
}

type eventGroupKey struct {
	kind changeKind
	// seriesID is the event's own id if it belongs to no series.
	seriesID uuid.UUID
}

// groupChangedEvents returns the events that members need to hear about, the earliest first.
func groupChangedEvents(batch pendingBatch, changes []pendingEventChange) (map[eventGroupKey][]model.Event, error) {
	var eventIDs database.UUIDArray
	previousByID := map[uuid.UUID]api.Event{}
	for _, change := range changes {
		if change.Previous != nil {
			eventIDs, previousByID[change.EventID] = append(eventIDs, change.EventID), *change.Previous
		}
	}
	var events []model.Event
	if err := batch.tx.Order("starts_at").Find(&events, "id = ANY(?)", eventIDs).Error; err != nil {
		return nil, fmt.Errorf("list changed events: %w", err)
	}
	groups := map[eventGroupKey][]model.Event{}
	for _, event := range events {
		if kind := classifyChange(previousByID[event.ID], event, batch.now); kind != changeNone {
			key := eventGroupKey{kind: kind, seriesID: *cmp.Or(event.SeriesID, &event.ID)}
			groups[key] = append(groups[key], event)
		}
	}
	return groups, nil
}

func classifyChange(previous api.Event, current model.Event, now time.Time) changeKind {
	wasScheduled := !previous.IsCancelled && !previous.IsHidden
	isScheduled := !current.IsCancelled && !current.IsHidden
	hasNewLocation := previous.Location != "" && !strings.EqualFold(previous.Location, current.Location)
	switch {
	case wasScheduled && current.IsCancelled:
		return changeCancelled
	case wasScheduled && current.IsHidden && current.StartsAt.After(now):
		return changeRemoved
	case isScheduled && !wasScheduled:
		return changeRestored
	case isScheduled && (hasNewLocation || !previous.StartsAt.Equal(current.StartsAt)):
		return changeMoved
	default:
		return changeNone
	}
}
