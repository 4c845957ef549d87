package seed

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/model"
)

type demoReply struct{ authorName, body string }

type demoPost struct {
	authorName     string
	age            time.Duration
	isAnnouncement bool
	body           string
	fileNames      []string
	reactionCounts map[api.ReactionEmoji]int
	replies        []demoReply
}

var demoPosts = []demoPost{
	{authorName: "Dana Reyes", age: 2 * time.Hour, isAnnouncement: true, body: "Saturday’s bus leaves at 7:00 AM sharp."},
	{
		authorName: "Marcus Bell", age: 75 * time.Hour, body: "Girls 4 × 100 m take the Valley Open in 51.84. Three clean handoffs!",
		fileNames:      []string{"relay-team.jpg", "long-jump.jpg", "hurdles.jpg", "sprint-meet-60fps.mp4"},
		reactionCounts: map[api.ReactionEmoji]int{"flame": 18, "clap": 12, "heart": 9},
		replies: []demoReply{
			{"Grace Okafor", "So proud of all four of you."},
			{"Rocío Muñoz", "¡Felicidades, chicas!"},
			{"Caleb Brooks", "We could hear the cheering from the long jump pit."},
			{"Anika Nair", "That last exchange was perfect."},
			{"Zoe Tanaka", "County next. We’re going under 51!"},
		},
	},
	{
		authorName: "Marcus Bell", age: 150 * time.Hour, body: "Block starts today. Watch how low the first three steps stay.",
		fileNames:      []string{"sprint-practice-30fps.mp4"},
		reactionCounts: map[api.ReactionEmoji]int{"flame": 7, "clap": 4},
		replies:        []demoReply{{"Diego Ramos", "Can we film mine next time?"}},
	},
	{
		authorName: "Dana Reyes", age: 260 * time.Hour, isAnnouncement: true,
		body:           "The new singlets are here. Pick yours up at the equipment shed after practice, and bring the old one back.",
		reactionCounts: map[api.ReactionEmoji]int{"heart": 14},
	},
}

func insertPosts(tx *gorm.DB, seeded *Club) error {
	userIDsByName := map[string]uuid.UUID{}
	for _, user := range slices.Concat(seeded.Athletes, seeded.Guardians, []model.User{seeded.Admin, seeded.Coach}) {
		userIDsByName[user.Name] = user.ID
	}
	var posts []model.Post
	var attachments []model.PostAttachment
	var reactions []model.Reaction
	var replies []model.Reply
	for _, demo := range demoPosts {
		post := model.Post{
			ID: uuid.New(), AuthorID: userIDsByName[demo.authorName], Body: demo.body, IsAnnouncement: demo.isAnnouncement,
			CreatedAt: seeded.Dependencies.Now().Add(-demo.age),
		}
		posts = append(posts, post)
		reactions = append(reactions, seeded.buildReactions(post.ID, demo.reactionCounts)...)
		for index, fileName := range demo.fileNames {
			file, err := seeded.insertDemoMedia(tx, fileName)
			if err != nil {
				return err
			}
			attachments = append(attachments, model.PostAttachment{PostID: post.ID, Position: index, MediaID: file.ID})
		}
		for index, reply := range demo.replies {
			replies = append(replies, model.Reply{
				ID: uuid.New(), PostID: post.ID, AuthorID: userIDsByName[reply.authorName], Body: reply.body,
				CreatedAt: post.CreatedAt.Add(time.Duration(index+1) * 25 * time.Minute),
			})
		}
	}
	return insertRows(tx, posts, attachments, reactions, replies)
}

// buildReactions takes the flames from athletes and the other emoji from guardians other than
// c.Guardian, so that the test logins see both chosen and unchosen reactions.
func (c *Club) buildReactions(postID uuid.UUID, counts map[api.ReactionEmoji]int) []model.Reaction {
	var reactions []model.Reaction
	for emoji, count := range counts {
		users := c.Guardians[1:]
		if emoji == api.ReactionEmojiFlame {
			users = c.Athletes
		}
		for _, user := range users[:count] {
			reactions = append(reactions, model.Reaction{PostID: postID, UserID: user.ID, Emoji: emoji})
		}
	}
	return reactions
}
