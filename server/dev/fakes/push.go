package fakes

import (
	"context"
	"slices"
	"sync"

	"splitline/server/internal/push"
)

// PushRecorder is a push.Gateway that records each message.
type PushRecorder struct {
	mutex    sync.Mutex
	messages []push.Message
}

// Send records messages.
func (r *PushRecorder) Send(_ context.Context, messages []push.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, messages...)
	return nil
}

// ListMessages returns the recorded messages, oldest first.
func (r *PushRecorder) ListMessages() []push.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]push.Message{}, r.messages...)
}

// ListMessagesTo returns the recorded messages that were sent to token, oldest first.
func (r *PushRecorder) ListMessagesTo(token string) []push.Message {
	return slices.DeleteFunc(r.ListMessages(), func(message push.Message) bool { return !slices.Contains(message.Tokens, token) })
}
