package resultfile

import (
	"slices"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/tabular"
	"splitline/server/internal/textutil"
)

// requiredColumnCount counts the columns athlete, event and mark.
const requiredColumnCount = 3

var spreadsheetAliases = map[string][]string{
	"event":    {"Discipline", "Prueba", "Disciplina", "Event", "Event Name", "Evento"},
	"mark":     {"Mark", "Marca", "Result", "Resultado", "Performance", "Time/Distance", "Time/Mark", "Time", "Time (s)", "Tiempo", "Tiempo (s)"},
	"distance": {"Distance", "Distance (m)", "Distancia", "Distancia (m)"},
	"unit":     {"Unit", "Units", "Unidad"},
	"team":     {"Team", "Club", "Equipo"},
	"wind":     {"Wind", "Viento", "Wind (m/s)", "Viento (m/s)"},
	"date":     {"Date", "Fecha", "Meet Date"},
	"meet":     {"Meet", "Competencia", "Meet Name", "Competition", "Competición"},
	"kind":     {"Type", "Tipo"},
}

var eventKindByKey = map[string]api.EventKind{
	"meet": api.EventKindMeet, "competencia": api.EventKindMeet, "competicion": api.EventKindMeet,
	"practice": api.EventKindPractice, "practica": api.EventKindPractice, "entrenamiento": api.EventKindPractice,
}

// defaultUnitKeys are the unit cells that agree with how a mark without a suffix is read.
var defaultUnitKeys = []string{
	"", "m", "mts", "meter", "meters", "metre", "metres", "metro", "metros", "metric",
	"s", "sec", "secs", "second", "seconds", "seg", "segundo", "segundos", "mmss", "time", "tiempo",
}

func listMissingSpreadsheetColumns(row tabular.Row) []string {
	layout := tabular.LocateColumns(row, spreadsheetAliases)
	missingColumns := layout.ListMissingColumns("event")
	if !layout.HasColumn("mark") && !layout.HasColumn("distance") {
		missingColumns = append(missingColumns, "mark")
	}
	if _, hasName := tabular.LocateNameColumns(row); !hasName {
		return append([]string{"athlete"}, missingColumns...)
	}
	return missingColumns
}

func parseSpreadsheet(table tabular.Table) []Result {
	nameColumns, _ := tabular.LocateNameColumns(table.Header)
	layout := tabular.LocateColumns(table.Header, spreadsheetAliases)
	return model.ConvertRows(table.ListUsedRows(nameColumns, layout), func(row tabular.Row) Result {
		return Result{
			RowNumber:      row.Number,
			AthleteName:    nameColumns.GetName(row),
			DisciplineName: layout.GetCell(row, "event"),
			Team:           layout.GetCell(row, "team"),
			Mark:           getMarkText(layout, row),
			Wind:           layout.GetCell(row, "wind"),
			Date:           layout.GetCell(row, "date"),
			MeetName:       layout.GetCell(row, "meet"),
			EventKind:      eventKindByKey[textutil.FoldKey(layout.GetCell(row, "kind"))],
			HasExtraCells:  table.HasExtraCells(row),
		}
	})
}

// getMarkText returns the mark of row, with the unit column's value if that changes its meaning.
// An unknown unit therefore makes the mark invalid.
func getMarkText(layout tabular.Layout, row tabular.Row) string {
	mark := layout.GetCell(row, "mark")
	// In a race, the distance column holds the length of the race.
	if mark == "" && isFieldEvent(layout.GetCell(row, "event")) {
		mark = layout.GetCell(row, "distance")
	}
	if unit := textutil.FoldKey(layout.GetCell(row, "unit")); !slices.Contains(defaultUnitKeys, unit) && plainNumberPattern.MatchString(mark) {
		return mark + " " + unit
	}
	return mark
}
