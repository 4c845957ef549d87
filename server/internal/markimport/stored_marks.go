package markimport

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

const noFileIndex = -1

type seriesKey struct{ athleteID, disciplineID uuid.UUID }

// markKey uses the date, not the event, because a coach may have typed the mark under that day's practice.
type markKey struct {
	seriesKey
	date       time.Time
	hundredths int64
}

// knownMark is a stored mark or a ready row. It accounts for one row of each file, so that equal
// times in a heat and a final stay two marks, while the same result in two files is one.
type knownMark struct {
	value            float64
	isImperial       bool
	isStored         bool
	claimedFileIndex int
}

type knownMarks map[markKey][]*knownMark

func newMarkKey(series seriesKey, date time.Time, value float64) markKey {
	// A value has five decimals. Rounding first removes the binary representation error.
	return markKey{series, date, int64(math.Round(value*1e5)) / 1e3}
}

// roundAsExported returns the value that mark has when it is exported and read back. The API
// accepts more decimals than a notation has.
func roundAsExported(mark model.Mark) float64 {
	hundredths := math.Round(mark.Value * 100)
	switch {
	case mark.IsImperial:
		return mark.Value
	case mark.IsHandTimed:
		return math.Ceil(hundredths/10) / 10
	default:
		return hundredths / 100
	}
}

// loadStoredMarks returns the marks on the dates of the plan's meets, and every current PR.
func (p *Plan) loadStoredMarks(tx *gorm.DB) ([]model.Mark, error) {
	var eventIDs database.UUIDArray
	isDateListed := map[time.Time]bool{}
	for _, m := range p.meets {
		if date := p.getMeetDate(m); !isDateListed[date] {
			isDateListed[date] = true
			eventIDs = append(eventIDs, model.ConvertRows(p.club.eventsByDate[date], model.Event.GetID)...)
		}
	}
	var storedMarks []model.Mark
	err := tx.Select("athlete_id", "discipline_id", "event_id", "value", "is_hand_timed", "is_imperial", "is_pr").
		Where("is_pr OR event_id = ANY(?)", eventIDs).Find(&storedMarks).Error
	if err != nil {
		return nil, fmt.Errorf("list PRs and the marks of %d events: %w", len(eventIDs), err)
	}
	return storedMarks, nil
}

// decideStatuses sets the status of every pending row.
func (p *Plan) decideStatuses(storedMarks []model.Mark) {
	known := knownMarks{}
	for _, mark := range storedMarks {
		date, value := getCalendarDate(p.club.eventsByID[mark.EventID].StartsAt, p.club.location), roundAsExported(mark)
		key := newMarkKey(seriesKey{mark.AthleteID, mark.DisciplineID}, date, value)
		known[key] = append(known[key], &knownMark{value: value, isImperial: mark.IsImperial, isStored: true, claimedFileIndex: noFileIndex})
	}
	for _, r := range p.rows {
		if !r.isPending() {
			continue
		}
		switch equalMark := p.claimEqualMark(known, r); {
		case equalMark == nil:
			p.decideStatus(r)
		case equalMark.isStored:
			r.Status, r.Errors, r.Value = api.ResultRowStatusRecorded, []api.ResultRowError{}, &r.mark.Value
		default:
			r.setAside(api.ResultRowErrorDuplicateResult)
		}
		if r.Status == api.ResultRowStatusReady {
			r.meet.readyCount++
			key := newMarkKey(seriesKey{*r.AthleteID, *r.DisciplineID}, p.getMeetDate(r.meet), *r.Value)
			known[key] = append(known[key], &knownMark{value: *r.Value, isImperial: r.IsImperial, claimedFileIndex: r.FileIndex})
		}
	}
}

// claimEqualMark tries every athlete and discipline that the row's names can denote, so that a
// file that is imported again raises none of its questions again.
func (p *Plan) claimEqualMark(known knownMarks, r *row) *knownMark {
	if r.meet == nil {
		return nil
	}
	for _, athleteID := range r.athlete.ids {
		for _, disciplineID := range r.discipline.ids {
			for _, mark := range known[newMarkKey(seriesKey{athleteID, disciplineID}, p.getMeetDate(r.meet), r.mark.Value)] {
				// A length in feet equals its official conversion, which is rounded down to the centimeter.
				isEqual := mark.value == r.mark.Value || mark.isImperial != r.mark.IsImperial
				if isEqual && mark.claimedFileIndex != r.FileIndex {
					mark.claimedFileIndex, r.AthleteID, r.DisciplineID = r.FileIndex, &athleteID, &disciplineID
					return mark
				}
			}
		}
	}
	return nil
}

// bestMark is the best mark of a series so far. row is nil for a stored mark.
type bestMark struct {
	value     float64
	startsAt  time.Time
	row       *row
	markCount int
}

// flagPersonalRecords predicts marks.RecomputePRs: a tie goes to the earlier event, then to the
// earlier entry.
func (p *Plan) flagPersonalRecords(storedMarks []model.Mark) {
	bestBySeries := map[seriesKey]bestMark{}
	for _, mark := range storedMarks {
		if mark.IsPR {
			bestBySeries[seriesKey{mark.AthleteID, mark.DisciplineID}] = bestMark{value: mark.Value, startsAt: p.club.eventsByID[mark.EventID].StartsAt, markCount: 1}
		}
	}
	for _, r := range p.listRows(api.ResultRowStatusReady) {
		series := seriesKey{*r.AthleteID, *r.DisciplineID}
		best, startsAt := bestBySeries[series], p.now
		if r.meet.event != nil {
			startsAt = r.meet.event.StartsAt
		}
		isBetter := (*r.Value < best.value) == p.club.disciplines.disciplinesByID[series.disciplineID].LowerIsBetter
		if *r.Value == best.value {
			isBetter = startsAt.Before(best.startsAt)
		}
		if best.markCount++; isBetter || best.markCount == 1 {
			best.value, best.startsAt, best.row = *r.Value, startsAt, r
		}
		bestBySeries[series] = best
	}
	for _, best := range bestBySeries {
		if best.row != nil {
			best.row.IsPR, best.row.IsFirstMark = true, best.markCount == 1
		}
	}
}
