package film_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
	"splitline/server/internal/model"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func newClub(t *testing.T) *apitest.Club {
	t.Parallel()
	return apitest.NewClub(t)
}

func formatClipPath(clipID uuid.UUID) string { return "/clips/" + clipID.String() }

func getClip(member apitest.Member, clipID uuid.UUID) api.Clip {
	return apitest.Decode[api.Clip](member.Get(formatClipPath(clipID)))
}

func listClipIDs(member apitest.Member, query string) []uuid.UUID {
	return model.ConvertRows(apitest.Decode[api.ClipList](member.Get("/clips"+query)).Items, func(clip api.Clip) uuid.UUID { return clip.ID })
}

func execSQL(club *apitest.Club, statement string, args ...any) {
	club.Write(func(tx *gorm.DB) error { return tx.Exec(statement, args...).Error })
}

func eraseAthlete(club *apitest.Club) {
	execSQL(club, "UPDATE users SET erased_at = now(), archived_at = now(), name = '', email = NULL, password_hash = NULL WHERE id = ?", club.Athlete.ID)
}

func newClipInput(club *apitest.Club) api.ClipInput {
	return api.ClipInput{ID: uuid.New(), StorageKey: mediatest.InsertVideo(club, club.Coach).StorageKey, Title: "Takeoff", AthleteID: &club.Athlete.ID}
}

func TestRepeatedClipCreationAddsOneClip(t *testing.T) {
	club := newClub(t)
	input := newClipInput(club)
	club.Coach.Post("/clips", input).RequireSuccess()
	club.Coach.Post("/clips", input).RequireSuccess()
	require.Equal(t, []uuid.UUID{input.ID}, listClipIDs(club.Coach, ""))
}

func TestClipKeepsTheTimeAtWhichItWasAddedOffline(t *testing.T) {
	club := newClub(t)
	input := newClipInput(club)
	input.CreatedAt = new(time.Now().Add(-48 * time.Hour))
	require.WithinDuration(t, *input.CreatedAt, apitest.Decode[api.Clip](club.Coach.Post("/clips", input)).CreatedAt, time.Millisecond)
}

func TestBlankTitleIsRejectedAndTheUploadStaysUsable(t *testing.T) {
	club := newClub(t)
	input := newClipInput(club)
	club.Coach.Post("/clips", api.ClipInput{ID: input.ID, StorageKey: input.StorageKey, Title: " \n"}).RequireError(422, "required")
	club.Coach.Post("/clips", input).RequireSuccess()
}

func TestClipOfErasedAthleteIsRejectedAndItsUploadDeleted(t *testing.T) {
	club := newClub(t)
	input := newClipInput(club)
	eraseAthlete(club)
	club.Coach.Post("/clips", input).RequireError(410, "athlete_deleted")
	club.RunJobs()
	require.Empty(t, mediatest.ListObjectKeys(t, club))
}

func TestOnlyAnAthleteOfTheClubCanBeTagged(t *testing.T) {
	club := newClub(t)
	path := formatClipPath(filmtest.AddClip(club, nil).ID)
	for _, userID := range []uuid.UUID{club.Guardian.ID, club.Server.NewClub().Athlete.ID} {
		club.Coach.Put(path, api.ClipDetails{Title: "Takeoff", AthleteID: &userID}).RequireError(403, "access_denied")
	}
}

func TestAthleteFilterFollowsTheTag(t *testing.T) {
	club := newClub(t)
	tagged, untagged := filmtest.AddClip(club, &club.Athlete.ID), filmtest.AddClip(club, &club.Athlete.ID)
	club.Coach.Put(formatClipPath(untagged.ID), api.ClipDetails{Title: "Relay"}).RequireSuccess()
	require.Equal(t, []uuid.UUID{tagged.ID}, listClipIDs(club.Coach, "?athleteId="+club.Athlete.ID.String()))
}

func TestDeletingAClipDeletesItsFiles(t *testing.T) {
	club := newClub(t)
	clip := filmtest.ShareClip(club, filmtest.AddClip(club, nil).ID, club.Athlete)
	club.Coach.Delete(formatClipPath(clip.ID)).RequireSuccess()
	club.RunJobs()
	require.Empty(t, listClipIDs(club.Coach, ""))
	require.Empty(t, mediatest.ListObjectKeys(t, club))
}

func TestRepeatedAnnotationChangesApplyOnce(t *testing.T) {
	club := newClub(t)
	clipID := filmtest.AddClip(club, nil).ID
	path := formatClipPath(clipID) + "/annotations"
	kept, deleted := filmtest.NewLine(), filmtest.NewLine()
	for _, annotation := range []api.Annotation{kept, deleted, kept} {
		club.Coach.Post(path, annotation).RequireSuccess()
	}
	for range 2 {
		club.Coach.Delete(path + "/" + deleted.ID.String()).RequireSuccess()
	}
	require.Equal(t, []api.Annotation{kept}, getClip(club.Admin, clipID).Annotations)
}

func TestAnnotationsThatCannotBeDrawnAreRejected(t *testing.T) {
	club := newClub(t)
	path := formatClipPath(filmtest.AddClip(club, nil).ID) + "/annotations"
	point := api.FramePoint{X: 0.5, Y: 0.5}
	for expectedCode, annotation := range map[string]api.Annotation{
		"invalid_value":          {Shape: api.AnnotationShapeCircle, Points: []api.FramePoint{point}},
		"out_of_range":           {Shape: api.AnnotationShapeLine, Points: []api.FramePoint{point, {X: 1.5}}},
		"required":               {Shape: api.AnnotationShapeText, Points: []api.FramePoint{point}, Text: new(" ")},
		"unsupported_characters": {Shape: api.AnnotationShapeText, Points: []api.FramePoint{point}, Text: new("Great 🔥")},
	} {
		annotation.ID, annotation.Color = uuid.New(), "#FFFFFF"
		club.Coach.Post(path, annotation).RequireError(422, expectedCode)
	}
}

func TestClipHoldsAtMost100Annotations(t *testing.T) {
	club := newClub(t)
	clipID, line := filmtest.AddClip(club, nil).ID, filmtest.NewLine()
	var rows []model.Annotation
	for range 100 {
		rows = append(rows, model.Annotation{ID: uuid.New(), ClipID: clipID, Shape: line.Shape, Points: line.Points, Color: line.Color})
	}
	club.Insert(rows)
	club.Coach.Post(formatClipPath(clipID)+"/annotations", line).RequireError(422, "too_many_annotations")
}
