package tabular

import (
	"fmt"
	"strings"

	"splitline/server/internal/apperror"
)

// The limits of one import.
const (
	MaxFileBytes = 5 << 20
	MaxRowCount  = 20_000

	maxColumnCount   = 500
	maxCellLength    = 10_000
	maxInflatedBytes = 32 << 20
)

// The errors for input above a limit.
var (
	ErrFileTooLarge = apperror.New(apperror.TooLarge, "import_too_large", "an import is limited to %d bytes", MaxFileBytes)
	ErrTooManyRows  = apperror.New(apperror.TooLarge, "too_many_rows", "an import is limited to %d rows", MaxRowCount)

	errTooManyColumns   = apperror.New(apperror.TooLarge, "too_many_columns", "a row is limited to %d columns", maxColumnCount)
	errWorkbookTooLarge = apperror.New(apperror.TooLarge, "workbook_too_large", "the workbook inflates to more than %d bytes", maxInflatedBytes)
)

var (
	errEmptyFile       = apperror.New(apperror.Invalid, "file_has_no_content", "the file is empty")
	errNoRows          = apperror.New(apperror.Invalid, "no_rows", "the file has no rows under its header")
	errBinaryFile      = apperror.New(apperror.Invalid, "binary_file", "the file is neither text nor an .xlsx workbook")
	errPDFFile         = apperror.New(apperror.Invalid, "pdf_file", "the file is a PDF document, not text or an .xlsx workbook")
	errLegacyWorkbook  = apperror.New(apperror.Invalid, "legacy_workbook", "the file is an .xls or password-protected workbook")
	errDamagedWorkbook = apperror.New(apperror.Invalid, "damaged_workbook", "the file is a damaged .xlsx workbook or another kind of ZIP archive")
)

// NewMissingColumnsError returns the error missing_columns with one field for each of columns.
func NewMissingColumnsError(columns []string) error {
	err := apperror.New(apperror.Invalid, "missing_columns", "the header lacks the columns: %s", strings.Join(columns, ", "))
	err.Fields = map[string]string{}
	for _, column := range columns {
		err.Fields[column] = "required"
	}
	return err
}

func newCellTooLongError(rowNumber int) error {
	return apperror.NewField(getRowField(rowNumber), "cell_too_long", "row %d has a cell of more than %d characters", rowNumber, maxCellLength)
}

func getRowField(rowNumber int) string { return fmt.Sprintf("row.%d", rowNumber) }

func newUnclosedQuoteError(rowNumber int) error {
	return apperror.NewField(getRowField(rowNumber), "unclosed_quote", "row %d has a quoted cell without a closing quote", rowNumber)
}
