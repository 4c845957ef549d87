package apitest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// NewImportForm returns the body of a roster or results import. It panics if choices cannot be
// encoded as JSON.
func NewImportForm(choices any, fileContents ...string) Form {
	encodedChoices, err := json.Marshal(choices)
	if err != nil {
		panic(err)
	}
	form := Form{Fields: map[string]string{"choices": string(encodedChoices)}}
	for _, content := range fileContents {
		form.Files = append(form.Files, File{Name: "upload", Content: []byte(content)})
	}
	return form
}

// ReadFixture returns the bytes of fileName in the package's testdata directory.
func ReadFixture(t testing.TB, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return string(content)
}
