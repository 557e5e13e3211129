package seed

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"

	"sweatproof/server/internal/requestbody"
)

// send makes a request as sender. body goes through requestbody.Encode.
func send[Result any](s *seeder, sender member, method, path string, body any) (result Result) {
	if s.err != nil {
		return result
	}
	content, contentType := requestbody.Encode(body)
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
