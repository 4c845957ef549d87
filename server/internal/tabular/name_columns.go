package tabular

import (
	"cmp"
	"strings"

	"splitline/server/internal/textutil"
)

var nameAliases = map[string][]string{
	"fullName":  {"Athlete Name", "Full Name", "Name", "Nombre completo", "Nombre y apellidos", "Nombre y apellido", "Nombre del atleta", "Athlete", "Atleta"},
	"firstName": {"Athlete First Name", "First Name", "First", "Given Name", "Nombre", "Nombres"},
	"lastName": {
		"Athlete Last Name", "Last Name", "Last", "Apellidos", "Apellido", "Apellido paterno", "Primer apellido", "Apellido 1", "Surname", "Family Name",
	},
	"secondLastName": {"Apellido materno", "Segundo apellido", "Apellido 2"},
}

// NameColumns locates a person's name, which is one column or is split over several.
type NameColumns struct{ layout Layout }

// LocateNameColumns returns the name columns of header, and whether it has any.
func LocateNameColumns(header Row) (NameColumns, bool) {
	layout := LocateColumns(header, nameAliases)
	return NameColumns{layout}, layout.HasColumn("fullName") || layout.HasColumn("firstName")
}

// GetName returns the full name in row.
func (c NameColumns) GetName(row Row) string {
	name, lastName := c.layout.GetCell(row, "fullName"), c.layout.GetCell(row, "lastName")
	// Beside a last name column, a column headed "Name" may hold only the first name.
	if name != "" && (lastName == "" || c.layout.HasColumn("firstName") || containsWords(name, lastName)) {
		return name
	}
	return textutil.NormalizeLine(cmp.Or(name, c.layout.GetCell(row, "firstName")) + " " + lastName + " " + c.layout.GetCell(row, "secondLastName"))
}

func containsWords(name, words string) bool {
	return strings.Contains(" "+textutil.FoldName(name)+" ", " "+textutil.FoldName(words)+" ")
}
