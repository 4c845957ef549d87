package tabular_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"splitline/server/internal/apperror"
	"splitline/server/internal/tabular"
)

func readTable(content string) (tabular.Table, error) {
	document, err := tabular.Open([]byte(content))
	if err != nil {
		return tabular.Table{}, err
	}
	return document.FindTable(func(row tabular.Row) []string {
		return tabular.LocateColumns(row, map[string][]string{"name": {"Name"}, "mark": {"Mark"}}).ListMissingColumns("name", "mark")
	})
}

func requireRows(t *testing.T, content string, expected ...tabular.Row) {
	t.Helper()
	table, err := readTable(content)
	require.NoError(t, err)
	require.Equal(t, expected, table.Rows)
}

func requireErrorCode(t *testing.T, content, expectedCode string) (fields map[string]string) {
	t.Helper()
	_, err := readTable(content)
	var appErr *apperror.Error
	require.ErrorAs(t, err, &appErr)
	require.Equal(t, expectedCode, appErr.Code)
	return appErr.Fields
}

func newRow(number int, cells ...string) tabular.Row {
	return tabular.Row{Number: number, Cells: cells}
}

func TestEncodingChangesNothing(t *testing.T) {
	encodings := map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"Windows-1252":   charmap.Windows1252,
	}
	for encodingName, textEncoding := range encodings {
		t.Run(encodingName, func(t *testing.T) {
			for _, name := range []string{"José Vega", "Íñigo Muñoz Ibáñez", "Zoë O’Hara"} {
				content, err := textEncoding.NewEncoder().String("\"name\",mark\n" + name + ",12.31\n")
				require.NoError(t, err)
				requireRows(t, content, newRow(2, name, "12.31"))
			}
		})
	}
}

func TestDelimitersAndLineEndsChangeNothing(t *testing.T) {
	for _, content := range []string{
		"name,mark\nNia,12.31",
		"NAME;MARK\r\nNia;12.31\r\n",
		"name\tmark\rNia\t12.31\r",
		"sep=;\r\nname;mark\r\nNia;12.31\r\n",
		"\"name\";\"mark\"\n\"Nia\";\"12.31\"\n",
		"name, mark\n\u00a0Nia , \"12.31\"\n,\n",
	} {
		requireRows(t, content, newRow(2, "Nia", "12.31"))
	}
}

func TestRowNumbersAreThoseOfASpreadsheet(t *testing.T) {
	content := "Spring results, 2026\n\nname;mark\n\"Nia\nAbara\";1\n\n;\nMaya;2\n"
	requireRows(t, content, newRow(4, "Nia Abara", "1"), newRow(7, "Maya", "2"))
}

func TestRepeatedHeaderIsNotARow(t *testing.T) {
	requireRows(t, "name,mark\nNia,1\nname,mark\nMaya,2\n", newRow(2, "Nia", "1"), newRow(4, "Maya", "2"))
}

func TestInchMarkNeedsNoQuoting(t *testing.T) {
	requireRows(t, "name,mark\nNia,5'10\"\nMaya,5'2\"\n", newRow(2, "Nia", `5'10"`), newRow(3, "Maya", `5'2"`))
}

func TestFormulaEscapeIsRemoved(t *testing.T) {
	requireRows(t, "name,mark\n'=Nia,'t Hart\n", newRow(2, "=Nia", "'t Hart"))
}

func TestInvisibleCharactersAreRemoved(t *testing.T) {
	requireRows(t, "name,mark\nNia\u200b Abara\x1b,1\n", newRow(2, "Nia Abara", "1"))
}

func TestUnclosedQuoteNamesItsRow(t *testing.T) {
	fields := requireErrorCode(t, "name,mark\nNia,1\n\"Maya,2\nTheo,3\n", "unclosed_quote")
	require.Contains(t, fields, "row.3")
}

func TestMissingColumnsAreThoseOfTheClosestRow(t *testing.T) {
	fields := requireErrorCode(t, "Results\nname;time\nNia;1\n", "missing_columns")
	require.Equal(t, map[string]string{"mark": "required"}, fields)
}

func TestUnreadableFileNamesTheCause(t *testing.T) {
	contentByExpectedCode := map[string]string{
		"file_has_no_content": " \r\n",
		"no_rows":             "name,mark\n,\n",
		"pdf_file":            "%PDF-1.7\n",
		"legacy_workbook":     "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
		"damaged_workbook":    "PK\x03\x04truncated",
		"binary_file":         "\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x01\x02\x03",
		"cell_too_long":       "name,mark\n" + strings.Repeat("x", 10_001),
		"too_many_columns":    "name,mark\n" + strings.Repeat("x,", 501),
		"too_many_rows":       "name,mark\n" + strings.Repeat("Nia,1\n", tabular.MaxRowCount+1),
	}
	for expectedCode, content := range contentByExpectedCode {
		t.Run(expectedCode, func(t *testing.T) { requireErrorCode(t, content, expectedCode) })
	}
}

func TestRowLimitIsInclusive(t *testing.T) {
	table, err := readTable("name,mark\n" + strings.Repeat("Nia,1\n", tabular.MaxRowCount))
	require.NoError(t, err)
	require.Len(t, table.Rows, tabular.MaxRowCount)
}

func FuzzFindTable(f *testing.F) {
	f.Add("sep=;\nTitle\nname;mark\n\"Nia\nAbara\";5'10\"\n")
	f.Add("\xff\xfen\x00a\x00m\x00e\x00\t\x00m\x00a\x00r\x00k\x00\n\x00x\x00")
	f.Add(encodeWorkbook(f, newWorkbook(f, []any{"Nia", 12.31})))
	f.Fuzz(func(t *testing.T, content string) {
		table, err := readTable(content)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		previousNumber := table.Header.Number
		for _, row := range table.Rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
		}
	})
}
