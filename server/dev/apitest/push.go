package apitest

import (
	"splitline/server/api"
	"splitline/server/internal/push"
)

// RegisterDevices gives each of members an iOS device, with every category turned on, whose token
// is the member's id.
func RegisterDevices(members ...Member) {
	for _, member := range members {
		member.Put("/me/push-registration", api.PushRegistration{
			Token:      member.ID.String(),
			Platform:   api.PushPlatformIos,
			Categories: []api.PushCategory{api.PushCategoryAnnouncements, api.PushCategoryResults, api.PushCategoryMessages},
		}).RequireSuccess()
	}
}

// ListPushes returns what the device from RegisterDevices has received. Call Club.RunJobs first.
func (m Member) ListPushes() []push.Message {
	return m.server.Fakes.Push.ListMessagesTo(m.ID.String())
}
