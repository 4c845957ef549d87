package tabular

import "splitline/server/internal/textutil"

var nameAliases = map[string][]string{
	"fullName":       {"Athlete Name", "Full Name", "Name", "Nombre completo", "Nombre y apellidos", "Nombre y apellido", "Nombre del atleta", "Athlete", "Atleta"},
	"firstName":      {"First Name", "First", "Nombre", "Nombres"},
	"lastName":       {"Last Name", "Last", "Apellidos", "Apellido", "Apellido paterno", "Surname"},
	"secondLastName": {"Apellido materno"},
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
	if c.layout.HasColumn("fullName") {
		return c.layout.GetCell(row, "fullName")
	}
	return textutil.NormalizeLine(c.layout.GetCell(row, "firstName") + " " +
		c.layout.GetCell(row, "lastName") + " " + c.layout.GetCell(row, "secondLastName"))
}
