// Package batch runs one SQL statement for the inputs of many requests. A round trip, the start of
// a statement and a commit cost far more than one further row.
package batch

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// The condition is always true. It lowers the planner's estimate to one row, so that each input is
// looked up by index, also under a plan that was cached while the tables were small.
const inputClause = `
	WITH input AS MATERIALIZED (
		SELECT * FROM ROWS FROM (json_to_recordset(?) AS (%s)) WITH ORDINALITY WHERE sign(ordinality) = 1
	)`

// Query is a statement that returns at most one Output for each Input.
type Query[Input, Output any] struct {
	statement string
}

// NewQuery returns a Query whose body follows the common table expression "input". That has one row
// for each Input, with the inputColumns, named as in the Input's JSON, and the column "ordinality",
// which body must return with each Output.
func NewQuery[Input, Output any](inputColumns, body string) Query[Input, Output] {
	return Query[Input, Output]{statement: fmt.Sprintf(inputClause, inputColumns) + body}
}

type numberedOutput[Output any] struct {
	Ordinality int
	Output     Output `gorm:"embedded"`
}

// Run returns the output of each input, or nil where the statement returned no row for it.
func (q Query[Input, Output]) Run(db *gorm.DB, inputs ...Input) ([]*Output, error) {
	encoded, err := json.Marshal(inputs)
	if err != nil {
		return nil, fmt.Errorf("encode batch: %w", err)
	}
	var rows []numberedOutput[Output]
	// Not Scan, which renders the statement with its arguments for a log that is off.
	if err := db.Raw(q.statement, string(encoded)).Find(&rows).Error; err != nil {
		return nil, err
	}
	outputs := make([]*Output, len(inputs))
	for index := range rows {
		outputs[rows[index].Ordinality-1] = &rows[index].Output
	}
	return outputs, nil
}
