package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"text/tabwriter"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/seed"
)

// endpointRequest is one way to call an operation.
type endpointRequest struct {
	operation string
	variant   string
	role      api.Role
	prepare   func(club *seededClub) (path string, body any)
}

func (r endpointRequest) String() string {
	return strings.TrimSpace(fmt.Sprintf("%s as %s %s", r.operation, r.role, r.variant))
}

type measurement struct {
	medianDuration time.Duration
	maxQueryCount  int64
}

func TestQueryCountOfEveryOperationDoesNotGrowWithItsRows(t *testing.T) {
	t.Parallel()
	requests := listEndpointRequests(t)
	demoResults := measureRequests(t, newSeededClub(t, seed.Demo), requests, 1)
	largeResults := measureRequests(t, newSeededClub(t, seed.Large), requests, 1)
	require.Positive(t, demoResults[0].maxQueryCount)
	for index, request := range requests {
		if expected, actual := demoResults[index].maxQueryCount, largeResults[index].maxQueryCount; actual > expected {
			t.Errorf("%s runs %d queries on large, expected at most the %d of demo", request, actual, expected)
		}
	}
}

func BenchmarkEveryOperation(b *testing.B) {
	const sampleCount = 3
	requests := listEndpointRequests(b)
	columns := []struct {
		title      string
		dataset    seed.Dataset
		isAnalyzed bool
		results    []measurement
	}{
		{title: "demo", dataset: seed.Demo, isAnalyzed: true},
		{title: "large", dataset: seed.Large, isAnalyzed: true},
		{title: "huge, stale statistics", dataset: seed.Huge},
		{title: "huge", dataset: seed.Huge, isAnalyzed: true},
	}
	for b.Loop() {
		for index, column := range columns {
			club := newSeededClub(b, column.dataset)
			if column.isAnalyzed {
				dbtest.GetShared(b).AnalyzeTables(b)
			}
			columns[index].results = measureRequests(b, club, requests, sampleCount)
		}
	}

	lines := []string{"median ms (queries)"}
	for _, column := range columns {
		lines[0] += "\t" + column.title
	}
	for index, request := range requests {
		line := request.String()
		for _, column := range columns {
			result := column.results[index]
			line += fmt.Sprintf("\t%.1f (%d)", result.medianDuration.Seconds()*1000, result.maxQueryCount)
		}
		lines = append(lines, line)
	}
	table := tabwriter.NewWriter(os.Stdout, 0, 0, 2, ' ', 0)
	_, err := fmt.Fprintln(table, strings.Join(lines, "\n"))
	require.NoError(b, err)
	require.NoError(b, table.Flush())
}

// listEndpointRequests returns the request of each operation in the permission table, and
// heavyRequests. The reads come first, so that they see the dataset as it was seeded.
func listEndpointRequests(t testing.TB) []endpointRequest {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var requests []endpointRequest
	for _, pathPattern := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		for _, method := range slices.Sorted(maps.Keys(spec.Paths.Value(pathPattern).Operations())) {
			requests = append(requests, listOperationRequests(t, method+" "+pathPattern)...)
		}
	}
	var reads, writes []endpointRequest
	for _, request := range requests {
		if strings.HasPrefix(request.operation, http.MethodGet) {
			reads = append(reads, request)
		} else {
			writes = append(writes, request)
		}
	}
	return append(reads, writes...)
}

func listOperationRequests(t testing.TB, operation string) []endpointRequest {
	requests := slices.DeleteFunc(slices.Clone(heavyRequests), func(request endpointRequest) bool { return request.operation != operation })
	if len(requests) > 0 {
		return requests
	}
	row, ok := permissionCases[operation]
	require.True(t, ok, "permissionCases has no row for %s", operation)
	role := api.RoleGuardian
	if row.expected.coach != http.StatusForbidden {
		role = api.RoleCoach
	} else if row.expected.admin != http.StatusForbidden {
		role = api.RoleAdmin
	}
	return []endpointRequest{{operation, "", role, func(club *seededClub) (string, any) { return row.prepare(club.Club) }}}
}

func measureRequests(t testing.TB, club *seededClub, requests []endpointRequest, sampleCount int) []measurement {
	results := make([]measurement, len(requests))
	for index, request := range requests {
		method, _, _ := strings.Cut(request.operation, " ")
		durations := make([]time.Duration, sampleCount)
		for sampleIndex := range durations {
			path, body := request.prepare(club)
			caller := club.getMember(request.role)
			httpRequest := caller.NewRequest(method, path, body)
			club.queryCount.Store(0)
			startedAt := time.Now()
			response := caller.Do(httpRequest)
			durations[sampleIndex] = time.Since(startedAt)
			results[index].maxQueryCount = max(results[index].maxQueryCount, club.queryCount.Load())
			if response.Status >= http.StatusMultipleChoices {
				t.Errorf("%s on %s = %d, expected success: %.300s", request, club.seeded.Options.Dataset, response.Status, response.Body)
			}
			if slices.Contains(accessRevokingOperations, request.operation) {
				club.restoreAccess()
			}
		}
		slices.Sort(durations)
		results[index].medianDuration = durations[sampleCount/2]
	}
	return results
}
