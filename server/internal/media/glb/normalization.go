package glb

import (
	"bufio"
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"slices"
)

const elementArrayBufferTarget = 34963

// object is a JSON object whose unknown members survive a rewrite.
type object map[string]any

// WriteNormalized writes the model with the two defects mended that the renderer cannot load:
// an animation sampler without interpolation gets the default, LINEAR, and 8-bit indices are
// widened to 16 bits at the end of the binary chunk. Nothing else changes.
func (m *Model) WriteNormalized(destination io.Writer) error {
	byteIndexAccessors := m.document.listByteIndexAccessors()
	originalByteCount := m.container.binary.Size()
	appendedOffset := originalByteCount + countPadding(originalByteCount)

	var root object
	decoder := json.NewDecoder(bytes.NewReader(m.container.json))
	decoder.UseNumber()
	if err := decoder.Decode(&root); err != nil {
		return newInvalidError("the JSON chunk is malformed: %v", err)
	}
	setDefaultInterpolation(root)
	binaryByteCount, err := m.relocateAccessors(root, byteIndexAccessors, appendedOffset)
	if err != nil {
		return err
	}
	encoded, err := json.Marshal(root)
	if err != nil {
		return err
	}

	parts := []io.Reader{
		bytes.NewReader(encodeHead(encoded, binaryByteCount)),
		io.NewSectionReader(m.container.binary, 0, originalByteCount),
		bytes.NewReader(make([]byte, appendedOffset-originalByteCount)),
	}
	writer := bufio.NewWriter(destination)
	if _, err := io.Copy(writer, io.MultiReader(parts...)); err != nil {
		return err
	}
	for _, index := range byteIndexAccessors {
		if err := m.writeWidenedIndices(writer, m.document.Accessors[index]); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func (d *document) listByteIndexAccessors() []uint32 {
	var indexes []uint32
	for _, mesh := range d.Meshes {
		for _, item := range mesh.Primitives {
			if item.Indices != nil && d.Accessors[*item.Indices].ComponentType == componentUnsignedByte {
				indexes = append(indexes, *item.Indices)
			}
		}
	}
	slices.Sort(indexes)
	return slices.Compact(indexes)
}

func setDefaultInterpolation(root object) {
	for _, animation := range root.getObjects("animations") {
		for _, sampler := range animation.getObjects("samplers") {
			if sampler["interpolation"] == nil {
				sampler["interpolation"] = "LINEAR"
			}
		}
	}
}

// relocateAccessors points each accessor of indexes at a new 16-bit bufferView, the first of which
// starts at offset, and returns the new size of the binary chunk.
func (m *Model) relocateAccessors(root object, indexes []uint32, offset int64) (int64, error) {
	accessors, views, buffers := root.getObjects("accessors"), root.getObjects("bufferViews"), root.getObjects("buffers")
	// The typed decode matches keys without regard to case, so the two views of the JSON can differ.
	if len(accessors) != len(m.document.Accessors) || len(views) != len(m.document.BufferViews) || len(buffers) != 1 {
		return 0, newInvalidError("accessors, bufferViews or buffers is misspelled")
	}
	var indexCount int64
	for _, index := range indexes {
		count := int64(m.document.Accessors[index].Count)
		// Overlapping accessors could otherwise multiply the file's size.
		if indexCount += count; indexCount > m.container.binary.Size() {
			return 0, newInvalidError("8-bit index accessors overlap")
		}
		accessors[index]["componentType"] = componentUnsignedShort
		accessors[index]["bufferView"] = len(views)
		delete(accessors[index], "byteOffset")
		views = append(views, object{"buffer": 0, "byteOffset": offset, "byteLength": 2 * count, "target": elementArrayBufferTarget})
		offset += 2*count + countPadding(2*count)
	}
	root["bufferViews"] = views
	buffers[0]["byteLength"] = offset
	return offset, nil
}

func (m *Model) writeWidenedIndices(writer *bufio.Writer, indices accessor) error {
	view := m.document.BufferViews[*indices.BufferView]
	count := int64(indices.Count)
	reader := bufio.NewReader(io.NewSectionReader(m.container.binary, int64(view.ByteOffset)+int64(indices.ByteOffset), count))
	for range count {
		value, err := reader.ReadByte()
		if err := cmp.Or(err, writer.WriteByte(value), writer.WriteByte(0)); err != nil {
			return err
		}
	}
	_, err := writer.Write(make([]byte, countPadding(2*count)))
	return err
}

// getObjects returns the objects of the array under key.
func (o object) getObjects(key string) []object {
	elements, _ := o[key].([]any)
	var objects []object
	for _, element := range elements {
		if members, isObject := element.(map[string]any); isObject {
			objects = append(objects, members)
		}
	}
	return objects
}
