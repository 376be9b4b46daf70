// Package spreadsheet writes CSV files that spreadsheet programs open safely.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"regexp"
)

// A program set to another language splits cells at semicolons or tabs, so a formula can also
// start after one of those.
const (
	cellStart    = `(^|[;\t\r\n])`
	formulaStart = `(['" ]*[=+\-@])`
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\ufeff"
)

var (
	formulaPattern        = regexp.MustCompile(cellStart + formulaStart)
	escapedFormulaPattern = regexp.MustCompile(cellStart + `'` + formulaStart)
)

// EscapeText puts an apostrophe before whatever a spreadsheet would evaluate as a formula.
func EscapeText(text string) string {
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}

// UnescapeText is the inverse of EscapeText.
func UnescapeText(cell string) string {
	return escapedFormulaPattern.ReplaceAllString(cell, "$1$2")
}

// EncodeCSV returns rows as a CSV file. The caller passes users' text through EscapeText.
func EncodeCSV(rows [][]string) ([]byte, error) {
	file := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(file)
	writer.UseCRLF = true
	err := writer.WriteAll(rows)
	return file.Bytes(), err
}
