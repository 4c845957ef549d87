package tabular

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"regexp"
	"strings"
)

// separatorLinePattern matches the first line with which a file tells Excel its delimiter.
var separatorLinePattern = regexp.MustCompile(`^(?i)"?sep=([,;\t|])"?[,;\t ]*\n`)

func listDelimitedSources(text string) []rowSource {
	delimiters := ",;\t|"
	if match := separatorLinePattern.FindStringSubmatch(text); match != nil {
		text, delimiters = text[len(match[0]):], match[1]
	}
	// The final line end makes an unclosed quote in the last row span lines, like any other.
	text += "\n"
	var sources []rowSource
	for _, delimiter := range delimiters {
		if len(sources) == 0 || strings.ContainsRune(text, delimiter) {
			sources = append(sources, rowSource{rows: iterateDelimitedRows(text, delimiter)})
		}
	}
	return sources
}

func iterateDelimitedRows(text string, delimiter rune) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		reader := newCSVReader(text, delimiter)
		// People leave marks such as 5'10" unquoted.
		reader.LazyQuotes = true
		lineBreaksInCells := 0
		for {
			startOffset := reader.InputOffset()
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if err != nil {
				yield(Row{}, fmt.Errorf("read record at offset %d: %w", startOffset, err))
				return
			}
			lineNumber, _ := reader.FieldPos(0)
			rowNumber := lineNumber - lineBreaksInCells
			lineBreakCount := countLineBreaks(cells)
			lineBreaksInCells += lineBreakCount
			// With LazyQuotes, an unclosed quote would silently absorb the following rows.
			if lineBreakCount > 0 && !isWellQuoted(text[startOffset:reader.InputOffset()], delimiter) {
				yield(Row{}, newUnclosedQuoteError(rowNumber))
				return
			}
			usedCount := normalizeCells(cells)
			if usedCount > maxColumnCount {
				yield(Row{}, errTooManyColumns)
				return
			}
			if usedCount > 0 && !yield(Row{Number: rowNumber, Cells: cells[:min(len(cells), maxColumnCount)]}, nil) {
				return
			}
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// TrimLeadingSpace would also remove the tabs around empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func isWellQuoted(record string, delimiter rune) bool {
	_, err := newCSVReader(record, delimiter).Read()
	return err == nil
}

func countLineBreaks(cells []string) (count int) {
	for _, cell := range cells {
		count += strings.Count(cell, "\n")
	}
	return count
}
