// Package glbtest builds small GLB files for tests.
package glbtest

import (
	"encoding/binary"
	"encoding/json"
	"errors"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// triangle has the corners (0,0,0), (2,0,0) and (0,4,0), and 8-bit indices.
const triangle = `{
	"asset": {"version": "2.0"},
	"scenes": [{"nodes": [0]}],
	"nodes": [{"mesh": 0}],
	"meshes": [{"primitives": [{"attributes": {"POSITION": 0}, "indices": 1}]}],
	"accessors": [
		{"bufferView": 0, "componentType": 5126, "type": "VEC3", "count": 3, "min": [0, 0, 0], "max": [2, 4, 0]},
		{"bufferView": 1, "byteOffset": 1, "componentType": 5121, "type": "SCALAR", "count": 3}
	],
	"bufferViews": [{"buffer": 0, "byteLength": 36}, {"buffer": 0, "byteOffset": 36, "byteLength": 4}],
	"buffers": [{"byteLength": 40}]
}`

// BuildTriangle is EncodeTriangle that must succeed.
func BuildTriangle(t testing.TB, overrides string, paddingByteCount int) []byte {
	t.Helper()
	content, err := EncodeTriangle(overrides, paddingByteCount)
	require.NoError(t, err)
	return content
}

// EncodeTriangle returns a model of one triangle with the indices 2, 0, 1. The members of the JSON
// object overrides replace those of its document, and paddingByteCount zeros follow its geometry.
func EncodeTriangle(overrides string, paddingByteCount int) ([]byte, error) {
	var document, replacements map[string]json.RawMessage
	if err := errors.Join(json.Unmarshal([]byte(triangle), &document), json.Unmarshal([]byte(overrides), &replacements)); err != nil {
		return nil, err
	}
	maps.Copy(document, replacements)
	encoded, err := json.Marshal(document)
	if err != nil {
		return nil, err
	}
	encoded = append(encoded, strings.Repeat(" ", -len(encoded)&3)...)

	geometry, err := binary.Append(nil, binary.LittleEndian, []float32{0, 0, 0, 2, 0, 0, 0, 4, 0})
	if err != nil {
		return nil, err
	}
	geometry = append(append(geometry, 0, 2, 0, 1), make([]byte, paddingByteCount)...)

	body := appendChunk(appendChunk(nil, "JSON", encoded), "BIN\x00", geometry)
	header := binary.LittleEndian.AppendUint32([]byte("glTF\x02\x00\x00\x00"), uint32(12+len(body)))
	return append(header, body...), nil
}

func appendChunk(body []byte, chunkType string, content []byte) []byte {
	body = binary.LittleEndian.AppendUint32(body, uint32(len(content)))
	return append(append(body, chunkType...), content...)
}
