// Package tabular finds a table in an uploaded text file or .xlsx workbook.
package tabular

import (
	"bytes"
	"iter"
	"strings"

	"github.com/editorconfig-checker/editorconfig-checker/v3/pkg/encoding"
)

var lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// invisibleCharacterRemover deletes zero-width spaces, direction marks and soft hyphens, which
// arrive with pasted text.
var invisibleCharacterRemover = strings.NewReplacer("\ufeff", "", "\u200b", "", "\u200e", "", "\u200f", "", "\u00ad", "")

// Document is an opened file.
type Document struct {
	// Text is the content of a text file, with "\n" line ends. It is empty for a workbook.
	Text    string
	sources []rowSource
}

// rowSource is one way to read a Document: a sheet of a workbook, or text with one delimiter.
type rowSource struct {
	sheetName string
	// rows omits empty rows.
	rows iter.Seq2[Row, error]
}

// Open identifies the kind of file by content, because file names and media types are unreliable.
func Open(content []byte) (Document, error) {
	switch {
	case bytes.HasPrefix(content, []byte("PK\x03\x04")):
		sources, err := listSheetSources(content)
		return Document{sources: sources}, err
	case bytes.HasPrefix(content, []byte("\xd0\xcf\x11\xe0")):
		return Document{}, errLegacyWorkbook
	case bytes.HasPrefix(content, []byte("%PDF-")):
		return Document{}, errPDFFile
	default:
		return openText(content)
	}
}

func openText(content []byte) (Document, error) {
	text, charset, err := encoding.Decode(content)
	text = invisibleCharacterRemover.Replace(lineEndNormalizer.Replace(text))
	if strings.TrimSpace(text) == "" {
		return Document{}, errEmptyFile
	}
	if err != nil || charset == encoding.BinaryData {
		return Document{}, errBinaryFile
	}
	return Document{Text: text, sources: listDelimitedSources(text)}, nil
}
