//go:build system

package systemtest

import (
	"context"
	"io"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

const (
	markSenderCount    = 3
	maxRequestCount    = 5000
	warmUpMessageCount = 30
	// A club renders one job at a time, so each further job lengthens the test.
	maxRenderCount = 3
)

// load sends marks, messages and render jobs to both servers in turn. It never repeats a request.
type load struct {
	marks, messages, renders idList
	failureCount             atomic.Int64
	stop                     func()
}

// idList holds the ids whose requests got a 2xx response.
type idList struct {
	mutex sync.Mutex
	ids   []uuid.UUID
}

func (l *idList) addID(id uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.ids = append(l.ids, id)
}

func (l *idList) listIDs() []uuid.UUID {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.ids)
}

func startLoad(club *testClub) *load {
	clipA, clipB := club.uploadClips()
	for _, clip := range []api.Clip{clipA, clipB} {
		waitUntil(club.t, "the clip is transcoded", func() bool {
			return apitest.Decode[api.Clip](club.Coach.Get("/clips/"+clip.ID.String())).Media.State == api.MediaStateReady
		})
	}
	coaches := []apitest.Member{club.Coach, club.routeToSecondServer(club.Coach)}
	ctx, cancel := context.WithCancel(club.t.Context())
	var senders sync.WaitGroup
	l := &load{stop: func() {
		cancel()
		senders.Wait()
	}}
	club.t.Cleanup(l.stop)

	startSender := func(acknowledged *idList, path string, maxCount int, interval time.Duration, newBody func(id uuid.UUID) any) {
		senders.Go(func() {
			for index := 0; index < maxCount && ctx.Err() == nil; index++ {
				id := uuid.New()
				if isAcknowledged(coaches[index%len(coaches)].NewRequest(http.MethodPost, path, newBody(id))) {
					acknowledged.addID(id)
				} else {
					l.failureCount.Add(1)
				}
				select {
				case <-ctx.Done():
				case <-time.After(interval):
				}
			}
		})
	}
	for range markSenderCount {
		startSender(&l.marks, "/sync", maxRequestCount, 40*time.Millisecond, func(id uuid.UUID) any { return club.newMarkBatch(id) })
	}
	startSender(&l.messages, "/messages", maxRequestCount, 100*time.Millisecond, func(id uuid.UUID) any {
		return api.MessageInput{ID: id, Body: messageBody}
	})
	waitUntil(club.t, "the load has warmed up", func() bool { return len(l.messages.listIDs()) >= warmUpMessageCount })
	startSender(&l.renders, "/render-jobs", maxRenderCount, 2*time.Second, func(id uuid.UUID) any {
		return api.RenderJobInput{ID: &id, ClipA: clipA.ID, ClipB: clipB.ID}
	})
	return l
}

// isAcknowledged sends request and reports whether a complete 2xx response arrived.
func isAcknowledged(request *http.Request) bool {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	_, err = io.Copy(io.Discard, response.Body)
	return response.Body.Close() == nil && err == nil && response.StatusCode < http.StatusMultipleChoices
}
