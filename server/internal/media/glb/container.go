package glb

import (
	"bytes"
	"encoding/binary"
	"io"
	"slices"
)

const (
	// Magic is the first four bytes of every GLB file.
	Magic = "glTF"

	containerVersion     = 2
	fileHeaderByteCount  = 12
	chunkHeaderByteCount = 8
	chunkAlignment       = 4
	jsonChunkType        = "JSON"
	binaryChunkType      = "BIN\x00"
	// maxJSONByteCount bounds the only part of a file that is held in memory.
	maxJSONByteCount = 4 << 20
)

// container is the two chunks of a GLB file. The binary chunk is empty when the file has none.
type container struct {
	json   []byte
	binary *io.SectionReader
}

func readContainer(file io.ReaderAt, byteCount int64) (container, error) {
	var header [fileHeaderByteCount]byte
	if _, err := file.ReadAt(header[:], 0); err != nil || string(header[:4]) != Magic {
		return container{}, newInvalidError("the GLB header is missing")
	}
	if version := binary.LittleEndian.Uint32(header[4:]); version != containerVersion {
		return container{}, newInvalidError("the GLB version is %d, expected %d", version, containerVersion)
	}
	length := int64(binary.LittleEndian.Uint32(header[8:]))
	if length > byteCount {
		return container{}, newInvalidError("the file is truncated: %d of %d bytes", byteCount, length)
	}

	body := io.NewSectionReader(file, 0, length)
	jsonChunk, err := readChunk(body, fileHeaderByteCount, jsonChunkType)
	if err != nil {
		return container{}, err
	}
	if jsonChunk.Size() > maxJSONByteCount {
		return container{}, newInvalidError("the JSON chunk has %d bytes, the limit is %d", jsonChunk.Size(), maxJSONByteCount)
	}
	result := container{json: make([]byte, jsonChunk.Size()), binary: io.NewSectionReader(body, 0, 0)}
	if _, err := io.ReadFull(jsonChunk, result.json); err != nil {
		return container{}, err
	}
	if offset := fileHeaderByteCount + chunkHeaderByteCount + jsonChunk.Size(); offset < length {
		result.binary, err = readChunk(body, offset, binaryChunkType)
	}
	return result, err
}

func readChunk(body *io.SectionReader, offset int64, chunkType string) (*io.SectionReader, error) {
	var header [chunkHeaderByteCount]byte
	if _, err := body.ReadAt(header[:], offset); err != nil || string(header[4:]) != chunkType {
		return nil, newInvalidError("no %q chunk at offset %d", chunkType, offset)
	}
	start, length := offset+chunkHeaderByteCount, int64(binary.LittleEndian.Uint32(header[:]))
	if start+length > body.Size() {
		return nil, newInvalidError("the %q chunk extends past the end of the file", chunkType)
	}
	return io.NewSectionReader(body, start, length), nil
}

// encodeHead returns everything that precedes the content of a binary chunk of binaryByteCount bytes.
func encodeHead(json []byte, binaryByteCount int64) []byte {
	json = slices.Concat(json, bytes.Repeat([]byte(" "), int(countPadding(int64(len(json))))))
	length := fileHeaderByteCount + 2*chunkHeaderByteCount + int64(len(json)) + binaryByteCount

	head := binary.LittleEndian.AppendUint32([]byte(Magic), containerVersion)
	head = binary.LittleEndian.AppendUint32(head, uint32(length))
	head = binary.LittleEndian.AppendUint32(head, uint32(len(json)))
	head = append(append(head, jsonChunkType...), json...)
	head = binary.LittleEndian.AppendUint32(head, uint32(binaryByteCount))
	return append(head, binaryChunkType...)
}

func countPadding(byteCount int64) int64 {
	return (chunkAlignment - byteCount%chunkAlignment) % chunkAlignment
}
