// Package resultfile reads the result files of timing systems and coaches into one form. It keeps
// the file's own text and knows nothing of a club.
package resultfile

import (
	"errors"
	"strconv"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/tabular"
	"splitline/server/internal/textutil"
)

var (
	errUnknownFormat = apperror.New(apperror.Invalid, "unknown_result_format",
		"the file is not a FinishLynx .lif, a Hy-Tek report or export, or a table with athlete, event and mark columns")
	errNoResults = apperror.New(apperror.Invalid, "no_results", "the file has a known format but contains no results")
)

// File is the content of one result file.
type File struct {
	Format           api.ResultFormat
	Results          []Result
	UnreadSheetNames []string
}

// Result is one line of a File. A field that the file lacks is empty.
type Result struct {
	RowNumber int
	// AthleteName is empty for a relay team.
	AthleteName string
	Team        string
	IsRelay     bool
	RelayLegs   []string
	// DisciplineName is the event as the file names it, often with a gender and an age group.
	DisciplineName string
	FinishPosition *int
	// Mark is a mark or a result code, without the annotations of the format.
	Mark      string
	Wind      string
	MeetName  string
	Date      string
	EventKind api.EventKind
	// HasExtraCells is true if an unquoted delimiter has shifted the row's cells.
	HasExtraCells bool
}

// Parse identifies the format of content and returns its results, of which there is at least one.
func Parse(content []byte) (File, error) {
	document, err := tabular.Open(content)
	if err != nil {
		return File{}, err
	}
	file, err := parseDocument(document)
	switch {
	case err != nil:
		return File{}, err
	case len(file.Results) == 0:
		return File{}, errNoResults
	case len(file.Results) > tabular.MaxRowCount:
		return File{}, tabular.ErrTooManyRows
	default:
		return file, nil
	}
}

func parseDocument(document tabular.Document) (File, error) {
	if isHyTekReport(document.Text) {
		return File{Format: api.ResultFormatHytekReport, Results: parseHyTekReport(document.Text)}, nil
	}
	table, err := document.FindTable(func(row tabular.Row) []string {
		if isHyTekRecord(row) || isLynxHeader(row) {
			return nil
		}
		return listMissingSpreadsheetColumns(row)
	})
	if appErr, ok := errors.AsType[*apperror.Error](err); ok && len(appErr.Fields) == requiredColumnCount {
		return File{}, errUnknownFormat
	}
	switch {
	case err != nil:
		return File{}, err
	case isHyTekRecord(table.Header):
		results, err := parseHyTekExport(table)
		return File{Format: api.ResultFormatHytekDelimited, Results: results}, err
	case isLynxHeader(table.Header):
		return File{Format: api.ResultFormatFinishlynxLif, Results: parseLynxHeats(table)}, nil
	default:
		return File{Format: api.ResultFormatSpreadsheet, Results: parseSpreadsheet(table), UnreadSheetNames: table.UnreadSheetNames}, nil
	}
}

func joinWords(first, second string) string {
	return textutil.NormalizeLine(first + " " + second)
}

// parseInteger returns nil for text that is not an integer.
func parseInteger(text string) *int {
	value, err := strconv.Atoi(text)
	if err != nil {
		return nil
	}
	return &value
}
