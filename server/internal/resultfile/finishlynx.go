package resultfile

import (
	"regexp"
	"strings"
	"unicode"

	"splitline/server/internal/marknotation"
	"splitline/server/internal/tabular"
)

// The zero-based fields of a heat's first line.
const (
	lynxRoundIndex     = 1
	lynxHeatIndex      = 2
	lynxEventNameIndex = 3
	lynxWindIndex      = 4
)

// The zero-based fields of a competitor's line.
const (
	lynxPositionIndex  = 0
	lynxBibIndex       = 1
	lynxLastNameIndex  = 3
	lynxFirstNameIndex = 4
	lynxTeamIndex      = 5
	lynxTimeIndex      = 6
)

// leadingNumberPattern reads a wind field such as "+1.2 (Manual)".
var leadingNumberPattern = regexp.MustCompile(`^[+-]?\d*[.,]?\d+`)

var (
	missingWindPattern = regexp.MustCompile(`^(?i:|nwi|n/a|no wind.*)$`)
	timePattern        = regexp.MustCompile(`^\d+[:.,]\d`)
)

// isLynxHeader tells a heat's first line from a competitor's, which also starts with three numbers
// but has a first name where the first line has the wind.
func isLynxHeader(row tabular.Row) bool {
	eventName, wind := row.GetCell(lynxEventNameIndex), row.GetCell(lynxWindIndex)
	return parseInteger(row.GetCell(lynxRoundIndex)) != nil && parseInteger(row.GetCell(lynxHeatIndex)) != nil &&
		strings.ContainsFunc(eventName, unicode.IsLetter) &&
		(missingWindPattern.MatchString(wind) || leadingNumberPattern.MatchString(wind))
}

// parseLynxHeats also reads several heats that were joined into one file.
func parseLynxHeats(table tabular.Table) []Result {
	var results []Result
	header := table.Header
	for _, row := range table.Rows {
		// A competitor with only one name passes isLynxHeader, but has a time or a result code.
		hasResult := timePattern.MatchString(row.GetCell(lynxTimeIndex)) || marknotation.IsResultCode(row.GetCell(lynxPositionIndex))
		if isLynxHeader(row) && !hasResult {
			header = row
		} else if hasResult || row.GetCell(lynxLastNameIndex) != "" {
			results = append(results, parseLynxCompetitor(header, row))
		}
	}
	return results
}

func parseLynxCompetitor(header, row tabular.Row) Result {
	firstName, lastName, position := row.GetCell(lynxFirstNameIndex), row.GetCell(lynxLastNameIndex), row.GetCell(lynxPositionIndex)
	result := Result{
		RowNumber:      row.Number,
		AthleteName:    joinWords(firstName, lastName),
		Team:           row.GetCell(lynxTeamIndex),
		DisciplineName: header.GetCell(lynxEventNameIndex),
		FinishPosition: parseInteger(position),
		Mark:           row.GetCell(lynxTimeIndex),
		Wind:           leadingNumberPattern.FindString(header.GetCell(lynxWindIndex)),
	}
	// A disqualified runner keeps the recorded time, which is not a result.
	if marknotation.IsResultCode(position) {
		result.Mark = position
	}
	if lastName != "" && firstName == "" && row.GetCell(lynxBibIndex) == "" {
		result.IsRelay, result.AthleteName, result.Team = true, "", lastName
	}
	return result
}
