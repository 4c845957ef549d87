package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
)

// Client sends requests to a Server.
type Client struct {
	Token  string
	server *Server
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Form is a multipart request body. Its fields precede its files.
type Form struct {
	Fields map[string]string
	Files  []File
}

// File is a multipart part named "file".
type File struct {
	Name    string
	Content []byte
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends the request that NewRequest builds.
func (c *Client) Send(method, path string, body any) Response {
	return c.Do(c.NewRequest(method, path, body))
}

// NewRequest builds a request with c's token. body is nil, a Form, the []byte of a JSON body, or
// a value to encode as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	t := c.server.t
	content, contentType := encodeBody(t, body)
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request and reads its response.
func (c *Client) Do(request *http.Request) Response {
	t := c.server.t
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
}

func encodeBody(t testing.TB, body any) (content []byte, contentType string) {
	switch body := body.(type) {
	case nil:
		return nil, ""
	case []byte:
		return body, "application/json"
	case Form:
		return encodeForm(t, body)
	default:
		content, err := json.Marshal(body)
		require.NoError(t, err)
		return content, "application/json"
	}
}

func encodeForm(t testing.TB, form Form) (content []byte, contentType string) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range form.Fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	for _, file := range form.Files {
		part, err := writer.CreateFormFile("file", file.Name)
		require.NoError(t, err)
		_, err = part.Write(file.Content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType()
}

// RequireSuccess fails the test unless r has a 2xx status.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError fails the test unless r has expectedStatus and expectedCode, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "response body: %s", r.Body)
	return body
}

// Decode returns the JSON body of a successful response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
