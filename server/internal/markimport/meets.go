package markimport

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// Files give no time of day, so a new event gets these hours in the club's time zone.
const (
	newEventStartHour = 9
	newEventEndHour   = 17
)

// meetIdentity is what a file says about the event of a result. Each field may be zero.
type meetIdentity struct {
	date  time.Time
	title string
	kind  api.EventKind
}

func (i meetIdentity) getKey() string {
	return strings.Join([]string{i.date.Format(time.DateOnly), string(i.kind), textutil.FoldKey(i.title)}, ":")
}

// meet is the destination of the rows that share a meetIdentity.
type meet struct {
	identity meetIdentity
	// isFromLynx is true for heats, which have no date and are mostly imported on the day of the meet.
	isFromLynx bool
	// event is nil while the coach has yet to choose one.
	event      *model.Event
	isNew      bool
	readyCount int
}

// resolveMeets gives a meet to each pending row that may be ready or already recorded.
func (p *Plan) resolveMeets() {
	meetsByKey := map[string]*meet{}
	namedMeetCountByDate := map[time.Time]int{}
	for _, r := range p.rows {
		if !r.isPending() || r.hasErrorOtherThan(api.ResultRowErrorAmbiguousFormat) {
			continue
		}
		identity := meetIdentity{title: r.source.MeetName, kind: r.source.EventKind}
		if r.Date != nil {
			identity.date = r.Date.Time
		}
		key := identity.getKey()
		if meetsByKey[key] == nil {
			meetsByKey[key] = &meet{identity: identity, isFromLynx: p.files[r.FileIndex].Format == api.ResultFormatFinishlynxLif}
			p.meets = append(p.meets, meetsByKey[key])
			if identity.title != "" {
				namedMeetCountByDate[identity.date]++
			}
		}
		r.meet = meetsByKey[key]
	}

	for _, m := range p.meets {
		switch choice := p.choices.Meets[m.identity.getKey()]; {
		case choice.EventID != nil:
			m.event = new(p.club.eventsByID[*choice.EventID])
		case choice.Date != nil:
			p.findOrCreateEvent(m, meetIdentity{date: choice.Date.Time, title: textutil.NormalizeLine(choice.Title), kind: api.EventKindMeet}, false)
		case !m.identity.date.IsZero():
			p.findOrCreateEvent(m, m.identity, m.identity.title == "" || namedMeetCountByDate[m.identity.date] == 1)
		case p.choices.DefaultEventID != nil && m.identity.title == "":
			m.event = new(p.club.eventsByID[*p.choices.DefaultEventID])
		case m.isFromLynx:
			if events := p.club.listScheduledEvents(p.club.today, api.EventKindMeet); len(events) == 1 {
				m.event = &events[0]
			}
		}
	}
}

// findOrCreateEvent prefers the event with the date and the title of identity. With acceptsOtherTitle
// it then takes the day's only event, since files and schedules name a meet differently, and leaves
// m unresolved if the day has several.
func (p *Plan) findOrCreateEvent(m *meet, identity meetIdentity, acceptsOtherTitle bool) {
	for _, event := range p.club.eventsByDate[identity.date] {
		hasKind := event.Kind == identity.kind || (identity.kind == "" && identity.title != "")
		if hasKind && textutil.FoldKey(event.Title) == textutil.FoldKey(identity.title) {
			m.event = &event
			return
		}
	}
	var candidates []model.Event
	if acceptsOtherTitle {
		candidates = p.club.listScheduledEvents(identity.date, cmp.Or(identity.kind, api.EventKindMeet))
	}
	if len(candidates) == 0 && identity.kind == "" && identity.title == "" {
		candidates = p.club.listScheduledEvents(identity.date, api.EventKindPractice)
	}
	switch len(candidates) {
	case 0:
		m.event, m.isNew = p.planEvent(identity), true
	case 1:
		m.event = &candidates[0]
	}
}

func (c clubData) listScheduledEvents(date time.Time, kind api.EventKind) []model.Event {
	return slices.DeleteFunc(slices.Clone(c.eventsByDate[date]), func(event model.Event) bool {
		return event.Kind != kind || event.IsHidden || event.IsCancelled
	})
}

// planEvent returns the same unsaved event for equal identities.
func (p *Plan) planEvent(identity meetIdentity) *model.Event {
	identity.kind = cmp.Or(identity.kind, api.EventKindMeet)
	key := identity.getKey()
	if p.newEventsByKey[key] == nil {
		year, month, day := identity.date.Date()
		p.newEventsByKey[key] = &model.Event{
			ID: uuid.New(), Kind: identity.kind, Title: identity.title,
			StartsAt: time.Date(year, month, day, newEventStartHour, 0, 0, 0, p.club.location),
			EndsAt:   time.Date(year, month, day, newEventEndHour, 0, 0, 0, p.club.location),
		}
	}
	return p.newEventsByKey[key]
}

// getMeetDate returns the first day of the meet, or zero if it is unknown.
func (p *Plan) getMeetDate(m *meet) time.Time {
	if m.event == nil {
		return m.identity.date
	}
	return getCalendarDate(m.event.StartsAt, p.club.location)
}

func (p *Plan) describeMeet(m *meet) api.ResultMeet {
	description := api.ResultMeet{
		Key: m.identity.getKey(), Title: m.identity.title, Kind: api.EventKindMeet, State: api.ResultMeetStateUnresolved, ReadyCount: m.readyCount,
	}
	if date := p.getMeetDate(m); !date.IsZero() {
		description.Date = &types.Date{Time: date}
	}
	if m.event == nil {
		return description
	}
	description.State, description.Title, description.Kind = api.ResultMeetStateNew, m.event.Title, m.event.Kind
	if !m.isNew {
		description.State, description.EventID = api.ResultMeetStateExisting, &m.event.ID
	}
	return description
}
