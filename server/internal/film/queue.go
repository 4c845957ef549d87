package film

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/jobs"
)

type renderPayload struct {
	RenderJobID uuid.UUID `json:"renderJobId"`
}

var (
	renderKind       = jobs.Kind[renderPayload]{Name: "film.render", Queue: jobs.QueueRender}
	advanceQueueKind = jobs.Kind[struct{}]{Name: "film.advance_queue", Queue: jobs.QueueMedia}
)

// GetCapacity returns the club's render slots and the jobs that hold or await one.
func GetCapacity(tx *gorm.DB, viewer access.Viewer) (api.Capacity, error) {
	if !viewer.CanUseFilmRoom() {
		return api.Capacity{}, access.ErrDenied
	}
	var capacity api.Capacity
	err := tx.Raw(`
		SELECT render_slots,
			(SELECT count(*) FROM render_jobs WHERE state = 'running') AS running_count,
			(SELECT count(*) FROM render_jobs WHERE state = 'queued') AS queued_count
		FROM clubs WHERE id = current_club_id()`).Scan(&capacity).Error
	if err != nil {
		return api.Capacity{}, fmt.Errorf("get capacity: %w", err)
	}
	return capacity, nil
}

// StartQueuedJobs gives each free render slot to the oldest queued job whose clips are
// transcoded. Every transaction that adds a job or a slot, or frees a slot, calls it.
func StartQueuedJobs(tx *gorm.DB) error {
	if err := lockClub(tx); err != nil {
		return err
	}
	var payloads []renderPayload
	err := tx.Raw(`
		WITH startable AS MATERIALIZED (
			SELECT id FROM render_jobs job
			WHERE state = 'queued' AND NOT EXISTS (
				SELECT FROM clips JOIN media_files ON media_files.id = clips.media_id
				WHERE clips.id IN (job.clip_a_id, job.clip_b_id) AND media_files.state = 'processing')
			ORDER BY created_at, id
			LIMIT greatest(0, (SELECT render_slots FROM clubs WHERE id = current_club_id())
				- (SELECT count(*) FROM render_jobs WHERE state = 'running'))
		)
		UPDATE render_jobs SET state = 'running' WHERE id IN (SELECT id FROM startable)
		RETURNING id AS render_job_id`).Scan(&payloads).Error
	if err != nil {
		return fmt.Errorf("start queued render jobs: %w", err)
	}
	for _, payload := range payloads {
		if err := publishRenderUpdate(tx, payload.RenderJobID); err != nil {
			return err
		}
	}
	return renderKind.Enqueue(tx, payloads...)
}

// advanceQueue follows a change to the state of jobID.
func advanceQueue(tx *gorm.DB, jobID uuid.UUID) error {
	if err := publishRenderUpdate(tx, jobID); err != nil {
		return err
	}
	return StartQueuedJobs(tx)
}
