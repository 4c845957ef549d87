package tabular

import (
	"cmp"
	"slices"
	"unicode/utf8"
)

// maxTitleRowCount bounds the search for a header, so that a file without one fails quickly.
const maxTitleRowCount = 200

// Table is a header and the non-empty rows under it.
type Table struct {
	Header Row
	Rows   []Row
	// SheetName is empty for a text file.
	SheetName string
	// UnreadSheetNames lists the later sheets of a workbook that also have a header.
	UnreadSheetNames []string
}

// ListUsedRows omits summary rows, and the rows without a letter or digit in nameColumns or layout,
// such as a line of dashes or a prefilled row number.
func (t Table) ListUsedRows(nameColumns NameColumns, layout Layout) []Row {
	return slices.DeleteFunc(slices.Clone(t.Rows), func(row Row) bool {
		return (!nameColumns.layout.hasText(row) && !layout.hasText(row)) || isSummaryRow(row)
	})
}

// HasExtraCells reports whether row has text beyond the header of a text file, which means that an
// unquoted delimiter has shifted its cells.
func (t Table) HasExtraCells(row Row) bool {
	extraCells := row.Cells[min(len(t.Header.Cells), len(row.Cells)):]
	return t.SheetName == "" && slices.ContainsFunc(extraCells, func(cell string) bool { return cell != "" })
}

// headerCandidate is the row of source that lacks the fewest columns.
type headerCandidate struct {
	source         rowSource
	row            Row
	missingColumns []string
}

// FindTable returns the table whose header is the first row for which listMissingColumns returns
// nothing. Without such a row, the error missing_columns names what the closest row lacks.
func (d Document) FindTable(listMissingColumns func(Row) []string) (Table, error) {
	var candidates []headerCandidate
	var readErr error
	for _, source := range d.sources {
		candidate, err := findHeaderCandidate(source, listMissingColumns)
		readErr = cmp.Or(readErr, err)
		if candidate.row.Number > 0 {
			candidates = append(candidates, candidate)
		}
	}
	// Text is expected to be malformed under the delimiters that it does not use.
	isWorkbook := d.Text == ""
	if len(candidates) == 0 || (isWorkbook && readErr != nil) {
		return Table{}, cmp.Or[error](readErr, errEmptyFile)
	}
	if !isWorkbook {
		slices.SortStableFunc(candidates, func(a, b headerCandidate) int { return a.row.Number - b.row.Number })
	}
	slices.SortStableFunc(candidates, func(a, b headerCandidate) int { return len(a.missingColumns) - len(b.missingColumns) })
	header := candidates[0]
	if len(header.missingColumns) > 0 {
		return Table{}, NewMissingColumnsError(header.missingColumns)
	}

	rows, err := readRowsUnder(header)
	if err != nil {
		return Table{}, err
	}
	table := Table{Header: header.row, Rows: rows, SheetName: header.source.sheetName}
	for _, other := range candidates[1:] {
		if isWorkbook && len(other.missingColumns) == 0 {
			table.UnreadSheetNames = append(table.UnreadSheetNames, other.source.sheetName)
		}
	}
	return table, nil
}

func findHeaderCandidate(source rowSource, listMissingColumns func(Row) []string) (headerCandidate, error) {
	best := headerCandidate{source: source}
	rowCount := 0
	for row, err := range source.rows {
		if err != nil {
			return best, err
		}
		missingColumns := listMissingColumns(row)
		if rowCount == 0 || len(missingColumns) < len(best.missingColumns) {
			best.row, best.missingColumns = row, missingColumns
		}
		if rowCount++; len(missingColumns) == 0 || rowCount > maxTitleRowCount {
			break
		}
	}
	return best, nil
}

// readRowsUnder omits repetitions of the header, which joined or paginated exports contain.
func readRowsUnder(header headerCandidate) ([]Row, error) {
	var rows []Row
	for row, err := range header.source.rows {
		if err != nil {
			return nil, err
		}
		if row.Number <= header.row.Number || slices.Equal(row.Cells, header.row.Cells) {
			continue
		}
		if len(rows) == MaxRowCount {
			return nil, ErrTooManyRows
		}
		if slices.ContainsFunc(row.Cells, func(cell string) bool { return utf8.RuneCountInString(cell) > maxCellLength }) {
			return nil, newCellTooLongError(row.Number)
		}
		rows = append(rows, row)
	}
	if len(rows) == 0 {
		return nil, errNoRows
	}
	return rows, nil
}
