package tabular

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"path"
	"slices"
)

// checkArchiveLimits refuses an oversized workbook before any of its XML is parsed.
func checkArchiveLimits(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	if err := checkInflatedSize(archive); err != nil {
		return err
	}
	return checkRowCounts(archive)
}

// checkInflatedSize trusts the declared sizes, because archive/zip fails an entry that exceeds its own.
func checkInflatedSize(archive *zip.Reader) error {
	remainingBytes := uint64(maxInflatedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return errWorkbookTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

// checkRowCounts fails if every sheet with values has too many rows. Otherwise the table may be on
// a smaller sheet, and readRowsUnder enforces the limit.
func checkRowCounts(archive *zip.Reader) error {
	var rowCounts []int
	for _, entry := range archive.File {
		if path.Dir(entry.Name) != "xl/worksheets" || path.Ext(entry.Name) != ".xml" {
			continue
		}
		sheetXML, err := readEntry(entry)
		if err != nil {
			return errDamagedWorkbook
		}
		if rowCount := countRowsWithValues(sheetXML); rowCount > 0 {
			rowCounts = append(rowCounts, rowCount)
		}
	}
	if len(rowCounts) > 0 && slices.Min(rowCounts) > maxTitleRowCount+1+MaxRowCount {
		return ErrTooManyRows
	}
	return nil
}

func readEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(reader)
	return content, errors.Join(err, reader.Close())
}

// countRowsWithValues omits rows that have only formatting, or formulas with an empty result.
func countRowsWithValues(sheetXML []byte) (rowCount int) {
	for row := range bytes.SplitSeq(sheetXML, []byte("</row>")) {
		if bytes.Count(row, []byte("</v>")) > bytes.Count(row, []byte("<v></v>")) || bytes.Contains(row, []byte("</t>")) {
			rowCount++
		}
	}
	return rowCount
}
