package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
)

const leaseDuration = 3 * time.Second

var (
	mailJob   = jobs.Kind[int]{Name: "test_mail", Queue: jobs.QueueMail}
	renderJob = jobs.Kind[int]{Name: "test_render", Queue: jobs.QueueRender}
)

type workerFixture struct {
	t        *testing.T
	club     *apitest.Club
	redis    *miniredis.Miniredis
	handlers jobs.Handlers
	runCount atomic.Int32
}

// newWorkerFixture registers handle for mailJob, and counts its runs.
func newWorkerFixture(t *testing.T, handle func(job jobs.Job) error) *workerFixture {
	t.Parallel()
	fixture := &workerFixture{t: t, club: apitest.NewServerOn(t, dbtest.NewIsolated(t)).NewClub(), redis: miniredis.RunT(t), handlers: jobs.Handlers{}}
	mailJob.Register(fixture.handlers, func(_ context.Context, job jobs.Job, _ int) error {
		fixture.runCount.Add(1)
		return handle(job)
	})
	return fixture
}

func returnSuccess(jobs.Job) error { return nil }

func (f *workerFixture) startWorker() {
	worker := jobs.Worker{DB: f.club.Server.Dependencies.DB, RedisURL: "redis://" + f.redis.Addr(), Handlers: f.handlers, LeaseDuration: leaseDuration}
	runErrors := make(chan error)
	go func() { runErrors <- worker.Run(f.t.Context()) }()
	f.t.Cleanup(func() { require.NoError(f.t, <-runErrors) })
}

func (f *workerFixture) enqueueJobs(kind jobs.Kind[int], count int) {
	f.club.Read(func(tx *gorm.DB) error { return kind.Enqueue(tx, make([]int, count)...) })
}

func (f *workerFixture) waitForOutboxSize(expectedSize int) {
	require.Eventually(f.t, func() bool { return len(f.club.ListJobs()) == expectedSize }, time.Minute, 50*time.Millisecond)
}

func TestTwoWorkersRunEachJobOnce(t *testing.T) {
	fixture := newWorkerFixture(t, returnSuccess)
	fixture.startWorker()
	fixture.startWorker()
	fixture.enqueueJobs(mailJob, 20)
	fixture.waitForOutboxSize(0)
	require.EqualValues(t, 20, fixture.runCount.Load())
}

func TestRolledBackTransactionLeavesNoJob(t *testing.T) {
	club := newWorkerFixture(t, returnSuccess).club
	errRollback := errors.New("rollback")
	err := database.ExecInClubTx(t.Context(), club.Server.Dependencies.DB, club.ID, func(tx *gorm.DB) error {
		require.NoError(t, mailJob.Enqueue(tx, 1))
		return errRollback
	})
	require.ErrorIs(t, err, errRollback)
	require.Empty(t, club.ListJobs())
}

func TestFailedJobIsRetried(t *testing.T) {
	fixture := newWorkerFixture(t, func(job jobs.Job) error {
		if job.FailureCount == 0 {
			return errors.New("transient failure")
		}
		return nil
	})
	fixture.startWorker()
	fixture.enqueueJobs(mailJob, 1)
	fixture.waitForOutboxSize(0)
	require.EqualValues(t, 2, fixture.runCount.Load())
}

func TestPermanentFailureIsNotRetried(t *testing.T) {
	fixture := newWorkerFixture(t, func(jobs.Job) error { return jobs.ErrPermanent })
	fixture.startWorker()
	fixture.enqueueJobs(mailJob, 1)
	fixture.waitForOutboxSize(0)
	require.EqualValues(t, 1, fixture.runCount.Load())
}

func TestJobLongerThanItsLeaseRunsOnce(t *testing.T) {
	fixture := newWorkerFixture(t, func(jobs.Job) error {
		time.Sleep(leaseDuration + time.Second)
		return nil
	})
	fixture.startWorker()
	fixture.enqueueJobs(mailJob, 1)
	fixture.waitForOutboxSize(0)
	require.EqualValues(t, 1, fixture.runCount.Load())
}

func TestLeasedJobWithoutATaskRunsAfterItsLease(t *testing.T) {
	fixture := newWorkerFixture(t, returnSuccess)
	fixture.enqueueJobs(mailJob, 1)
	fixture.club.Read(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE outbox_jobs SET lease_number = 1, due_at = now() + interval '1 second'").Error
	})
	fixture.startWorker()
	fixture.waitForOutboxSize(0)
	require.EqualValues(t, 1, fixture.runCount.Load())
}

func TestFullRenderPoolDoesNotDelayMail(t *testing.T) {
	const renderCount = 64
	fixture := newWorkerFixture(t, returnSuccess)
	renderJob.Register(fixture.handlers, func(context.Context, jobs.Job, int) error {
		<-t.Context().Done()
		return nil
	})
	fixture.enqueueJobs(renderJob, renderCount)
	fixture.enqueueJobs(mailJob, 1)
	fixture.startWorker()
	fixture.waitForOutboxSize(renderCount)
	require.EqualValues(t, 1, fixture.runCount.Load())
}

func TestRunReturnsHandlerPanicAsError(t *testing.T) {
	handlers := jobs.Handlers{mailJob.Name: func(context.Context, jobs.Job) error { panic("index out of range") }}
	require.ErrorContains(t, handlers.Run(t.Context(), jobs.Job{Kind: mailJob.Name}), "index out of range")
}
