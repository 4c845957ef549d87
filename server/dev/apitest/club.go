package apitest

import (
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/club"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/model"
)

// Password is the password of every Member.
const Password = "correct horse battery"

// Club is a new club in America/Chicago with one signed-in member per role. Guardian is linked to
// Athlete, and the season runs from 180 days ago to 180 days from now.
type Club struct {
	model.Club
	Admin, Coach, Athlete, Guardian Member
	Server                          *Server
}

// Member is a user and a Client with that user's session.
type Member struct {
	model.User
	*Client
}

// NewClub creates a Club on a new Server.
func NewClub(t testing.TB) *Club {
	t.Helper()
	return NewServer(t).NewClub()
}

// NewClub creates a Club on s.
func (s *Server) NewClub() *Club {
	s.t.Helper()
	today := time.Now().UTC().Truncate(24 * time.Hour)
	testClub := &Club{Club: model.Club{ID: uuid.New()}, Server: s}
	var admin model.User
	err := database.ExecInClubTx(s.t.Context(), s.Dependencies.DB, testClub.ID, func(tx *gorm.DB) (err error) {
		testClub.Club, admin, err = club.Create(tx, club.CreateInput{
			ID: testClub.ID, Name: "Riverside Striders", Code: rand.Text()[:12], TimeZone: "America/Chicago",
			SeasonStart: today.AddDate(0, 0, -180), SeasonEnd: today.AddDate(0, 0, 180),
			AdminName: "Dana Reyes", AdminEmail: generateEmail(), AdminLocale: api.LocaleEn,
		})
		return err
	})
	require.NoError(s.t, err)

	admin.PasswordHash = s.HashPassword(Password)
	testClub.Write(func(tx *gorm.DB) error { return tx.Updates(&admin).Error })
	testClub.Admin = testClub.SignIn(admin)
	testClub.Coach = testClub.AddMember(api.RoleCoach, "Marcus Bell")
	testClub.Athlete = testClub.AddMember(api.RoleAthlete, "Maya Okafor")
	testClub.Guardian = testClub.AddMember(api.RoleGuardian, "Grace Okafor")
	testClub.LinkGuardian(testClub.Guardian, testClub.Athlete)
	return testClub
}

// HashPassword returns a value for model.User.PasswordHash.
func (s *Server) HashPassword(password string) *string {
	hash, err := s.Dependencies.NewAuthService().HashPassword(password)
	require.NoError(s.t, err)
	return &hash
}

// AddMember inserts an activated user with a unique email, after each of edits, and signs it in.
func (c *Club) AddMember(role api.Role, name string, edits ...func(*model.User)) Member {
	user := model.User{
		ID: uuid.New(), Role: role, Name: name, Email: new(generateEmail()), Locale: api.LocaleEn,
		PasswordHash: c.Admin.PasswordHash,
	}
	for _, edit := range edits {
		edit(&user)
	}
	c.Insert(&user)
	return c.SignIn(user)
}

// SignIn opens a further session for user.
func (c *Club) SignIn(user model.User) Member {
	var session api.Session
	c.Read(func(tx *gorm.DB) (err error) {
		session, err = c.Server.Dependencies.NewAuthService().OpenSession(tx, user)
		return err
	})
	return Member{User: user, Client: c.Server.NewClient(session.Token)}
}

// LinkGuardian makes guardian a guardian of athlete.
func (c *Club) LinkGuardian(guardian, athlete Member) {
	c.Insert(&model.GuardianLink{ID: uuid.New(), GuardianID: guardian.ID, AthleteID: athlete.ID})
}

// Insert creates rows, a pointer to a model or a slice of models.
func (c *Club) Insert(rows any) {
	c.Write(func(tx *gorm.DB) error { return tx.Create(rows).Error })
}

// Write calls run in a transaction of the club that holds its change counter.
func (c *Club) Write(run func(tx *gorm.DB) error) {
	c.Server.t.Helper()
	require.NoError(c.Server.t, database.ExecInClubWriteTx(c.Server.t.Context(), c.Server.Dependencies.DB, c.ID, run))
}

// Read calls run in a transaction of the club without its change counter.
func (c *Club) Read(run func(tx *gorm.DB) error) {
	c.Server.t.Helper()
	require.NoError(c.Server.t, database.ExecInClubTx(c.Server.t.Context(), c.Server.Dependencies.DB, c.ID, run))
}

// ListJobs returns the club's outbox rows, oldest first.
func (c *Club) ListJobs() []jobs.Job {
	var queuedJobs []jobs.Job
	c.Read(func(tx *gorm.DB) error {
		return tx.Raw("SELECT * FROM outbox_jobs ORDER BY created_at").Scan(&queuedJobs).Error
	})
	return queuedJobs
}

// RunJobs runs the club's jobs, delayed ones included, until its outbox is empty. It fails the
// test if a handler fails.
func (c *Club) RunJobs() {
	t := c.Server.t
	t.Helper()
	handlers := c.Server.Dependencies.NewJobHandlers()
	for queuedJobs := c.ListJobs(); len(queuedJobs) > 0; queuedJobs = c.ListJobs() {
		for _, job := range queuedJobs {
			require.NoError(t, handlers.Run(t.Context(), job))
			require.NoError(t, jobs.Delete(t.Context(), c.Server.Dependencies.DB, job))
		}
	}
}

func generateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.org"
}
