package resultfile

import (
	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/tabular"
	"splitline/server/internal/textutil"
)

// requiredColumnCount counts the columns athlete, event and mark.
const requiredColumnCount = 3

var spreadsheetAliases = map[string][]string{
	"event": {"Discipline", "Prueba", "Disciplina", "Event", "Event Name", "Evento"},
	"mark":  {"Mark", "Marca", "Result", "Resultado", "Performance", "Time/Distance", "Time/Mark", "Time", "Tiempo"},
	"wind":  {"Wind", "Viento", "Wind (m/s)", "Viento (m/s)"},
	"date":  {"Date", "Fecha", "Meet Date"},
	"meet":  {"Meet", "Competencia", "Meet Name", "Competition", "Competición"},
	"kind":  {"Type", "Tipo"},
}

var eventKindByKey = map[string]api.EventKind{
	"meet": api.EventKindMeet, "competencia": api.EventKindMeet, "competicion": api.EventKindMeet,
	"practice": api.EventKindPractice, "practica": api.EventKindPractice, "entrenamiento": api.EventKindPractice,
}

func listMissingSpreadsheetColumns(row tabular.Row) []string {
	missingColumns := tabular.LocateColumns(row, spreadsheetAliases).ListMissingColumns("event", "mark")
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
			Mark:           layout.GetCell(row, "mark"),
			Wind:           layout.GetCell(row, "wind"),
			Date:           layout.GetCell(row, "date"),
			MeetName:       layout.GetCell(row, "meet"),
			EventKind:      eventKindByKey[textutil.FoldKey(layout.GetCell(row, "kind"))],
			HasExtraCells:  table.HasExtraCells(row),
		}
	})
}
