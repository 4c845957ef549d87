package privacy_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/seed"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

// family is a demo club in which Athlete has records of every kind.
type family struct {
	*apitest.Club
	seeded  *seed.Club
	sibling apitest.Member
}

func newFamily(t *testing.T) family {
	t.Parallel()
	server := apitest.NewServer(t)
	seeded, err := seed.CreateClub(t.Context(), server.Dependencies, seed.NewOptions(seed.Demo))
	require.NoError(t, err)
	club := &apitest.Club{Club: seeded.Club, Server: server}
	club.Admin, club.Coach = club.SignIn(seeded.Admin), club.SignIn(seeded.Coach)
	club.Athlete, club.Guardian = club.SignIn(seeded.Athlete), club.SignIn(seeded.Guardian)
	apitest.RegisterDevices(club.Athlete)

	for _, statement := range []string{
		"INSERT INTO votes (poll_id, athlete_id, actor_id, option_index, voted_at) SELECT id, @child, @child, 1, now() FROM polls ON CONFLICT DO NOTHING",
		"INSERT INTO read_receipts (message_id, athlete_id, actor_id, read_at) SELECT message_id, @child, @child, now() FROM polls ON CONFLICT DO NOTHING",
		"INSERT INTO reactions (post_id, user_id, emoji) SELECT id, @child, 'clap' FROM posts ON CONFLICT DO NOTHING",
		"INSERT INTO reply_reports (reply_id, reporter_id) SELECT id, @child FROM replies LIMIT 1",
		"INSERT INTO replies (id, post_id, author_id, body, created_at) SELECT gen_random_uuid(), id, @child, 'Go team', now() FROM posts LIMIT 1",
		"UPDATE clips SET athlete_id = @sibling WHERE id IN (SELECT clip_id FROM clip_shares)",
	} {
		club.Read(func(tx *gorm.DB) error {
			return tx.Exec(statement, map[string]any{"child": seeded.Athlete.ID, "sibling": seeded.Sibling.ID}).Error
		})
	}
	return family{Club: club, seeded: seeded, sibling: club.SignIn(seeded.Sibling)}
}

func getChildData(club *apitest.Club, childID uuid.UUID) api.ChildData {
	return apitest.Decode[api.ChildData](club.Guardian.Get("/children/" + childID.String() + "/data"))
}

func requestDeletion(club *apitest.Club, confirmationName string) apitest.Response {
	return club.Guardian.Post("/children/"+club.Athlete.ID.String()+"/deletion", api.DeletionInput{ConfirmationName: confirmationName})
}

func deleteChild(club *apitest.Club) api.DeletionReceipt {
	return apitest.Decode[api.DeletionReceipt](requestDeletion(club, club.Athlete.Name))
}

func showEverythingOnlyToAdmins(club *apitest.Club) {
	club.Write(func(tx *gorm.DB) error { return tx.Exec(`UPDATE visibility_rules SET roles = '["admin"]'`).Error })
}
