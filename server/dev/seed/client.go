package seed

import (
	"bytes"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/samber/lo"
)

// upload is a multipart body whose image follows its fields.
type upload struct {
	fields map[string]string
	image  []byte
}

// send makes a request as sender. body is nil, an upload or a value to encode as JSON.
func send[Result any](s *seeder, sender member, method, path string, body any) (result Result) {
	if s.err != nil {
		return result
	}
	content, contentType := encodeBody(body)
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+s.credentials[sender].AccessToken)
	response := httptest.NewRecorder()
	s.Handler.ServeHTTP(response, request)
	if response.Code >= http.StatusBadRequest {
		s.err = fmt.Errorf("%s %s as %s returned %d: %s", method, path, sender.name, response.Code, response.Body)
	} else if response.Code != http.StatusNoContent {
		s.err = json.Unmarshal(response.Body.Bytes(), &result)
	}
	return result
}

func encodeBody(body any) (content []byte, contentType string) {
	switch body := body.(type) {
	case nil:
		return nil, ""
	case upload:
		var buffer bytes.Buffer
		form := multipart.NewWriter(&buffer)
		for name, value := range body.fields {
			lo.Must0(form.WriteField(name, value))
		}
		lo.Must(lo.Must(form.CreateFormFile("image", "image.jpg")).Write(body.image))
		lo.Must0(form.Close())
		return buffer.Bytes(), form.FormDataContentType()
	default:
		return lo.Must(json.Marshal(body)), "application/json"
	}
}
