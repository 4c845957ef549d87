package tabular

import (
	"bytes"
	"fmt"
	"iter"
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	millisecondsPerDay = 24 * 60 * 60 * 1000
	// minDateSerial is 1927-05-18. No mark that a spreadsheet shows with a unit is this large.
	minDateSerial = 10_000
)

type workbook struct {
	file         *excelize.File
	has1904Dates bool
	// remainingTextBytes bounds the text of all cells, since many cells can name one long shared string.
	remainingTextBytes int
}

func listSheetSources(content []byte) ([]rowSource, error) {
	if err := checkArchiveLimits(content); err != nil {
		return nil, err
	}
	// With equal limits excelize creates no temporary files, so nothing needs to be closed.
	file, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxInflatedBytes, UnzipXMLSizeLimit: maxInflatedBytes})
	if err != nil {
		return nil, errDamagedWorkbook
	}
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, errDamagedWorkbook
	}
	book := &workbook{file: file, has1904Dates: properties.Date1904 != nil && *properties.Date1904, remainingTextBytes: maxInflatedBytes}
	var sources []rowSource
	for _, sheetName := range file.GetSheetList() {
		isVisible, err := file.GetSheetVisible(sheetName)
		if err != nil {
			return nil, errDamagedWorkbook
		}
		if isVisible {
			sources = append(sources, rowSource{sheetName: sheetName, rows: book.iterateRows(sheetName)})
		}
	}
	if len(sources) == 0 {
		return nil, errDamagedWorkbook
	}
	return sources, nil
}

func (w *workbook) iterateRows(sheetName string) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		displayedRows, displayedErr := w.file.Rows(sheetName)
		storedRows, storedErr := w.file.Rows(sheetName)
		if displayedErr != nil || storedErr != nil {
			yield(Row{}, errDamagedWorkbook)
			return
		}
		for rowNumber := 1; displayedRows.Next() && storedRows.Next(); rowNumber++ {
			cells, err := w.readCells(displayedRows, storedRows)
			if err != nil {
				yield(Row{}, err)
				return
			}
			if normalizeCells(cells) > 0 && !yield(Row{Number: rowNumber, Cells: cells}, nil) {
				return
			}
		}
		if displayedRows.Error() != nil {
			yield(Row{}, errDamagedWorkbook)
		}
	}
}

func (w *workbook) readCells(displayedRows, storedRows *excelize.Rows) ([]string, error) {
	cells, displayedErr := displayedRows.Columns()
	storedValues, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
	if displayedErr != nil || storedErr != nil {
		return nil, errDamagedWorkbook
	}
	if max(len(cells), len(storedValues)) > maxColumnCount {
		return nil, errTooManyColumns
	}
	for index := range min(len(cells), len(storedValues)) {
		if w.remainingTextBytes -= len(cells[index]); w.remainingTextBytes < 0 {
			return nil, errWorkbookTooLarge
		}
		cells[index] = invisibleCharacterRemover.Replace(w.formatCell(cells[index], storedValues[index]))
	}
	return cells, nil
}

// formatCell returns displayedText, unless the cell's number format hides part of storedValue:
// Excel shows 2:05.34 as 02:05.3, and a date in an order that depends on the reader's locale.
func (w *workbook) formatCell(displayedText, storedValue string) string {
	number, err := strconv.ParseFloat(storedValue, 64)
	if err != nil || displayedText == storedValue {
		return displayedText
	}
	if _, err := strconv.ParseFloat(strings.TrimSpace(displayedText), 64); err == nil {
		// 12 significant digits drop the binary noise of a value such as 12.300000000000001.
		return strconv.FormatFloat(number, 'g', 12, 64)
	}
	if date, err := excelize.ExcelDateToTime(number, w.has1904Dates); err == nil && number >= minDateSerial {
		return date.Format(time.DateOnly)
	}
	milliseconds := int(math.Round(number * millisecondsPerDay))
	if strings.Contains(displayedText, ":") && milliseconds%1000 > 0 {
		return fmt.Sprintf("%d:%02d.%03d", milliseconds/60_000, milliseconds/1000%60, milliseconds%1000)
	}
	return displayedText
}
