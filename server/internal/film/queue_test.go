package film_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
)

func formatJobPath(job api.RenderJob) string { return "/render-jobs/" + job.ID.String() }

func reloadJob(club *apitest.Club, job api.RenderJob) api.RenderJob {
	return apitest.Decode[api.RenderJob](club.Coach.Get(formatJobPath(job)))
}

func getCapacity(club *apitest.Club) api.Capacity {
	return apitest.Decode[api.Capacity](club.Coach.Get("/club/capacity"))
}

func TestFiftySimultaneousRequestsFillExactlyTheRenderSlots(t *testing.T) {
	club := newClub(t)
	execSQL(club, "UPDATE clubs SET render_slots = 3")
	clip := filmtest.AddClip(club, nil)
	var requests sync.WaitGroup
	for range 50 {
		requests.Go(func() { filmtest.QueueRender(club, clip, clip) })
	}
	requests.Wait()
	require.Equal(t, api.Capacity{RenderSlots: 3, RunningCount: 3, QueuedCount: 47}, getCapacity(club))
	require.Len(t, listRenderDeliveries(club), 3)
}

func TestAnotherClubsJobTakesNoSlot(t *testing.T) {
	club := newClub(t)
	for _, requestingClub := range []*apitest.Club{club.Server.NewClub(), club} {
		clip := filmtest.AddClip(requestingClub, nil)
		require.Equal(t, api.RenderStateRunning, filmtest.QueueRender(requestingClub, clip, clip).State)
	}
}

func TestCancellingAQueuedJobMovesTheNextOneUp(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	filmtest.QueueRender(club, clip, clip)
	cancelled, next := filmtest.QueueRender(club, clip, clip), filmtest.QueueRender(club, clip, clip)
	require.Equal(t, new(2), next.QueuePosition)
	club.Coach.Delete(formatJobPath(cancelled)).RequireSuccess()
	require.Equal(t, new(1), reloadJob(club, next).QueuePosition)
}

func TestRunningJobCannotBeCancelled(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	club.Coach.Delete(formatJobPath(filmtest.QueueRender(club, clip, clip))).RequireError(409, "render_running")
}

func TestRepeatedRenderRequestQueuesOneJob(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	input := api.RenderJobInput{ID: new(uuid.New()), ClipA: clip.ID, ClipB: clip.ID}
	club.Coach.Post("/render-jobs", input).RequireSuccess()
	club.Coach.Post("/render-jobs", input).RequireSuccess()
	require.Len(t, apitest.Decode[api.RenderJobList](club.Coach.Get("/render-jobs")).Items, 1)
}

func TestDeletingTheSourceOfARunningJobStartsTheNextJob(t *testing.T) {
	club := newClub(t)
	deleted, kept := filmtest.AddClip(club, nil), filmtest.AddClip(club, nil)
	filmtest.QueueRender(club, kept, deleted)
	next := filmtest.QueueRender(club, kept, kept)
	club.Coach.Delete(formatClipPath(deleted.ID)).RequireSuccess()
	require.Equal(t, api.RenderStateRunning, reloadJob(club, next).State)
}

func TestOffsetWithoutOverlapIsRejected(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	input := api.RenderJobInput{ClipA: clip.ID, ClipB: clip.ID, OffsetMs: -clip.Media.DurationMs}
	club.Coach.Post("/render-jobs", input).RequireError(422, "clips_do_not_overlap")
}

func TestOverlapAboveTwoMinutesIsRejected(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	execSQL(club, "UPDATE media_files SET duration_ms = 121000")
	club.Coach.Post("/render-jobs", api.RenderJobInput{ClipA: clip.ID, ClipB: clip.ID, OffsetMs: 900}).RequireError(422, "composite_too_long")
	club.Coach.Post("/render-jobs", api.RenderJobInput{ClipA: clip.ID, ClipB: clip.ID, OffsetMs: 1000}).RequireSuccess()
}
