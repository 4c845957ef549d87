package film_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
	"splitline/server/internal/film"
	"splitline/server/internal/jobs"
	"splitline/server/internal/objectstore"
	"splitline/server/internal/realtime"
)

// addProcessingClip uploads a real video of half a second, which Club.RunJobs transcodes.
func addProcessingClip(t *testing.T, club *apitest.Club, athleteID *uuid.UUID) api.Clip {
	path := mediatest.GenerateVideo(t, "-f", "lavfi", "-i", "testsrc2=s=64x36:r=30:d=0.5", "-preset", "ultrafast")
	return filmtest.AddUploadedClip(club, mediatest.UploadFile(t, club.Coach, path), athleteID)
}

func addPlayableClip(t *testing.T, club *apitest.Club, athleteID *uuid.UUID) api.Clip {
	clip := addProcessingClip(t, club, athleteID)
	club.RunJobs()
	return clip
}

func listRenderDeliveries(club *apitest.Club) []jobs.Job {
	return slices.DeleteFunc(club.ListJobs(), func(job jobs.Job) bool { return job.Queue != jobs.QueueRender })
}

// renderWithInterruption runs the club's render, and calls interrupt between ffmpeg and the commit.
// The media service reads its clock at that point, to date the file.
func renderWithInterruption(ctx context.Context, club *apitest.Club, interrupt func()) error {
	service := club.Server.Dependencies.NewFilmService()
	service.Media.Now = func() time.Time {
		interrupt()
		return time.Now()
	}
	handlers := jobs.Handlers{}
	service.RegisterJobs(handlers)
	return handlers.Run(ctx, listRenderDeliveries(club)[0])
}

func TestSecondJobWaitsAndStartsWhenTheSlotFrees(t *testing.T) {
	club := newClub(t)
	clip := addPlayableClip(t, club, &club.Athlete.ID)
	first, second := filmtest.QueueRender(club, clip, clip), filmtest.QueueRender(club, clip, clip)
	require.Equal(t, []api.RenderState{api.RenderStateRunning, api.RenderStateQueued}, []api.RenderState{first.State, second.State})
	socket := club.ConnectSocket(club.Admin)

	club.RunJobs()
	finished := reloadJob(club, second)
	require.Equal(t, api.RenderStateDone, finished.State)
	require.Contains(t, socket.ReadEvents(), apitest.SocketEvent{Name: realtime.RenderUpdate, Payload: realtime.Payload{"id": second.ID}})
	output := getClip(club.Coach, *finished.OutputClipID).Media
	require.Equal(t, []int{64, 72, 15}, []int{output.Width, output.Height, output.FrameCount})
}

func TestJobWaitsWithoutASlotUntilItsClipsAreTranscoded(t *testing.T) {
	club := newClub(t)
	clip := addProcessingClip(t, club, nil)
	job := filmtest.QueueRender(club, clip, clip)
	require.Equal(t, api.Capacity{RenderSlots: 1, QueuedCount: 1}, getCapacity(club))
	club.RunJobs()
	require.Equal(t, api.RenderStateDone, reloadJob(club, job).State)
}

func TestCorruptClipFailsTheJobWhichCanBeRetried(t *testing.T) {
	club := newClub(t)
	corrupt := filmtest.AddClip(club, nil)
	job := filmtest.QueueRender(club, corrupt, corrupt)
	club.RunJobs()
	require.Equal(t, new(api.RenderFailureClipUnreadable), reloadJob(club, job).FailureCode)

	retried := apitest.Decode[api.RenderJob](club.Coach.Post(formatJobPath(job)+"/retry", nil))
	require.Equal(t, api.RenderStateRunning, retried.State)
	require.Nil(t, retried.FailureCode)
}

func TestOneFailedFFmpegRunDoesNotFailTheJob(t *testing.T) {
	club := apitest.NewClub(t)
	clip := addPlayableClip(t, club, nil)
	job := filmtest.QueueRender(club, clip, clip)
	mediatest.FailNextFFmpegRun(t)
	club.RunJobs()
	require.Equal(t, api.RenderStateDone, reloadJob(club, job).State)
}

func TestJobOfKilledWorkerRunsAgainAndFreesItsSlot(t *testing.T) {
	t.Parallel()
	club := apitest.NewServerOn(t, dbtest.NewIsolated(t)).NewClub()
	clip := addPlayableClip(t, club, nil)
	interrupted, next := filmtest.QueueRender(club, clip, clip), filmtest.QueueRender(club, clip, clip)
	// The killed worker holds a lease on the outbox row, and reaches the database no more.
	execSQL(club, "UPDATE outbox_jobs SET lease_number = 1, due_at = now() + interval '1 second'")
	ctx, killWorker := context.WithCancel(t.Context())
	require.ErrorIs(t, renderWithInterruption(ctx, club, killWorker), context.Canceled)
	require.Equal(t, api.Capacity{RenderSlots: 1, RunningCount: 1, QueuedCount: 1}, getCapacity(club))

	club.Server.StartWorker(miniredis.RunT(t).Addr())

	require.Eventually(t, func() bool { return reloadJob(club, next).State == api.RenderStateDone }, 2*time.Minute, 100*time.Millisecond)
	require.Equal(t, api.RenderStateDone, reloadJob(club, interrupted).State)
}

func TestJobFailsAfterFiveInterruptedAttempts(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	job := filmtest.QueueRender(club, clip, clip)
	execSQL(club, "UPDATE render_jobs SET attempt_number = 5")
	club.RunJobs()
	require.Equal(t, new(api.RenderFailureInterrupted), reloadJob(club, job).FailureCode)
	require.Zero(t, getCapacity(club).RunningCount)
}

// runLastAttemptAgainst runs the club's render as its fifth attempt, with store as the S3 server.
func runLastAttemptAgainst(t *testing.T, club *apitest.Club, store http.HandlerFunc) error {
	server := httptest.NewServer(store)
	defer server.Close()
	dependencies := club.Server.Dependencies
	dependencies.Objects = objectstore.New(objectstore.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "splitline", AccessKeyID: "test", SecretAccessKey: "test",
	})
	execSQL(club, "UPDATE render_jobs SET attempt_number = 4")
	return dependencies.NewJobHandlers().Run(t.Context(), listRenderDeliveries(club)[0])
}

func respondWithStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }
}

func TestAttemptDuringAnObjectStoreOutageDoesNotCount(t *testing.T) {
	t.Parallel()
	for name, store := range map[string]http.HandlerFunc{
		"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"status 503":        respondWithStatus(http.StatusServiceUnavailable),
	} {
		t.Run(name, func(t *testing.T) {
			club := newClub(t)
			clip := addPlayableClip(t, club, nil)
			job := filmtest.QueueRender(club, clip, clip)
			require.Error(t, runLastAttemptAgainst(t, club, store))
			club.RunJobs()
			require.Equal(t, api.RenderStateDone, reloadJob(club, job).State)
		})
	}
}

func TestAttemptThatTheObjectStoreRefusesCounts(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	job := filmtest.QueueRender(club, clip, clip)
	require.Error(t, runLastAttemptAgainst(t, club, respondWithStatus(http.StatusForbidden)))
	club.RunJobs()
	require.Equal(t, new(api.RenderFailureInterrupted), reloadJob(club, job).FailureCode)
}

func TestOverlappingDeliveriesMakeOneComposite(t *testing.T) {
	club := newClub(t)
	clip := addPlayableClip(t, club, nil)
	objectCountPerClip := len(mediatest.ListObjectKeys(t, club))
	filmtest.QueueRender(club, clip, clip)
	require.NoError(t, renderWithInterruption(t.Context(), club, club.RunJobs))
	club.RunJobs()
	require.Len(t, listClipIDs(club.Coach, ""), 2)
	require.Len(t, mediatest.ListObjectKeys(t, club), 2*objectCountPerClip)
}

func TestCompositeIsDeletedIfASourceWasDeletedDuringTheRender(t *testing.T) {
	club := newClub(t)
	clip := addPlayableClip(t, club, nil)
	filmtest.QueueRender(club, clip, clip)
	require.NoError(t, renderWithInterruption(t.Context(), club, func() { club.Coach.Delete(formatClipPath(clip.ID)).RequireSuccess() }))
	club.RunJobs()
	require.Empty(t, listClipIDs(club.Coach, ""))
	require.Empty(t, mediatest.ListObjectKeys(t, club))
}

func TestCompositeIsDeletedIfTheAthleteWasErasedDuringTheRender(t *testing.T) {
	club := newClub(t)
	clip := addPlayableClip(t, club, &club.Athlete.ID)
	sourceKeys := mediatest.ListObjectKeys(t, club)
	job := filmtest.QueueRender(club, clip, clip)
	require.NoError(t, renderWithInterruption(t.Context(), club, func() { eraseAthlete(club) }))
	club.RunJobs()
	require.Equal(t, new(api.RenderFailureAthleteDeleted), reloadJob(club, job).FailureCode)
	require.Equal(t, sourceKeys, mediatest.ListObjectKeys(t, club))
}

func TestAthletesClipsIncludeCompositesOfDeletedSources(t *testing.T) {
	club := newClub(t)
	listAthleteClipIDs := func() (clipIDs []uuid.UUID) {
		club.Read(func(tx *gorm.DB) (err error) {
			clipIDs, err = film.ListAthleteClipIDs(tx, club.Athlete.ID)
			return err
		})
		return clipIDs
	}
	teammate := club.AddMember(api.RoleAthlete, "Lena Park")
	tagged := filmtest.AddClip(club, &club.Athlete.ID)
	sharedWithOne := filmtest.ShareClip(club, addProcessingClip(t, club, nil).ID, club.Athlete)
	filmtest.ShareClip(club, addSharedClip(club).ID, teammate)
	teammateClip := filmtest.ShareClip(club, addProcessingClip(t, club, &teammate.ID).ID, club.Athlete)
	job := filmtest.QueueRender(club, teammateClip, sharedWithOne)
	club.RunJobs()
	compositeID := *reloadJob(club, job).OutputClipID
	require.ElementsMatch(t, []uuid.UUID{tagged.ID, sharedWithOne.ID, compositeID}, listAthleteClipIDs())

	club.Coach.Delete(formatClipPath(sharedWithOne.ID)).RequireSuccess()
	require.ElementsMatch(t, []uuid.UUID{tagged.ID, compositeID}, listAthleteClipIDs())
}
