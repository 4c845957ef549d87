package resultfile

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/tabular"
	"splitline/server/internal/textutil"
)

// The zero-based fields of the H record.
const (
	hyTekMeetNameIndex  = 1
	hyTekStartDateIndex = 2
)

// The zero-based fields of an E record. An R record has its distance and mark in the same fields.
const (
	hyTekKindIndex      = 1
	hyTekEventCodeIndex = 4
	hyTekGenderIndex    = 5
	hyTekAgeRangeIndex  = 6
	hyTekDivisionIndex  = 8
	hyTekMarkIndex      = 10
	hyTekMeasureIndex   = 11
	hyTekWindIndex      = 12
	hyTekPositionIndex  = 13
	hyTekSubEventIndex  = 19
	hyTekLastNameIndex  = 22
	hyTekFirstNameIndex = 23
	hyTekTeamCodeIndex  = 27
	hyTekTeamNameIndex  = 28

	hyTekRelayTeamIndex = 1
	// minEntryFieldCount separates a record of an entries file from a short row that starts with a letter.
	minEntryFieldCount = 10
)

var errEntriesFile = apperror.New(apperror.Invalid, "hytek_entries_file", "the file has Hy-Tek records but no H record, so it holds entries, not results")

var (
	raceCodePattern      = regexp.MustCompile(`^(\d+)([HSW]?)$`)
	raceKindBySuffix     = map[string]string{"H": "Hurdles", "S": "Steeplechase", "W": "Race Walk"}
	genderNameByCode     = map[string]string{"F": "Female", "M": "Male"}
	fieldEventNameByCode = map[string]string{
		"HJ": "High Jump", "PV": "Pole Vault", "LJ": "Long Jump", "TJ": "Triple Jump",
		"SP": "Shot Put", "DT": "Discus", "JT": "Javelin", "HT": "Hammer", "WT": "Weight Throw",
	}
	feetAndInchesPattern = regexp.MustCompile(`^\d+'\d[\d.]*$`)
	plainNumberPattern   = regexp.MustCompile(`^[\d.,]+$`)
)

func getRecordType(row tabular.Row) string { return strings.ToUpper(row.GetCell(0)) }

func isHyTekRecord(row tabular.Row) bool {
	if getRecordType(row) == "H" {
		return row.GetCell(hyTekMeetNameIndex) != ""
	}
	return slices.Contains([]string{"D", "E", "I", "Q", "R"}, getRecordType(row)) && len(row.Cells) >= minEntryFieldCount
}

func parseHyTekExport(table tabular.Table) ([]Result, error) {
	header := table.Header
	if getRecordType(header) != "H" {
		return nil, errEntriesFile
	}
	var results []Result
	for _, row := range table.Rows {
		result := Result{
			RowNumber: row.Number, Mark: removeMarkAnnotations(row.GetCell(hyTekMarkIndex)), FinishPosition: parseInteger(row.GetCell(hyTekPositionIndex)),
			MeetName: header.GetCell(hyTekMeetNameIndex), Date: header.GetCell(hyTekStartDateIndex), EventKind: api.EventKindMeet,
		}
		switch getRecordType(row) {
		case "H":
			header = row
		case "E":
			results = append(results, addIndividualFields(result, row))
		case "R":
			result.IsRelay, result.Team = true, row.GetCell(hyTekRelayTeamIndex)
			result.DisciplineName = joinWords(expandEventCode(row.GetCell(hyTekEventCodeIndex)), "Relay")
			results = append(results, result)
		}
	}
	return results, nil
}

func addIndividualFields(result Result, row tabular.Row) Result {
	kind, eventCode := strings.ToUpper(row.GetCell(hyTekKindIndex)), row.GetCell(hyTekEventCodeIndex)
	if isPartOfCombinedEvent := kind == "TM" || kind == "FM"; isPartOfCombinedEvent {
		eventCode = cmp.Or(row.GetCell(hyTekSubEventIndex), eventCode)
	}
	result.DisciplineName = textutil.NormalizeLine(strings.Join([]string{
		genderNameByCode[strings.ToUpper(row.GetCell(hyTekGenderIndex))], row.GetCell(hyTekAgeRangeIndex),
		row.GetCell(hyTekDivisionIndex), expandEventCode(eventCode),
	}, " "))
	result.AthleteName = joinWords(row.GetCell(hyTekFirstNameIndex), row.GetCell(hyTekLastNameIndex))
	result.Team = cmp.Or(row.GetCell(hyTekTeamNameIndex), row.GetCell(hyTekTeamCodeIndex))
	result.Wind = row.GetCell(hyTekWindIndex)
	if strings.HasPrefix(kind, "F") && strings.EqualFold(row.GetCell(hyTekMeasureIndex), "E") {
		result.Mark = addImperialUnit(result.Mark)
	}
	return result
}

// expandEventCode spells out a code such as "SP" or "100H", because the preview shows it to the coach.
func expandEventCode(code string) string {
	if match := raceCodePattern.FindStringSubmatch(strings.ToUpper(code)); match != nil {
		return joinWords(match[1]+" m", raceKindBySuffix[match[2]])
	}
	return cmp.Or(fieldEventNameByCode[strings.ToUpper(code)], code)
}

// addImperialUnit makes explicit what the measure field says, so that mark cannot be read as meters.
func addImperialUnit(mark string) string {
	switch {
	case feetAndInchesPattern.MatchString(mark):
		return mark + `"`
	case plainNumberPattern.MatchString(mark):
		return mark + " ft"
	default:
		return mark
	}
}
