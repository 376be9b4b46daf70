package media

import (
	"encoding/binary"
	"image"
	"io"
	"math"

	"github.com/kovidgoyal/imaging"
)

// The orientation tag is read here because general EXIF libraries follow offsets and allocate
// counts that the file supplies, so a small upload could exhaust memory.

const (
	jpegExifHeader     = "Exif\x00\x00"
	exifOrientationTag = 0x0112
	exifEntryByteCount = 12
	// maxMetadataBlockCount bounds the JPEG segments or PNG chunks searched for EXIF data.
	maxMetadataBlockCount = 64
)

// orientation is the value of the EXIF Orientation tag, or zero if there is none.
type orientation uint16

func (o orientation) apply(source image.Image) image.Image {
	switch o {
	case 2:
		return imaging.FlipH(source)
	case 3:
		return imaging.Rotate180(source)
	case 4:
		return imaging.FlipV(source)
	case 5:
		return imaging.Transpose(source)
	case 6:
		return imaging.Rotate270(source)
	case 7:
		return imaging.Transverse(source)
	case 8:
		return imaging.Rotate90(source)
	default:
		return source
	}
}

func readJPEGOrientation(content io.ReaderAt) orientation {
	for marker, offset := range listJPEGSegments(content) {
		if marker == jpegMarkerExif && hasSignature(io.NewSectionReader(content, offset, math.MaxUint16), jpegExifHeader) {
			return readExifOrientation(content, offset+int64(len(jpegExifHeader)))
		}
	}
	return 0
}

func readPNGOrientation(content io.ReaderAt) orientation {
	const signatureByteCount, checksumByteCount = 8, 4
	offset := int64(signatureByteCount)
	for range maxMetadataBlockCount {
		var header [8]byte // Length and type.
		if _, err := content.ReadAt(header[:], offset); err != nil {
			break
		}
		offset += int64(len(header))
		if string(header[4:]) == "eXIf" {
			return readExifOrientation(content, offset)
		}
		offset += int64(binary.BigEndian.Uint32(header[:])) + checksumByteCount
	}
	return 0
}

// readExifOrientation searches the first directory of the TIFF structure that starts at offset.
func readExifOrientation(content io.ReaderAt, offset int64) orientation {
	const tiffHeaderByteCount = 8
	// A read error leaves fewer bytes, which the bounds checks below treat as a missing tag.
	tiff, _ := io.ReadAll(io.NewSectionReader(content, offset, math.MaxUint16))
	if len(tiff) < tiffHeaderByteCount {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if string(tiff[:2]) == "II" {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}
	entryCount, entries := int(order.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/exifEntryByteCount) {
		if entry := entries[index*exifEntryByteCount:]; order.Uint16(entry) == exifOrientationTag {
			return orientation(order.Uint16(entry[8:]))
		}
	}
	return 0
}
