// Package requestbody encodes API requests for the tests, the seed and the benchmarks.
package requestbody

import (
	"bytes"
	"encoding/json"
	"mime/multipart"

	"github.com/samber/lo"
)

// Form is a multipart body whose image follows its fields.
type Form struct {
	Image  []byte
	Fields map[string]string
}

// Encode encodes a Form as multipart, takes a []byte for encoded JSON, and
// encodes any other non-nil body as JSON.
func Encode(body any) (content []byte, contentType string) {
	switch typed := body.(type) {
	case nil:
		return nil, ""
	case []byte:
		return typed, "application/json"
	case Form:
		var buffer bytes.Buffer
		form := multipart.NewWriter(&buffer)
		for name, value := range typed.Fields {
			lo.Must0(form.WriteField(name, value))
		}
		lo.Must(lo.Must(form.CreateFormFile("image", "photo.jpg")).Write(typed.Image))
		lo.Must0(form.Close())
		return buffer.Bytes(), form.FormDataContentType()
	default:
		return lo.Must(json.Marshal(body)), "application/json"
	}
}
