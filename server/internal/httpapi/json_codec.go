package httpapi

import (
	"encoding/json"
	"io"

	fastjson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec of the generated code is global and not synchronised, so it is set before any server starts.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with go-json, for speed. Requests are untrusted, so encoding/json decodes them.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return fastjson.NewEncoder(w).Encode(value)
}

func (jsonCodec) UnmarshalRead(r io.Reader, value any) error {
	return json.NewDecoder(r).Decode(value)
}
