package leaderboard

import "splitline/server/api"

// metric defines one leaderboard.
type metric struct {
	// resource is what the leaderboard is computed from. A viewer must be allowed to see it.
	resource api.VisibilityResource
	// scoreQuery reads season_events and returns athlete_id, value and source_count for each
	// athlete who qualifies for a rank.
	scoreQuery string
}

var metricsByKind = map[api.LeaderboardKind]metric{
	api.LeaderboardKindAttendance: {api.VisibilityResourceAttendance, `
		SELECT a.athlete_id, count(*) AS value, count(*) AS source_count
		FROM attendance a JOIN season_events e ON e.id = a.event_id
		WHERE e.kind = 'practice' AND a.status IN ('present', 'late')
		GROUP BY a.athlete_id`},

	api.LeaderboardKindMiles: {api.VisibilityResourceAttendance, `
		SELECT a.athlete_id, sum(e.miles_from_home) AS value, count(*) AS source_count
		FROM attendance a JOIN season_events e ON e.id = a.event_id
		WHERE e.kind = 'meet' AND e.miles_from_home > 0 AND a.status = 'present'
		GROUP BY a.athlete_id`},

	// The rounding makes equal ratios tie, whatever precision their divisions had.
	api.LeaderboardKindImprovement: {api.VisibilityResourceMarks, `
		SELECT athlete_id, round(avg(abs(first_mark - best_mark) / first_mark * 100), 6) AS value, count(*) AS source_count
		FROM (
			SELECT m.athlete_id,
				(array_agg(m.value ORDER BY e.starts_at, m.created_at, m.id))[1] AS first_mark,
				CASE WHEN (SELECT d.lower_is_better FROM disciplines d WHERE d.id = m.discipline_id)
					THEN min(m.value) ELSE max(m.value) END AS best_mark
			FROM marks m JOIN season_events e ON e.id = m.event_id
			GROUP BY m.athlete_id, m.discipline_id
			HAVING count(*) >= 2
		) series
		GROUP BY athlete_id`},
}
