// Package rosterimport previews and applies a roster file.
package rosterimport

import (
	"cmp"

	"splitline/server/api"
	"splitline/server/internal/tabular"
	"splitline/server/internal/textutil"
)

var columnAliases = map[string][]string{
	"email":     {"Athlete Email", "Email", "Email Address", "Email Address 1", "Correo", "Correo electrónico", "Dirección de correo electrónico"},
	"role":      {"Role", "Team Role", "Rol", "Tipo"},
	"nonPlayer": {"Non-Player (Y/N)"},
	"group":     {"Group", "Training Group", "Event Group", "Grupo"},
	"language":  {"Language", "Idioma"},
	"guardianName": {
		"Parent/Guardian Name", "Nombre del tutor", "Guardian Name", "Parent Name", "Parent/Guardian 1 Name", "Guardian 1 Name", "Parent 1 Name",
		"Parent/Guardian", "Guardian", "Parent", "Tutor",
	},
	"guardianEmail": {
		"Parent/Guardian Email", "Correo del tutor", "Guardian Email", "Parent Email", "Correo electrónico del tutor",
		"Parent/Guardian Email Address", "Guardian Email Address", "Parent Email Address",
		"Parent/Guardian 1 Email", "Guardian 1 Email", "Parent 1 Email",
	},
}

// roleTextByNonPlayerKey translates TeamSnap's "Non-Player (Y/N)" column.
var roleTextByNonPlayerKey = map[string]string{"": "Player", "n": "Player", "no": "Player", "y": "Non-Player", "yes": "Non-Player"}

// File is a roster file that has the required columns.
type File struct {
	rows             []fileRow
	columns          []api.RosterColumn
	unreadSheetNames []string
}

type fileRow struct {
	number          int
	cells           api.RosterCells
	group, language string
	hasExtraCells   bool
}

// ReadFile reads content as a roster. defaultRole, if not empty, replaces a missing role column.
func ReadFile(content []byte, defaultRole api.Role) (File, error) {
	document, err := tabular.Open(content)
	if err != nil {
		return File{}, err
	}
	table, err := document.FindTable(listMissingHeaderColumns)
	if err != nil {
		return File{}, err
	}
	nameColumns, _ := tabular.LocateNameColumns(table.Header)
	layout := tabular.LocateColumns(table.Header, columnAliases)
	if !hasRoleColumn(layout) && defaultRole == "" {
		return File{}, tabular.NewMissingColumnsError([]string{"role"})
	}

	file := File{columns: listColumns(layout), unreadSheetNames: table.UnreadSheetNames}
	for _, row := range table.ListUsedRows(nameColumns, layout) {
		file.rows = append(file.rows, fileRow{
			number: row.Number,
			cells: api.RosterCells{
				Name:          nameColumns.GetName(row),
				Email:         layout.GetCell(row, "email"),
				Role:          getRoleText(layout, row, defaultRole),
				GuardianName:  layout.GetCell(row, "guardianName"),
				GuardianEmail: layout.GetCell(row, "guardianEmail"),
			},
			group:         layout.GetCell(row, "group"),
			language:      layout.GetCell(row, "language"),
			hasExtraCells: table.HasExtraCells(row),
		})
	}
	return file, nil
}

func listMissingHeaderColumns(row tabular.Row) []string {
	missingColumns := tabular.LocateColumns(row, columnAliases).ListMissingColumns("email")
	if _, hasName := tabular.LocateNameColumns(row); !hasName {
		return append([]string{"name"}, missingColumns...)
	}
	return missingColumns
}

func hasRoleColumn(layout tabular.Layout) bool {
	return layout.HasColumn("role") || layout.HasColumn("nonPlayer")
}

func getRoleText(layout tabular.Layout, row tabular.Row, defaultRole api.Role) string {
	switch {
	case layout.HasColumn("role"):
		return layout.GetCell(row, "role")
	case layout.HasColumn("nonPlayer"):
		cell := layout.GetCell(row, "nonPlayer")
		return cmp.Or(roleTextByNonPlayerKey[textutil.FoldKey(cell)], cell)
	default:
		return string(defaultRole)
	}
}

func listColumns(layout tabular.Layout) []api.RosterColumn {
	columns := []api.RosterColumn{api.RosterColumnName, api.RosterColumnEmail}
	if hasRoleColumn(layout) {
		columns = append(columns, api.RosterColumnRole)
	}
	for _, column := range []api.RosterColumn{api.RosterColumnGroup, api.RosterColumnLanguage, api.RosterColumnGuardianName, api.RosterColumnGuardianEmail} {
		if layout.HasColumn(string(column)) {
			columns = append(columns, column)
		}
	}
	return columns
}
