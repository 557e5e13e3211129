package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"sweatproof/server/internal/media"
)

const (
	maxJSONBytes = 64 << 10
	// maxMultipartBytes leaves room for the form fields beside the image.
	maxMultipartBytes = media.MaxUploadBytes + maxJSONBytes
)

// operationIndex finds an operation of the contract by the route that Gin matched.
type operationIndex map[string]*routers.Route

func indexOperations(contract *openapi3.T) operationIndex {
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			index[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: contract, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return index
}

func (index operationIndex) findRoute(c *gin.Context) *routers.Route {
	return index[c.Request.Method+" "+c.FullPath()]
}

// validateRequests limits a request's size and checks it against openapi.yaml,
// which also fills in the defaults of its parameters.
func validateRequests(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := operations.findRoute(c)
		body := route.Operation.RequestBody
		isUpload := body != nil && body.Value.Content.Get("multipart/form-data") != nil
		maxBytes := int64(maxJSONBytes)
		if isUpload {
			maxBytes = maxMultipartBytes
		}
		if c.Request.ContentLength > maxBytes {
			abortWithRequestError(c, &http.MaxBytesError{Limit: maxBytes})
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
		if err := checkEncoding(c.Request, body != nil && !isUpload); err != nil {
			abortWithRequestError(c, err)
			return
		}

		options := &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			// readUpload validates a form; this validator would buffer a second copy.
			ExcludeRequestBody: isUpload,
			// Without it, a key in another letter case would reach the handler unvalidated.
			KeepValidatedValue: true,
		}
		options.WithCustomSchemaErrorFunc(formatSchemaError)
		pathParams := make(map[string]string, len(c.Params))
		for _, param := range c.Params {
			pathParams[param.Key] = param.Value
		}
		input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: pathParams, Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
			abortWithRequestError(c, err)
		}
	}
}

// checkEncoding refuses what Go's decoders would silently alter: they drop a
// malformed query parameter and whatever follows a JSON value, and replace
// invalid UTF-8 with U+FFFD.
func checkEncoding(request *http.Request, hasJSONBody bool) error {
	if _, err := url.ParseQuery(request.URL.RawQuery); err != nil {
		return fmt.Errorf("the query is malformed: %w", err)
	}
	if !hasJSONBody {
		return nil
	}
	content, err := io.ReadAll(request.Body)
	switch {
	case err != nil:
		return err
	case !utf8.Valid(content):
		return errors.New("the request body is not valid UTF-8")
	case !json.Valid(content):
		return errors.New("the request body is not valid JSON")
	}
	request.Body = io.NopCloser(bytes.NewReader(content))
	return nil
}

// formatSchemaError replaces a message that would repeat the schema and the value.
func formatSchemaError(err *openapi3.SchemaError) string {
	return strings.TrimSpace(strings.Join(err.JSONPointer(), ".") + " " + err.Reason)
}
