package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"splitline/server/internal/apperror"
	"splitline/server/internal/tabular"
)

// importForm is the multipart body of a roster or results import.
type importForm[Choices any] struct {
	files       [][]byte
	choices     Choices
	defaultRole string
}

func readImportForm[Choices any](reader *multipart.Reader, maxFileCount int) (importForm[Choices], error) {
	var form importForm[Choices]
	totalFileBytes := 0
	for {
		name, content, err := readImportPart(reader)
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return form, err
		}
		switch name {
		case "file":
			if len(form.files) == maxFileCount {
				return form, apperror.New(apperror.TooLarge, "too_many_import_files", "this import is limited to %d files", maxFileCount)
			}
			if totalFileBytes += len(content); totalFileBytes > tabular.MaxFileBytes {
				return form, tabular.ErrFileTooLarge
			}
			form.files = append(form.files, content)
		case "choices":
			if json.Unmarshal(content, &form.choices) != nil {
				return form, apperror.NewField(name, "invalid_value", "part choices is not JSON of the declared schema")
			}
		case "defaultRole":
			form.defaultRole = string(content)
		}
	}
	if len(form.files) == 0 {
		return form, apperror.NewField("file", "required", "the multipart body has no part named file")
	}
	return form, nil
}

// readImportPart returns io.EOF after the last part.
func readImportPart(reader *multipart.Reader) (name string, content []byte, err error) {
	part, err := reader.NextPart()
	if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the body was cut off.
		return "", nil, io.EOF
	}
	if err == nil {
		content, err = io.ReadAll(part)
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return "", nil, tabular.ErrFileTooLarge
	}
	if err != nil {
		return "", nil, apperror.New(apperror.Invalid, "invalid_request", "the multipart body is malformed or incomplete")
	}
	return part.FormName(), content, nil
}
