// Package filmtest makes clips, render jobs and composite sources for tests.
package filmtest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/mediatest"
	"splitline/server/internal/composite"
	"splitline/server/internal/ffmpeg"
)

// AddClip adds a clip of the coach whose file is a placeholder, tagged with athleteID unless it is nil.
func AddClip(club *apitest.Club, athleteID *uuid.UUID) api.Clip {
	return AddUploadedClip(club, mediatest.InsertVideo(club, club.Coach), athleteID)
}

// AddUploadedClip is AddClip for an upload of the coach.
func AddUploadedClip(club *apitest.Club, upload api.Media, athleteID *uuid.UUID) api.Clip {
	input := api.ClipInput{ID: uuid.New(), StorageKey: upload.StorageKey, Title: "Block start", AthleteID: athleteID}
	return apitest.Decode[api.Clip](club.Coach.Post("/clips", input))
}

// FormatSharePath returns the path of the share of clipID with athlete.
func FormatSharePath(clipID uuid.UUID, athlete apitest.Member) string {
	return "/clips/" + clipID.String() + "/shares/" + athlete.ID.String()
}

// ShareClip puts clipID in the Locker of athlete.
func ShareClip(club *apitest.Club, clipID uuid.UUID, athlete apitest.Member) api.Clip {
	return apitest.Decode[api.Clip](club.Coach.Put(FormatSharePath(clipID, athlete), nil))
}

// NewLine returns a line annotation with a new id.
func NewLine() api.Annotation {
	return api.Annotation{ID: uuid.New(), Shape: api.AnnotationShapeLine, Color: "#FFD84D", Points: []api.FramePoint{{X: 0.2, Y: 0.8}, {X: 0.7, Y: 0.3}}}
}

// QueueRender requests a composite of clipA and clipB. It renders during apitest.Club.RunJobs.
func QueueRender(club *apitest.Club, clipA, clipB api.Clip) api.RenderJob {
	return apitest.Decode[api.RenderJob](club.Coach.Post("/render-jobs", api.RenderJobInput{ClipA: clipA.ID, ClipB: clipB.ID}))
}

// ProbeSource describes the playback rendition at renditionPath, without alignment or annotations.
func ProbeSource(t testing.TB, renditionPath string) composite.Source {
	info, err := ffmpeg.ProbeVideo(t.Context(), renditionPath)
	require.NoError(t, err)
	return composite.Source{
		Path: renditionPath, Width: info.Width, Height: info.Height, Alignment: composite.DefaultAlignment,
		Timing: composite.Timing{FrameRate: info.FrameRate, DurationMs: int(info.Duration.Milliseconds())},
	}
}
