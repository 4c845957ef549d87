package tabular

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"splitline/server/internal/textutil"
)

// Row is a row with at least one non-empty cell.
type Row struct {
	// Number is the row number that a spreadsheet shows, starting at 1.
	Number int
	Cells  []string
}

// GetCell returns the cell at index, or "" if the row is shorter.
func (r Row) GetCell(index int) string {
	if index >= len(r.Cells) {
		return ""
	}
	return r.Cells[index]
}

// Layout holds the index of each column that a header has.
type Layout map[string]int

var possessivePattern = regexp.MustCompile(`['’][sS]\b`)

// LocateColumns finds each column of aliasesByColumn in header, ignoring case, accents, spaces,
// punctuation and a possessive "'s". The earliest alias of a column wins.
func LocateColumns(header Row, aliasesByColumn map[string][]string) Layout {
	headerKeys := make([]string, len(header.Cells))
	for index, cell := range header.Cells {
		headerKeys[index] = textutil.FoldKey(possessivePattern.ReplaceAllString(cell, ""))
	}
	layout := Layout{}
	for column, aliases := range aliasesByColumn {
		for _, alias := range aliases {
			if index := slices.Index(headerKeys, textutil.FoldKey(alias)); index >= 0 {
				layout[column] = index
				break
			}
		}
	}
	return layout
}

// HasColumn reports whether the header has column.
func (l Layout) HasColumn(column string) bool {
	_, ok := l[column]
	return ok
}

// ListMissingColumns returns those of columns that the header lacks.
func (l Layout) ListMissingColumns(columns ...string) []string {
	return slices.DeleteFunc(slices.Clone(columns), l.HasColumn)
}

// GetCell returns the cell of row in column, or "" if the header lacks column.
func (l Layout) GetCell(row Row, column string) string {
	index, ok := l[column]
	if !ok {
		return ""
	}
	return row.GetCell(index)
}

func (l Layout) hasText(row Row) bool {
	for _, index := range l {
		if strings.ContainsFunc(row.GetCell(index), textutil.IsAlphanumeric) {
			return true
		}
	}
	return false
}

// normalizeCells normalizes cells in place and returns the length of cells without its trailing
// empty cells.
func normalizeCells(cells []string) (usedCount int) {
	for index, cell := range cells {
		cells[index] = removeFormulaEscape(textutil.NormalizeLine(strings.Map(replaceControlCharacter, cell)))
		if cells[index] != "" {
			usedCount = index + 1
		}
	}
	return usedCount
}

func replaceControlCharacter(character rune) rune {
	if unicode.IsControl(character) {
		return ' '
	}
	return character
}

// removeFormulaEscape removes the apostrophe with which an export keeps a cell from being evaluated.
func removeFormulaEscape(cell string) string {
	if len(cell) > 1 && cell[0] == '\'' && strings.ContainsAny(cell[1:2], "=+-@") {
		return cell[1:]
	}
	return cell
}
