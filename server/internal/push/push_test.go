package push_test

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

// enqueueForGuardian registers the guardian's device and queues a result about the club's athlete.
func enqueueForGuardian(club *apitest.Club, edits ...func(*push.Notification)) push.Notification {
	apitest.RegisterDevices(club.Guardian)
	notification := push.Notification{
		Category: api.PushCategoryResults, Screen: api.PushScreenProgress, ItemID: uuid.New(),
		AthleteID: &club.Athlete.ID, Resource: api.VisibilityResourceMarks, RecipientIDs: []uuid.UUID{club.Guardian.ID},
		Texts: push.Texts{api.LocaleEn: {Title: "New result", Body: "12.31"}, api.LocaleEs: {Title: "Nuevo resultado", Body: "12.31"}},
	}
	for _, edit := range edits {
		edit(&notification)
	}
	club.Read(func(tx *gorm.DB) error { return push.Enqueue(tx, notification) })
	return notification
}

func TestPushReachesOnlyItsRecipients(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	apitest.RegisterDevices(club.Coach)
	notification := enqueueForGuardian(club)

	club.RunJobs()

	require.Equal(t, []push.Message{{
		Tokens: []string{club.Guardian.ID.String()}, Platform: api.PushPlatformIos, Text: notification.Texts[api.LocaleEn],
		Data: api.PushData{ClubID: club.ID, Screen: api.PushScreenProgress, ItemID: notification.ItemID, AthleteID: &club.Athlete.ID},
	}}, club.Server.Fakes.Push.ListMessages())
}

func TestPushUsesTheLanguageOfEachRecipient(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	apitest.RegisterDevices(club.Athlete)
	club.Athlete.Put("/me/locale", api.LocaleInput{Locale: api.LocaleEs}).RequireSuccess()
	enqueueForGuardian(club, func(n *push.Notification) { n.RecipientIDs = append(n.RecipientIDs, club.Athlete.ID) })

	club.RunJobs()

	require.Equal(t, "Nuevo resultado", club.Athlete.ListPushes()[0].Title)
	require.Equal(t, "New result", club.Guardian.ListPushes()[0].Title)
}

func TestPushFollowsTheTogglesOfEachDevice(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for _, category := range []api.PushCategory{api.PushCategoryResults, api.PushCategoryMessages} {
		registration := api.PushRegistration{Token: string(category), Platform: api.PushPlatformAndroid, Categories: []api.PushCategory{category}}
		club.SignIn(club.Guardian.User).Put("/me/push-registration", registration).RequireSuccess()
	}
	enqueueForGuardian(club)

	club.RunJobs()

	require.Len(t, club.Server.Fakes.Push.ListMessagesTo("results"), 1)
	require.Empty(t, club.Server.Fakes.Push.ListMessagesTo("messages"))
}

func TestLongTextIsTruncated(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	enqueueForGuardian(club, func(n *push.Notification) { n.Texts[api.LocaleEn] = push.Text{Body: strings.Repeat("ñ", 10_000)} })

	club.RunJobs()

	require.Equal(t, 240, utf8.RuneCountInString(club.Guardian.ListPushes()[0].Body))
}

func TestQueuedPushIsCheckedAgainWhenSent(t *testing.T) {
	t.Parallel()
	changes := map[string]func(club *apitest.Club, itemID uuid.UUID){
		"the session ended": func(club *apitest.Club, _ uuid.UUID) {
			club.Guardian.Post("/auth/logout", nil).RequireSuccess()
		},
		"the guardian link was removed": func(club *apitest.Club, _ uuid.UUID) {
			club.Write(func(tx *gorm.DB) error { return tx.Delete(&model.GuardianLink{}, "true").Error })
		},
		"the resource was hidden": func(club *apitest.Club, _ uuid.UUID) {
			club.Write(func(tx *gorm.DB) error { return tx.Exec(`UPDATE visibility_rules SET roles = '["coach"]'`).Error })
		},
		"another user signed in on the device": func(club *apitest.Club, _ uuid.UUID) {
			registration := api.PushRegistration{Token: club.Guardian.ID.String(), Platform: api.PushPlatformIos, Categories: []api.PushCategory{api.PushCategoryResults}}
			club.Coach.Put("/me/push-registration", registration).RequireSuccess()
		},
		"the item was removed": func(club *apitest.Club, itemID uuid.UUID) {
			club.Read(func(tx *gorm.DB) error { return push.CancelForItem(tx, itemID) })
		},
		"the push is stale": func(club *apitest.Club, _ uuid.UUID) {
			club.Server.Fakes.Clock.Advance(73 * time.Hour)
		},
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			club := apitest.NewClub(t)
			applyChange(club, enqueueForGuardian(club).ItemID)

			club.RunJobs()

			require.Empty(t, club.Server.Fakes.Push.ListMessages())
		})
	}
}
