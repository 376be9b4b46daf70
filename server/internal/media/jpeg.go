package media

import (
	"encoding/binary"
	"image"
	"image/jpeg"
	"io"
	"iter"
)

const (
	jpegSignature           = "\xff\xd8\xff"
	jpegMarkerBaselineFrame = 0xC0
	jpegMarkerStartOfScan   = 0xDA
	jpegMarkerExif          = 0xE1
	jpegQuality             = 88
)

func encodeJPEG(destination io.Writer, picture image.Image) error {
	return jpeg.Encode(destination, picture, &jpeg.Options{Quality: jpegQuality})
}

func isBaselineJPEG(content io.ReaderAt) bool {
	if !hasSignature(content, jpegSignature) {
		return false
	}
	for marker := range listJPEGSegments(content) {
		if marker == jpegMarkerBaselineFrame {
			return true
		}
	}
	return false
}

// listJPEGSegments yields the marker and the payload offset of each segment before the image data.
func listJPEGSegments(content io.ReaderAt) iter.Seq2[byte, int64] {
	const markerByteCount = 2
	return func(yield func(byte, int64) bool) {
		offset := int64(markerByteCount)
		for range maxMetadataBlockCount {
			var header [4]byte // Marker and length.
			_, err := content.ReadAt(header[:], offset)
			if err != nil || header[0] != 0xFF || header[1] == jpegMarkerStartOfScan || !yield(header[1], offset+int64(len(header))) {
				return
			}
			offset += markerByteCount + int64(binary.BigEndian.Uint16(header[markerByteCount:]))
		}
	}
}
