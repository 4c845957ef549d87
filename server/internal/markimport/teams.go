package markimport

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"splitline/server/api"
	"splitline/server/internal/resultfile"
	"splitline/server/internal/textutil"
)

// minTruncatedTeamLength is the 12 characters of a Hy-Tek report, less a trailing space.
const minTruncatedTeamLength = 11

type teamTally struct {
	api.ResultTeam
	names, rosterNames map[string]bool
}

// isSquad reports whether the team is a part of the club, such as "Varsity" or "JV". A single roster
// name could be a namesake's.
func (t teamTally) isSquad() bool {
	return !isUnattached(t.Name) && len(t.rosterNames) > max(1, len(t.names)/2)
}

// listTeams returns the teams of the individual results, by name. chosenNames, unless nil, are the
// club's own.
func listTeams(files []resultfile.File, athletes athleteIndex, clubName string, chosenNames []string) []api.ResultTeam {
	tallies := map[string]*teamTally{}
	for _, file := range files {
		for _, result := range file.Results {
			if result.IsRelay || result.Team == "" {
				continue
			}
			if tallies[result.Team] == nil {
				tallies[result.Team] = &teamTally{ResultTeam: api.ResultTeam{Name: result.Team}, names: map[string]bool{}, rosterNames: map[string]bool{}}
			}
			tallies[result.Team].RowCount++
			tallies[result.Team].names[result.AthleteName] = true
			if len(athletes.matchName(result.AthleteName).exactIDs) > 0 {
				tallies[result.Team].rosterNames[result.AthleteName] = true
			}
		}
	}

	detectedName := detectOwnTeam(tallies, clubName)
	teams := []api.ResultTeam{}
	for name, tally := range tallies {
		isDetected := tally.isSquad() || (detectedName != "" && isSameTeam(name, detectedName))
		tally.IsOwn = slices.Contains(chosenNames, name) || (chosenNames == nil && isDetected)
		teams = append(teams, tally.ResultTeam)
	}
	slices.SortFunc(teams, func(a, b api.ResultTeam) int { return cmp.Compare(a.Name, b.Name) })
	return teams
}

// detectOwnTeam returns clubName if a team has it, or else the team with the most names from the
// roster. After a tie it returns "", and the coach chooses.
func detectOwnTeam(tallies map[string]*teamTally, clubName string) string {
	bestName, bestCount, isTie := "", 0, false
	for name, tally := range tallies {
		switch count := len(tally.rosterNames); {
		case isSameTeam(name, clubName):
			return clubName
		case isUnattached(name):
		case count > bestCount:
			bestName, bestCount, isTie = name, count, false
		case count == bestCount && !isSameTeam(name, bestName):
			isTie = true
		}
	}
	if isTie {
		return ""
	}
	return bestName
}

func isSameTeam(name, otherName string) bool {
	if len(name) > len(otherName) {
		name, otherName = otherName, name
	}
	key, otherKey := textutil.FoldKey(name), textutil.FoldKey(otherName)
	length := utf8.RuneCountInString(name)
	mayBeTruncated := length == minTruncatedTeamLength || length == minTruncatedTeamLength+1
	return key == otherKey || (mayBeTruncated && strings.HasPrefix(otherKey, key))
}

func isUnattached(team string) bool {
	return slices.Contains([]string{"unattached", "unat", "una", "independiente", "libre"}, textutil.FoldKey(team))
}
