package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/dev/apitest"
)

// getEncoded sets Accept-Encoding, which stops the HTTP client from decoding the response.
func getEncoded(member apitest.Member, path string) apitest.Response {
	request := member.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", "zstd, gzip")
	return member.Do(request)
}

func TestLargeResponseIsGzipped(t *testing.T) {
	t.Parallel()
	response := getEncoded(apitest.NewClub(t).Coach, "/disciplines")
	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Contains(t, string(content), `"key":"100m"`)
}

func TestSmallErrorResponseIsNotCompressed(t *testing.T) {
	t.Parallel()
	getEncoded(apitest.NewClub(t).Athlete, "/messages").RequireError(http.StatusForbidden, "access_denied")
}
