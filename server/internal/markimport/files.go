// Package markimport matches result files to a club's athletes, disciplines and events, and stores
// their marks.
package markimport

import (
	"errors"
	"fmt"
	"maps"

	"splitline/server/internal/apperror"
	"splitline/server/internal/resultfile"
	"splitline/server/internal/tabular"
)

// MaxFileCount allows for one .lif file per heat of a large meet.
const MaxFileCount = 500

// ReadFiles parses each of contents. The error for an unreadable file has the field "file.<index>".
func ReadFiles(contents [][]byte) ([]resultfile.File, error) {
	files := make([]resultfile.File, len(contents))
	resultCount := 0
	for index, content := range contents {
		file, err := resultfile.Parse(content)
		if err != nil {
			return nil, addFileIndex(err, index)
		}
		if resultCount += len(file.Results); resultCount > tabular.MaxRowCount {
			return nil, tabular.ErrTooManyRows
		}
		files[index] = file
	}
	return files, nil
}

func addFileIndex(err error, fileIndex int) error {
	appErr, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		return err
	}
	indexedErr := apperror.New(appErr.Kind, appErr.Code, "file at index %d: %s", fileIndex, appErr.Message)
	indexedErr.Fields = map[string]string{fmt.Sprintf("file.%d", fileIndex): appErr.Code}
	maps.Copy(indexedErr.Fields, appErr.Fields)
	return indexedErr
}
