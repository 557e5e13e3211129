package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

var getContractRouter = sync.OnceValue(func() routers.Router {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	return lo.Must(gorillamux.NewRouter(lo.Must(api.LoadContract())))
})

// httpClient leaves no idle connection for a server's shutdown to wait on.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: frameTimeout}}

// Client calls the API, anonymously while Token is empty.
type Client struct {
	ID     uuid.UUID
	Token  string
	Server *Server
	// Header is added to every request.
	Header http.Header
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RawBody is a body that is sent as it is.
type RawBody struct {
	ContentType string
	Content     io.Reader
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send encodes body with requestbody.Encode. It is safe to call from several goroutines.
func (c *Client) Send(method, path string, body any) Response {
	c.Server.t.Helper()
	response, err := c.TrySend(method, path, body)
	assert.NoError(c.Server.t, err)
	return response
}

// TrySend is Send for a connection that may fail.
func (c *Client) TrySend(method, path string, body any) (Response, error) {
	t := c.Server.t
	t.Helper()
	encoded, isEncoded := body.(RawBody)
	if !isEncoded {
		content, contentType := requestbody.Encode(body)
		encoded = RawBody{ContentType: contentType, Content: bytes.NewReader(content)}
	}
	request := lo.Must(http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, encoded.Content))
	request.Header.Set("Content-Type", encoded.ContentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{t: t}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return Response{t: t}, err
	}
	result := Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
	assert.NoError(t, result.validate(request), "%s %s departs from openapi.yaml", method, path)
	return result, nil
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %s", r.Status, r.Body)
}

// RequireError fails the test unless the response is the given failure.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s", r.Body)
	var failure api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &failure))
	require.Equal(r.t, expectedCode, failure.Code, failure.Message)
}

// RequireNotFound is RequireError for a missing or inaccessible resource.
func (r Response) RequireNotFound() {
	r.t.Helper()
	r.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

// Decode returns the body of a successful response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls send count times in parallel and returns the responses by index.
func SendConcurrently(count int, send func(index int) Response) []Response {
	responses := make([]Response, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses by status.
func CountStatuses(responses []Response) map[int]int {
	return lo.CountValuesBy(responses, func(response Response) int { return response.Status })
}

func (r Response) validate(request *http.Request) error {
	route, pathParams, _ := getContractRouter().FindRoute(request)
	if route == nil {
		return nil // A web page, which the contract does not cover.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body))
}
