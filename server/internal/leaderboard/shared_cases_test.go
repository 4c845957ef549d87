package leaderboard_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

// sharedCases is the table that the app's offline rules also pass.
type sharedCases struct {
	TimeZone string
	Season   struct{ StartsOn, EndsOn string }
	Cases    []sharedCase
}

type sharedCase struct {
	Name          string
	LowerIsBetter bool
	Marks         []struct {
		ID                       uuid.UUID
		Value                    float64
		EventStartsAt, CreatedAt time.Time
	}
	DeletedMarkIDs             []uuid.UUID
	ExpectedPersonalRecordID   *uuid.UUID
	ExpectedImprovementPercent *float64
}

func TestSharedPersonalRecordAndImprovementCases(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../../testdata/personal-record-cases.json")
	require.NoError(t, err)
	var table sharedCases
	require.NoError(t, json.Unmarshal(content, &table))
	require.NotEmpty(t, table.Cases)

	for _, testCase := range table.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			t.Parallel()
			club := createCaseClub(t, table, testCase)

			require.Equal(t, testCase.ExpectedPersonalRecordID, findPersonalRecordID(club))
			entries := getLeaderboard(club.Athlete, "improvement").FamilyEntries
			if testCase.ExpectedImprovementPercent == nil {
				require.Empty(t, entries)
			} else {
				require.Len(t, entries, 1)
				require.InDelta(t, *testCase.ExpectedImprovementPercent, entries[0].Value, 1e-4)
			}
		})
	}
}

func createCaseClub(t *testing.T, table sharedCases, testCase sharedCase) *apitest.Club {
	club := apitest.NewClub(t)
	club.Write(func(tx *gorm.DB) error { return tx.Exec("UPDATE clubs SET time_zone = ?", table.TimeZone).Error })
	club.Write(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE seasons SET starts_on = ?, ends_on = ?", table.Season.StartsOn, table.Season.EndsOn).Error
	})
	disciplineKey := "long_jump"
	if testCase.LowerIsBetter {
		disciplineKey = "100m"
	}
	for _, mark := range testCase.Marks {
		input := club.NewMarkInput(club.Athlete, club.AddEvent(api.EventKindMeet, mark.EventStartsAt), disciplineKey, mark.Value)
		input.ID, input.CreatedAt = &mark.ID, &mark.CreatedAt
		club.Coach.Post("/marks", input).RequireSuccess()
	}
	for _, markID := range testCase.DeletedMarkIDs {
		club.Coach.Delete("/marks/" + markID.String()).RequireSuccess()
	}
	return club
}

func findPersonalRecordID(club *apitest.Club) *uuid.UUID {
	for _, mark := range apitest.Decode[api.MarkList](club.Coach.Get("/marks")).Items {
		if mark.IsPR {
			return &mark.ID
		}
	}
	return nil
}
