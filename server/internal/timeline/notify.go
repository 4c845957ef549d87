package timeline

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
	"splitline/server/internal/realtime"
)

var pushTextsByLocale = map[api.Locale]struct {
	announcementTitleFormat, mediaOnlyBody string
	report                                 push.Text
}{
	api.LocaleEn: {
		announcementTitleFormat: "Announcement from %s",
		mediaOnlyBody:           "Open the timeline to see it.",
		report:                  push.Text{Title: "A reply was reported", Body: "Review it on the club timeline."},
	},
	api.LocaleEs: {
		announcementTitleFormat: "Anuncio de %s",
		mediaOnlyBody:           "Abre Novedades para verlo.",
		report:                  push.Text{Title: "Se reportó una respuesta", Body: "Revísala en Novedades."},
	},
}

// notifyNewPost emits post:new, and pushes an announcement to everyone but its author.
func notifyNewPost(tx *gorm.DB, post api.Post) error {
	if err := realtime.PublishToClub(tx, realtime.PostNew, realtime.Payload{"id": post.ID}); err != nil {
		return err
	}
	if !post.IsAnnouncement {
		return nil
	}
	recipientIDs, err := access.ListUserIDs(tx, func(member access.Viewer) bool { return member.UserID != post.Author.ID })
	if err != nil {
		return err
	}
	return push.Enqueue(tx, push.Notification{
		Category: api.PushCategoryAnnouncements, Screen: api.PushScreenPost, ItemID: post.ID, RecipientIDs: recipientIDs,
		Texts: push.FormatTexts(func(locale api.Locale) push.Text {
			texts := pushTextsByLocale[locale]
			return push.Text{Title: fmt.Sprintf(texts.announcementTitleFormat, post.Author.Name), Body: cmp.Or(post.Body, texts.mediaOnlyBody)}
		}),
	})
}

// pushReport quotes neither the reply nor a name, since a push appears on the lock screen.
func pushReport(tx *gorm.DB, reply model.Reply, reporterID uuid.UUID) error {
	staff, err := access.ListStaff(tx)
	if err != nil {
		return err
	}
	recipientIDs := access.SelectUserIDs(staff, func(member access.Viewer) bool {
		return member.CanDismissReports(reply.AuthorID) && member.UserID != reporterID
	})
	return push.Enqueue(tx, push.Notification{
		Category: api.PushCategoryMessages, Screen: api.PushScreenPost, ItemID: reply.PostID, RecipientIDs: recipientIDs,
		Texts: push.FormatTexts(func(locale api.Locale) push.Text { return pushTextsByLocale[locale].report }),
	})
}
