package glb

import (
	"bytes"
	"encoding/binary"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/media/glb/glbtest"
)

func readBytes(content []byte) (*Model, error) {
	return Read(bytes.NewReader(content), int64(len(content)))
}

func normalizeTriangle(t *testing.T, overrides string) *Model {
	t.Helper()
	model, err := readBytes(glbtest.BuildTriangle(t, overrides, 0))
	require.NoError(t, err)
	var output bytes.Buffer
	require.NoError(t, model.WriteNormalized(&output))
	normalized, err := readBytes(output.Bytes())
	require.NoError(t, err)
	return normalized
}

func TestReadAppliesNodeTransformsToTheBoundingBox(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		nodes                        string
		expectedSize, expectedCenter []float64
	}{
		"no transform":   {`[{"mesh": 0}]`, []float64{2, 4, 0}, []float64{1, 2, 0}},
		"negative scale": {`[{"mesh": 0, "scale": [-3, 1, 1]}]`, []float64{6, 4, 0}, []float64{-3, 2, 0}},
		"rotation":       {`[{"mesh": 0, "rotation": [0, 0, 0.70710678, 0.70710678]}]`, []float64{4, 2, 0}, []float64{-2, 1, 0}},
		"matrix":         {`[{"mesh": 0, "matrix": [1,0,0,0, 0,0,1,0, 0,-1,0,0, 5,0,0,1]}]`, []float64{2, 0, 4}, []float64{6, 0, 2}},
		"nested nodes":   {`[{"children": [1], "scale": [2, 2, 2]}, {"mesh": 0, "translation": [0, 0, 3]}]`, []float64{4, 8, 0}, []float64{2, 4, 6}},
		"unused node":    {`[{"mesh": 0}, {"mesh": 0, "translation": [9, 9, 9]}]`, []float64{2, 4, 0}, []float64{1, 2, 0}},
	}
	for name, testCase := range cases {
		model, err := readBytes(glbtest.BuildTriangle(t, `{"nodes": `+testCase.nodes+`}`, 0))

		require.NoError(t, err, name)
		assert.InDeltaSlice(t, testCase.expectedSize, model.Size[:], 1e-6, name)
		assert.InDeltaSlice(t, testCase.expectedCenter, model.Center[:], 1e-6, name)
	}
}

func TestReadNamesUnsupportedExtensions(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"KHR_draco_mesh_compression": `{"extensionsRequired": ["KHR_materials_unlit", "KHR_draco_mesh_compression"]}`,
		"EXT_texture_webp":           `{"textures": [{"source": 0}], "images": [{"bufferView": 0, "mimeType": "image/webp"}]}`,
		"KHR_mesh_quantization":      `{"meshes": [{"primitives": [{"attributes": {"POSITION": 1}}]}]}`,
	}
	for expected, overrides := range cases {
		_, err := readBytes(glbtest.BuildTriangle(t, overrides, 0))

		var actual *UnsupportedExtensionsError
		require.ErrorAs(t, err, &actual, expected)
		assert.Equal(t, []string{expected}, actual.Extensions)
	}
}

func TestReadAcceptsOptionalExtensions(t *testing.T) {
	t.Parallel()
	_, err := readBytes(glbtest.BuildTriangle(t, `{"extensionsUsed": ["KHR_materials_clearcoat"]}`, 0))

	assert.NoError(t, err)
}

func TestReadRejectsExternalResources(t *testing.T) {
	t.Parallel()
	for _, overrides := range []string{`{"images": [{"uri": "skin.png"}]}`, `{"buffers": [{"uri": "mesh.bin", "byteLength": 40}]}`} {
		_, err := readBytes(glbtest.BuildTriangle(t, overrides, 0))

		assert.ErrorIs(t, err, ErrExternalResource, overrides)
	}
}

func TestReadRejectsInvalidDocuments(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"glTF 1":              `{"asset": {"version": "1.0"}}`,
		"node cycle":          `{"nodes": [{"mesh": 0, "children": [1]}, {"children": [0]}]}`,
		"missing node":        `{"scenes": [{"nodes": [7]}]}`,
		"missing mesh":        `{"nodes": [{"mesh": 7}]}`,
		"negative index":      `{"nodes": [{"mesh": -1}]}`,
		"empty scene":         `{"scenes": [{}]}`,
		"infinite size":       `{"nodes": [{"mesh": 0, "scale": [1e308, 1e308, 1]}]}`,
		"view past buffer":    `{"buffers": [{"byteLength": 20}]}`,
		"buffer past chunk":   `{"buffers": [{"byteLength": 4000}]}`,
		"accessor past view":  `{"bufferViews": [{"byteLength": 12}, {"byteLength": 4}]}`,
		"oversized JSON":      `{"extras": "` + strings.Repeat("x", maxJSONByteCount) + `"}`,
		"missing sampler key": `{"animations": [{"samplers": [{"input": 7, "output": 0}]}]}`,
	}
	for name, overrides := range cases {
		_, err := readBytes(glbtest.BuildTriangle(t, overrides, 0))

		assert.ErrorIs(t, err, ErrInvalid, name)
	}
}

func TestReadRejectsTruncatedFiles(t *testing.T) {
	t.Parallel()
	content := glbtest.BuildTriangle(t, `{}`, 0)
	for byteCount := range content {
		_, err := readBytes(content[:byteCount])

		require.ErrorIs(t, err, ErrInvalid, "%d bytes", byteCount)
	}
}

func TestWriteNormalizedWidensByteIndices(t *testing.T) {
	t.Parallel()
	model := normalizeTriangle(t, `{}`)

	indices := model.document.Accessors[1]
	view := model.document.BufferViews[*indices.BufferView]
	actual := make([]uint16, indices.Count)
	reader := io.NewSectionReader(model.container.binary, int64(view.ByteOffset+indices.ByteOffset), int64(view.ByteLength))
	require.NoError(t, binary.Read(reader, binary.LittleEndian, actual))
	assert.Equal(t, componentUnsignedShort, indices.ComponentType)
	assert.Equal(t, []uint16{2, 0, 1}, actual)
}

func TestWriteNormalizedSetsOnlyMissingInterpolations(t *testing.T) {
	t.Parallel()
	model := normalizeTriangle(t, `{"animations": [{"samplers": [
		{"input": 0, "output": 0}, {"input": 0, "output": 0, "interpolation": "STEP"}]}]}`)

	assert.Contains(t, string(model.container.json),
		`[{"input":0,"interpolation":"LINEAR","output":0},{"input":0,"interpolation":"STEP","output":0}]`)
}

func TestWriteNormalizedKeepsUnknownMembers(t *testing.T) {
	t.Parallel()
	model := normalizeTriangle(t, `{"extras": {"serial": 9007199254740993}}`)

	assert.Contains(t, string(model.container.json), `"extras":{"serial":9007199254740993}`)
}

func FuzzRead(f *testing.F) {
	f.Add(glbtest.BuildTriangle(f, `{}`, 0))
	f.Add(glbtest.BuildTriangle(f, `{"nodes": [{"children": [1], "rotation": [0, 0, 0, 1]}, {"mesh": 0}],
		"animations": [{"samplers": [{"input": 0, "output": 0}]}], "textures": [{"source": 0}], "images": [{"bufferView": 1}]}`, 0))

	f.Fuzz(func(t *testing.T, content []byte) {
		model, err := readBytes(content)
		if err == nil {
			err = model.WriteNormalized(io.Discard)
		}
		var unsupported *UnsupportedExtensionsError
		isRejection := errors.Is(err, ErrInvalid) || errors.Is(err, ErrExternalResource) || errors.As(err, &unsupported)
		assert.True(t, err == nil || isRejection, "unexpected error %v", err)
	})
}
