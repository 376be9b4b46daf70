// Package dropfile reads drops from CSV, GPX, KML, KMZ and GeoJSON files, and writes them as CSV.
// It reports what cannot be read; the rules of a valid drop belong to the drop package.
package dropfile

import (
	"bytes"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"perambo.app/server/internal/apperror"
)

const (
	// MaxByteCount is the size limit of a file, and of the unpacked content of a KMZ file.
	MaxByteCount = 5 << 20
	maxRowCount  = 5000
	zipSignature = "PK\x03\x04"
)

var (
	errTooLarge          = apperror.TooLarge("too_large", "file exceeds %d bytes, packed or unpacked", MaxByteCount)
	errTooManyRows       = apperror.Invalid("import_too_many_rows", "file has more than %d rows", maxRowCount)
	errFormatUnsupported = apperror.Invalid("import_format_unsupported",
		"file is not CSV, GPX, KML, KMZ or GeoJSON; save a workbook as CSV")
)

// Parse returns the rows of a file in file order. It recognizes the format by content.
func Parse(content []byte) ([]Row, error) {
	if len(content) > MaxByteCount {
		return nil, errTooLarge
	}
	if bytes.HasPrefix(content, []byte(zipSignature)) {
		return parseKMZ(content)
	}
	text, err := decodeText(content)
	if err != nil || strings.ContainsRune(text, 0) {
		return nil, errFormatUnsupported
	}
	switch trimmed := strings.TrimSpace(text); {
	case strings.HasPrefix(trimmed, "<"):
		return parseXML(content)
	case strings.HasPrefix(trimmed, "{"):
		return parseGeoJSON(text)
	default:
		return parseCSV(text)
	}
}

// decodeText follows a byte order mark. Without one, a file is UTF-8 or else Excel's Windows-1252.
// html/charset does the same from the first 1,024 bytes only, and so misreads a late first accent.
func decodeText(content []byte) (string, error) {
	var unmarked encoding.Encoding = charmap.Windows1252
	if utf8.Valid(content) {
		unmarked = unicode.UTF8
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(unmarked.NewDecoder()), content)
	return string(text), err
}

func newMalformedError(format string, cause error) error {
	return apperror.Invalid("import_malformed", "file is not valid %s: %v", format, cause)
}
