package push

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
)

// maxQueueTime is how long a push is retried. After that it is stale and is dropped.
const maxQueueTime = 72 * time.Hour

// Message is one text for devices of one platform.
type Message struct {
	Tokens   []string         `json:"tokens"`
	Platform api.PushPlatform `json:"platform"`
	Text
	Data api.PushData `json:"data"`
}

// Gateway hands messages to the platforms' push services.
type Gateway interface {
	Send(ctx context.Context, messages []Message) error
}

type deliveryPayload struct {
	PushID uuid.UUID `json:"pushId"`
}

var deliveryJob = jobs.Kind[deliveryPayload]{Name: "push_delivery", Queue: jobs.QueuePush}

// Sender delivers queued pushes.
type Sender struct {
	DB      *gorm.DB
	Gateway Gateway
	Now     func() time.Time
}

// RegisterJobs adds the handler that delivers a queued push.
func (s Sender) RegisterJobs(handlers jobs.Handlers) {
	deliveryJob.Register(handlers, s.deliverPush)
}

func (s Sender) deliverPush(ctx context.Context, job jobs.Job, payload deliveryPayload) error {
	messages, err := database.RunInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) ([]Message, error) {
		queued, err := access.GetByID[queuedPush](tx, payload.PushID)
		if err != nil {
			return nil, err
		}
		return buildMessages(tx, queued, s.Now())
	})
	// The push was cancelled, or an earlier run of this job delivered it.
	if errors.Is(err, access.ErrDenied) {
		return nil
	}
	if err != nil {
		return err
	}
	if len(messages) > 0 && s.Now().Sub(job.CreatedAt) < maxQueueTime {
		if err := s.Gateway.Send(ctx, messages); err != nil {
			return err
		}
	}
	return database.ExecInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) error {
		return tx.Delete(&queuedPush{ID: payload.PushID}).Error
	})
}

// buildMessages groups the devices of the recipients who may still see queued by platform and language.
func buildMessages(tx *gorm.DB, queued queuedPush, now time.Time) ([]Message, error) {
	devicesByUserID, err := listDevices(tx, queued, now)
	if err != nil || len(devicesByUserID) == 0 {
		return nil, err
	}
	viewers, err := access.ListViewersByID(tx, slices.Collect(maps.Keys(devicesByUserID)))
	if err != nil {
		return nil, err
	}
	type groupKey struct {
		platform api.PushPlatform
		locale   api.Locale
	}
	var messages []Message
	indexByGroup := map[groupKey]int{}
	for _, viewer := range viewers {
		if !queued.isVisibleTo(viewer) {
			continue
		}
		for _, device := range devicesByUserID[viewer.UserID] {
			key := groupKey{device.Platform, viewer.Locale}
			if _, ok := indexByGroup[key]; !ok {
				indexByGroup[key] = len(messages)
				data := api.PushData{ClubID: viewer.ClubID, Screen: queued.Screen, ItemID: queued.ItemID, AthleteID: queued.AthleteID}
				messages = append(messages, Message{Platform: device.Platform, Text: queued.Texts[viewer.Locale], Data: data})
			}
			message := &messages[indexByGroup[key]]
			message.Tokens = append(message.Tokens, device.Token)
		}
	}
	return messages, nil
}

func (n Notification) isVisibleTo(viewer access.Viewer) bool {
	return viewer.CanSee(n.Resource) && (n.AthleteID == nil || viewer.CanReadAthlete(*n.AthleteID))
}

type recipientDevice struct {
	UserID   uuid.UUID
	Token    string
	Platform api.PushPlatform
}

func listDevices(tx *gorm.DB, queued queuedPush, now time.Time) (map[uuid.UUID][]recipientDevice, error) {
	var devices []recipientDevice
	err := tx.Raw(`
		SELECT s.user_id, d.token, d.platform
		FROM queued_push_recipients r
		JOIN sessions s ON s.user_id = r.user_id
		JOIN push_registrations d ON d.session_id = s.id
		WHERE r.push_id = ? AND s.expires_at > ? AND d.categories @> to_jsonb(?::text)`,
		queued.ID, now, queued.Category).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices of push %s: %w", queued.ID, err)
	}
	devicesByUserID := map[uuid.UUID][]recipientDevice{}
	for _, device := range devices {
		devicesByUserID[device.UserID] = append(devicesByUserID[device.UserID], device)
	}
	return devicesByUserID, nil
}
