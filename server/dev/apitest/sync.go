package apitest

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/model"
)

// Change is an item of POST /sync whose payload is not yet encoded.
type Change struct {
	ClientID  uuid.UUID           `json:"clientId"`
	Table     api.WritableTable   `json:"table"`
	Op        api.ChangeOperation `json:"op"`
	Payload   any                 `json:"payload"`
	ChangedAt time.Time           `json:"changedAt"`
}

// NewChange returns a Change with a new clientId.
func NewChange(table api.WritableTable, op api.ChangeOperation, payload any, changedAt time.Time) Change {
	return Change{ClientID: uuid.New(), Table: table, Op: op, Payload: payload, ChangedAt: changedAt}
}

// PushChanges sends changes as one batch.
func (c *Client) PushChanges(changes ...Change) api.SyncPushResponse {
	return Decode[api.SyncPushResponse](c.Post("/sync", changes))
}

// PullChanges returns the page after cursor, which is empty for a first pull.
func (c *Client) PullChanges(cursor string) api.SyncPullResponse {
	return Decode[api.SyncPullResponse](c.Get("/sync/changes?cursor=" + cursor))
}

// NewMarkInput returns the input for a mark with a new id.
func (c *Club) NewMarkInput(athlete Member, event model.Event, disciplineKey string, value float64) api.MarkInput {
	return api.MarkInput{ID: new(uuid.New()), AthleteID: athlete.ID, EventID: event.ID, DisciplineID: c.GetDiscipline(disciplineKey).ID, Value: value}
}

// NewStopwatchSessionInput returns the input for a session with a new id and one lap for each of athletes.
func NewStopwatchSessionInput(athletes ...Member) api.StopwatchSessionInput {
	return api.StopwatchSessionInput{
		ID: new(uuid.New()), Mode: api.StopwatchModeReps, State: api.StopwatchStateSaved, StartedAt: time.Now().UnixMilli(), Laps: newLaps(athletes),
	}
}

func newLaps(athletes []Member) []api.Lap {
	return model.ConvertRows(athletes, func(athlete Member) api.Lap { return api.Lap{Ms: 28_400, AthleteID: &athlete.ID, Rep: new(1)} })
}
