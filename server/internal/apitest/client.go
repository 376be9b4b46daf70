package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/model"
)

// Object is a JSON object, for request bodies.
type Object = map[string]any

// Client sends requests as one user, or anonymously. Its requests may run on any goroutine.
type Client struct {
	User  model.User
	Token string

	server *Server
	header http.Header
}

// WithHeader returns a copy of the client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

// WithToken returns a copy of the client that uses a session token.
func (c *Client) WithToken(token string) *Client {
	copied := c.WithHeader("Authorization", "Bearer "+token)
	copied.Token = token
	return copied
}

// WithServer returns a copy of the client that talks to another instance.
func (c *Client) WithServer(server *Server) *Client {
	copied := *c
	copied.server = server
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request. See Send for body.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request. See Send for body.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request. See Send for body.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Upload posts a multipart form with the text fields, followed by content as the field "file".
func (c *Client) Upload(path string, fields map[string]string, fileName string, content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Post(path, &body)
}

// Send sends a request and checks the response against the contract. body is nil, an io.Reader to
// send as it is, or a value to encode as JSON. If the request cannot be sent, the test fails and
// the status is 0.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+strings.TrimPrefix(path, PublicURL), encodeBody(t, body))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}

	received, err := c.server.httpClient.Do(request)
	if err != nil {
		t.Errorf("%s %s: %v", method, path, err)
		return &Response{t: t}
	}
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	response := &Response{Status: received.StatusCode, Header: received.Header, Body: content, t: t}
	if err == nil {
		err = checkContract(request, response)
	}
	if err != nil {
		t.Errorf("%s %s answered %d: %v", method, path, response.Status, err)
	}
	return response
}

func encodeBody(t testing.TB, body any) io.Reader {
	t.Helper()
	if reader, isReader := body.(io.Reader); isReader || body == nil {
		return reader
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return bytes.NewReader(encoded)
}
