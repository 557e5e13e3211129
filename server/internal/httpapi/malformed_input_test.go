package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/internal/requestbody"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data"
)

// value is a parameter or a field, as text and as JSON.
type value struct {
	text, json string
	// isExtreme marks a well-formed value, which the server may accept.
	isExtreme bool
}

func newString(text string) value {
	// The JSON encoder would replace invalid UTF-8.
	return value{text: text, json: `"` + strings.ReplaceAll(text, "\x00", `\u0000`) + `"`}
}

func newLiteral(text string) value { return value{text: text, json: text} }

func markExtreme(values ...value) []value {
	return lo.Map(values, func(v value, _ int) value { return value{text: v.text, json: v.json, isExtreme: true} })
}

// listBadValues returns the malformed and extreme values of a schema.
func listBadValues(schema *openapi3.Schema) []value {
	values := []value{newString("a\x00b"), newString("a\xff\xc0"), newString(strings.Repeat("x", 20_000))}
	switch {
	case schema.Type.Is("integer"):
		values = append(values, newLiteral("-1"), newLiteral("1.5"), newLiteral("1e400"), newLiteral("9223372036854775808"))
		return append(values, markExtreme(newLiteral("2147483648"), newLiteral("9223372036854775807"), newLiteral("1e18"))...)
	case schema.Type.Is("array"):
		item := `[{"userId":"%s","offset":%s}]`
		return append(values, newLiteral("[null]"), newLiteral("[{}]"), newLiteral(fmt.Sprintf(item, "x", "0")),
			newLiteral(fmt.Sprintf(item, uuid.Nil, "65536")), newLiteral(fmt.Sprintf(item, uuid.Nil, "1e30")))
	case schema.Format == "uuid":
		return append(append(values, newString("123")), markExtreme(newString(uuid.Nil.String()), newString(uuid.Max.String()))...)
	case schema.Format == "date-time":
		return append(append(values, newString("2027-02-30T00:00:00Z")),
			markExtreme(newString("0000-01-01T00:00:00+23:59"), newString("9999-12-31T23:59:59.999999999-23:59"))...)
	case schema.Type.Is("string"):
		return append(values, markExtreme(newString("0000-W00"), newString("9999-W52"), newString("'?@x%s"), value{text: ".", json: `"\ud800"`})...)
	default:
		return append(values, newLiteral("2"))
	}
}

// request is a call of one operation, built from values by name.
type request struct {
	description string
	isExtreme   bool
	path        string
	contentType string
	body        []byte
}

// operation builds the requests of one operation of the contract.
type operation struct {
	*openapi3.Operation
	path string
	// validValues has a value for each required parameter and field.
	validValues map[string]value
}

func (o operation) getBodySchema() (contentType string, schema *openapi3.Schema) {
	if o.RequestBody != nil {
		for contentType, content := range o.RequestBody.Value.Content {
			return contentType, content.Schema.Value
		}
	}
	return "", &openapi3.Schema{}
}

// buildRequest returns the valid request with overrides applied.
func (o operation) buildRequest(overrides map[string]value) request {
	values := lo.Assign(o.validValues, overrides)
	built, query := request{path: o.path}, url.Values{}
	for _, parameter := range o.Parameters {
		switch name := parameter.Value.Name; {
		case parameter.Value.In == openapi3.ParameterInPath:
			built.path = strings.ReplaceAll(built.path, "{"+name+"}", url.PathEscape(values[name].text))
		case parameter.Value.Required || lo.HasKey(overrides, name) || name == "leagueId":
			query.Set(name, values[name].text)
		}
	}
	built.path += "?" + query.Encode()

	contentType, schema := o.getBodySchema()
	fields := lo.PickBy(values, func(name string, _ value) bool {
		return lo.HasKey(schema.Properties, name) && (lo.Contains(schema.Required, name) || lo.HasKey(overrides, name))
	})
	switch contentType {
	case jsonType:
		members := lo.MapToSlice(fields, func(name string, v value) string { return `"` + name + `":` + v.json })
		built.body, built.contentType = []byte("{"+strings.Join(members, ",")+"}"), jsonType
	case multipartType:
		texts := lo.MapValues(fields, func(v value, _ string) string { return v.text })
		built.body, built.contentType = requestbody.Encode(requestbody.Form{Image: []byte(texts["image"]), Fields: lo.OmitByKeys(texts, []string{"image"})})
	}
	return built
}

// listBadRequests returns requests that each depart from the valid one in one respect.
func (o operation) listBadRequests() []request {
	var requests []request
	addValues := func(name string, values []value) {
		for _, v := range values {
			built := o.buildRequest(map[string]value{name: v})
			built.description, built.isExtreme = fmt.Sprintf("%s = %.40q", name, v.json), v.isExtreme
			requests = append(requests, built)
		}
	}
	for _, parameter := range o.Parameters {
		addValues(parameter.Value.Name, listBadValues(parameter.Value.Schema.Value))
	}
	contentType, schema := o.getBodySchema()
	// The server reads authorizationCode only for Apple.
	for name, property := range lo.OmitByKeys(schema.Properties, []string{"authorizationCode"}) {
		addValues(name, listBadValues(property.Value))
		if contentType == jsonType {
			addValues(name, []value{newLiteral("null"), newLiteral(`{"a":[]}`)})
		}
	}

	valid := o.buildRequest(nil)
	requests = append(requests, request{description: "broken query", path: valid.path + "&limit=%zz", contentType: valid.contentType, body: valid.body})
	if contentType == "" {
		return requests
	}
	for _, body := range listBadBodies(contentType, valid.body) {
		requests = append(requests, request{description: fmt.Sprintf("body %.40q", body), path: valid.path, contentType: valid.contentType, body: body})
	}
	otherType := lo.Ternary(contentType == jsonType, "application/yaml", jsonType)
	for _, badType := range []string{"", ";", "text/plain", otherType, multipartType, multipartType + "; boundary=other"} {
		requests = append(requests, request{description: "content type " + badType, path: valid.path, contentType: badType, body: valid.body})
	}
	return requests
}

func listBadBodies(contentType string, valid []byte) [][]byte {
	bodies := [][]byte{nil, valid[:len(valid)/2], {0xff, 0xfe, 0}}
	if contentType == multipartType {
		withoutLastBoundary := valid[:bytes.LastIndex(valid, []byte("\r\n--"))]
		return append(bodies, withoutLastBoundary, bytes.ReplaceAll(valid, []byte("Content-Disposition:"), []byte("\x00")))
	}
	return append(bodies, []byte("null"), []byte("[]"), lo.Must(json.Marshal(string(valid))), bytes.Repeat([]byte("["), 60_000),
		[]byte(`{"unknown":1}`), []byte(string(valid)+"}"))
}
