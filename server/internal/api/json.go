package api

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// responseCodec encodes routes and corridors about twice as fast as encoding/json, to the same bytes.
// Decoding, which handles untrusted input, stays with encoding/json.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) { return json.Marshal(value) }

// The codec of the generated handlers is global.
func init() { runtime.SetJSONCodec(responseCodec{}) }
