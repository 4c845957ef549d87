package film

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/model"
)

// subjectAthleteSQL is the athlete to whom a row of clips belongs: the tagged one, or else the
// only one with whom it is shared.
const subjectAthleteSQL = `coalesce(clips.athlete_id,
	(SELECT (array_agg(s.athlete_id))[1] FROM clip_shares s WHERE s.clip_id = clips.id HAVING count(*) = 1))`

const athleteClipIDsSQL = `
	WITH own_clips AS (SELECT id FROM clips WHERE ` + subjectAthleteSQL + ` = @athlete)
	SELECT id FROM own_clips
	UNION
	SELECT composite_id FROM composite_sources WHERE athlete_id = @athlete OR source_clip_id IN (SELECT id FROM own_clips)`

// otherAthletesCompositeIDsSQL selects the composites with a source of an athlete other than @athlete.
const otherAthletesCompositeIDsSQL = `
	SELECT composite_id FROM composite_sources LEFT JOIN clips ON clips.id = source_clip_id
	WHERE coalesce(composite_sources.athlete_id, ` + subjectAthleteSQL + `) <> @athlete`

// ListAthleteClipIDs returns the clips that are the data of athleteID: those tagged with the
// athlete, those without a tag and shared with the athlete alone, and the composites of either.
func ListAthleteClipIDs(tx *gorm.DB, athleteID uuid.UUID) ([]uuid.UUID, error) {
	var clipIDs []uuid.UUID
	if err := tx.Raw(athleteClipIDsSQL, sql.Named("athlete", athleteID)).Scan(&clipIDs).Error; err != nil {
		return nil, fmt.Errorf("list clips of athlete %s: %w", athleteID, err)
	}
	return clipIDs, nil
}

// SelectReviewableClips selects the clips that a guardian of athleteID may watch as the child's
// data: the athlete's own, unless they also show another athlete, and those shared with the athlete.
func SelectReviewableClips(tx *gorm.DB, athleteID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Clip{}).Where(`clips.id IN (
		(`+athleteClipIDsSQL+`) EXCEPT (`+otherAthletesCompositeIDsSQL+`)
		UNION SELECT clip_id FROM clip_shares WHERE athlete_id = @athlete)`, sql.Named("athlete", athleteID))
}

// ListReviewableClips returns the rows of SelectReviewableClips, without an access check.
func ListReviewableClips(tx *gorm.DB, athleteID uuid.UUID) ([]model.Clip, error) {
	var clips []model.Clip
	if err := preloadClipAssociations(SelectReviewableClips(tx, athleteID)).Order("created_at DESC, id").Find(&clips).Error; err != nil {
		return nil, fmt.Errorf("list reviewable clips of athlete %s: %w", athleteID, err)
	}
	return clips, nil
}
