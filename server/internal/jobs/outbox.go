// Package jobs runs background work. PostgreSQL holds each job until its handler has succeeded;
// asynq only distributes it, so losing Redis delays work and loses none.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Queue names a worker pool. Work in one pool cannot delay work in another.
type Queue string

// The worker pools.
const (
	QueuePush   Queue = "push"
	QueueMail   Queue = "mail"
	QueueMedia  Queue = "media"
	QueueRender Queue = "render"
)

// ErrPermanent marks a handler error that a retry cannot resolve. The job is logged and removed.
var ErrPermanent = errors.New("permanent job failure")

// Job is one delivery of an outbox row.
type Job struct {
	ClubID       uuid.UUID
	ID           uuid.UUID
	Kind         string
	Queue        Queue
	Payload      json.RawMessage
	LeaseNumber  int
	FailureCount int
	CreatedAt    time.Time
}

// Handlers maps a job kind to its function. A job can be delivered more than once, so each
// function must be idempotent.
type Handlers map[string]func(ctx context.Context, job Job) error

// Kind declares a job kind and the type of its payload.
type Kind[Payload any] struct {
	Name  string
	Queue Queue
}

// Enqueue writes one outbox row per payload. The jobs run only if tx commits.
func (k Kind[Payload]) Enqueue(tx *gorm.DB, payloads ...Payload) error {
	return k.EnqueueAfter(tx, 0, payloads...)
}

// EnqueueAfter is Enqueue for jobs that start no sooner than delay from now.
func (k Kind[Payload]) EnqueueAfter(tx *gorm.DB, delay time.Duration, payloads ...Payload) error {
	if len(payloads) == 0 {
		return nil
	}
	payloadsJSON, err := json.Marshal(payloads)
	if err != nil {
		return fmt.Errorf("encode %s payloads: %w", k.Name, err)
	}
	err = tx.Exec(`
		INSERT INTO outbox_jobs (id, kind, queue, payload, due_at)
		SELECT gen_random_uuid(), ?, ?, payload, now() + make_interval(secs => ?)
		FROM jsonb_array_elements(?::jsonb) AS payload`,
		k.Name, k.Queue, delay.Seconds(), string(payloadsJSON)).Error
	if err != nil {
		return fmt.Errorf("enqueue %s: %w", k.Name, err)
	}
	return nil
}

// Register makes handle the function for jobs of this kind.
func (k Kind[Payload]) Register(handlers Handlers, handle func(ctx context.Context, job Job, payload Payload) error) {
	handlers[k.Name] = func(ctx context.Context, job Job) error {
		var payload Payload
		if err := json.Unmarshal(job.Payload, &payload); err != nil {
			return fmt.Errorf("decode %s payload: %w", k.Name, errors.Join(err, ErrPermanent))
		}
		return handle(ctx, job, payload)
	}
}

// Run calls the function that is registered for job.Kind. It returns a panic as an error, because
// asynq would recover it without a log record or a failure count.
func (h Handlers) Run(ctx context.Context, job Job) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("handler panicked: %v\n%s", value, debug.Stack())
		}
	}()
	handle, ok := h[job.Kind]
	if !ok {
		return fmt.Errorf("no handler is registered for job kind %q", job.Kind)
	}
	return handle(ctx, job)
}
