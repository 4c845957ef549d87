package fakes

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"splitline/server/internal/jobs"
)

// RenderGate keeps the renders of a club in the running state for as long as a test needs.
type RenderGate struct {
	// releases maps the id of a held club to a channel that Release closes.
	releases sync.Map
}

// Hold blocks the render handlers of clubID until Release.
func (g *RenderGate) Hold(clubID uuid.UUID) {
	g.releases.LoadOrStore(clubID, make(chan struct{}))
}

// Release lets the render handlers of clubID continue.
func (g *RenderGate) Release(clubID uuid.UUID) {
	if release, ok := g.releases.LoadAndDelete(clubID); ok {
		close(release.(chan struct{}))
	}
}

// WrapHandlers returns handlers whose render jobs first wait for g.
func (g *RenderGate) WrapHandlers(handlers jobs.Handlers) jobs.Handlers {
	wrapped := jobs.Handlers{}
	for kind, handle := range handlers {
		wrapped[kind] = func(ctx context.Context, job jobs.Job) error {
			if release, ok := g.releases.Load(job.ClubID); ok && job.Queue == jobs.QueueRender {
				select {
				case <-release.(chan struct{}):
				case <-ctx.Done():
					return ctx.Err()
				}
			}
			return handle(ctx, job)
		}
	}
	return wrapped
}
