package dropfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/spreadsheet"
)

const (
	delimiters = ",;\t|"
	// maxHeaderIndex bounds the title and blank rows above the header.
	maxHeaderIndex = 100
	// maxColumnCount is the width of an Excel sheet.
	maxColumnCount = 16_384
)

var (
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// splitDecimalsPattern matches two coordinates whose decimal commas were read as delimiters.
	splitDecimalsPattern = regexp.MustCompile(`^[-+−]?\d+,\d+,[-+−]?\d+,\d+(,|$)`)
)

// header is the row that names the columns, with the delimiter under which it does.
type header struct {
	delimiter rune
	line      int
	names     []string
	columns   map[field]int
}

func parseCSV(text string) ([]Row, error) {
	text = newlineReplacer.Replace(text)
	found, err := findHeader(text)
	if err != nil {
		return nil, err
	}
	if err := checkQuotes(text, found); err != nil {
		return nil, err
	}
	var rows []Row
	reader := newCSVReader(text, found.delimiter)
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, newMalformedError("CSV", err)
		}
		line, _ := reader.FieldPos(0)
		if line <= found.line || isBlank(cells) || slices.Equal(cells, found.names) {
			continue
		}
		if len(rows) == maxRowCount {
			return nil, errTooManyRows
		}
		rows = append(rows, found.readRow(line, cells))
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	// Trimming would merge the empty cells of a tab-separated row.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// checkQuotes rejects a quote that opens a cell and never closes it, which the lenient reader would
// let swallow the following rows. A quote inside a cell, as in 9°08'21"W, is fine.
func checkQuotes(text string, found header) error {
	reader := newCSVReader(text, found.delimiter)
	reader.LazyQuotes, reader.ReuseRecord = false, true
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return newMalformedError("CSV", fmt.Errorf("line %d has an unbalanced quote", parseError.StartLine))
		}
	}
}

// findHeader tries each delimiter on the first rows, and fails with the columns that the best
// candidate lacks.
func findHeader(text string) (header, error) {
	missingNames := header{}.listMissingNames()
	for _, delimiter := range delimiters {
		reader := newCSVReader(text, delimiter)
		for range maxHeaderIndex {
			names, err := reader.Read()
			if err != nil || len(names) > maxColumnCount {
				break
			}
			line, _ := reader.FieldPos(0)
			candidate := header{delimiter: delimiter, line: line, names: names, columns: findFields(names)}
			if missing := candidate.listMissingNames(); len(missing) == 0 {
				return candidate, candidate.checkDuplicates()
			} else if len(missing) < len(missingNames) {
				missingNames = missing
			}
		}
	}
	return header{}, apperror.Invalid("import_columns_missing", "no header row names the columns %s",
		strings.Join(missingNames, ", ")).WithValues(missingNames...)
}

func (h header) listMissingNames() []string {
	var missing []string
	for _, required := range []field{fieldTitle, fieldLat, fieldLng} {
		if !h.hasColumn(required) && (required == fieldTitle || !h.hasColumn(fieldPosition)) {
			missing = append(missing, fieldAliases[required][0])
		}
	}
	return missing
}

func (h header) checkDuplicates() error {
	for _, index := range h.columns {
		name := foldName(h.names[index])
		if slices.ContainsFunc(h.names[index+1:], func(other string) bool { return foldName(other) == name }) {
			return newMalformedError("CSV", fmt.Errorf("line %d has two columns named %q", h.line, name))
		}
	}
	return nil
}

func (h header) hasColumn(name field) bool {
	_, isPresent := h.columns[name]
	return isPresent
}

func (h header) readRow(line int, cells []string) Row {
	values := map[field]string{}
	for name, index := range h.columns {
		if index < len(cells) {
			values[name] = spreadsheet.UnescapeText(cells[index])
		}
	}
	row := newRow(line, values)
	switch {
	case h.hasSplitDecimals(cells):
		// The later cells are shifted, so their errors would mislead.
		row = newRow(line, map[field]string{fieldTitle: values[fieldTitle]})
		row.AddError(string(fieldLat), "ambiguous_number")
	case len(cells) > len(h.names) && !isBlank(cells[len(h.names):]):
		// An unquoted delimiter has split a cell, most likely the title.
		row.AddError(string(fieldTitle), "invalid")
	case h.hasColumn(fieldLat) && h.hasColumn(fieldLng):
		row.readPoint(values[fieldLat], values[fieldLng])
	default:
		if point, isValid := geo.ParsePoint(values[fieldPosition]); isValid {
			row.Point = &point
		} else {
			row.AddError(string(fieldLat), "no_point")
		}
	}
	return row
}

// hasSplitDecimals reports a row such as `Rossio,38,7139,-9,1394`.
func (h header) hasSplitDecimals(cells []string) bool {
	firstIndex := min(h.columns[fieldLat], h.columns[fieldLng])
	if h.delimiter != ',' || !h.hasColumn(fieldLat) || firstIndex >= len(cells) || strings.Contains(cells[firstIndex], ",") {
		return false
	}
	return splitDecimalsPattern.MatchString(strings.Join(cells[firstIndex:], ","))
}

func isBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}
