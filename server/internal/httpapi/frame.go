package httpapi

import (
	"encoding/json"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"sweatproof/server/api"
)

// getSendFrameSchema cannot fail: RegisterOperations has loaded the same contract.
var getSendFrameSchema = sync.OnceValue(func() *openapi3.Schema {
	return lo.Must(api.LoadContract()).Components.Schemas["SendFrame"].Value
})

// parseFrame checks a client's frame against openapi.yaml and decodes it.
func parseFrame(data []byte) (api.SendFrame, error) {
	var document any
	var frame api.SendFrame
	err := json.Unmarshal(data, &document)
	if err == nil {
		err = getSendFrameSchema().VisitJSON(document, openapi3.SetSchemaErrorMessageCustomizer(formatSchemaError))
	}
	if err == nil {
		err = json.Unmarshal(data, &frame)
	}
	if err != nil {
		return api.SendFrame{}, toRequestError(err)
	}
	return frame, nil
}
