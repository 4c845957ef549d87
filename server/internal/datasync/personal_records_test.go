package datasync_test

import (
	"cmp"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestRandomBatchesFlagOnlyTheEarliestBestMark(t *testing.T) {
	f := newFixture(t)
	random := rand.New(rand.NewPCG(1, 2))
	eventIDs := []uuid.UUID{f.event.ID, f.AddEvent(api.EventKindMeet, getTime(30)).ID}
	disciplineIDs := []uuid.UUID{f.sprintID, f.GetDiscipline("long_jump").ID}
	signs := map[uuid.UUID]float64{disciplineIDs[0]: 1, disciplineIDs[1]: -1}

	for batchIndex := range 50 {
		var changes []apitest.Change
		for _, markIndex := range random.Perm(8)[:1+random.IntN(4)] {
			mark := f.newMark(5.01 + float64(random.IntN(3)))
			mark.ID, mark.CreatedAt = new(uuid.NewSHA1(f.event.ID, []byte{byte(markIndex)})), new(getTime(markIndex))
			mark.EventID, mark.DisciplineID = eventIDs[random.IntN(2)], disciplineIDs[random.IntN(2)]
			op := []api.ChangeOperation{"insert", "update", "delete"}[random.IntN(3)]
			changes = append(changes, apitest.NewChange("marks", op, mark, getTime(batchIndex)))
		}
		pushAccepted(t, f.Coach, changes...)

		storedMarks := f.listMarks()
		slices.SortFunc(storedMarks, func(a, b api.Mark) int {
			return cmp.Or(
				cmp.Compare(signs[a.DisciplineID]*a.Value, signs[b.DisciplineID]*b.Value),
				cmp.Compare(slices.Index(eventIDs, a.EventID), slices.Index(eventIDs, b.EventID)),
				a.CreatedAt.Compare(b.CreatedAt),
			)
		})
		hasBetterMark := map[uuid.UUID]bool{}
		for _, mark := range storedMarks {
			require.Equal(t, !hasBetterMark[mark.DisciplineID], mark.IsPR, "batch %d", batchIndex)
			hasBetterMark[mark.DisciplineID] = true
		}
	}
}
