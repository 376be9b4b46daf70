package batch

import (
	"context"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/database/databasetest"
)

type division struct {
	Divisor int `json:"divisor"`
}

type quotient struct {
	Value      int
	InputCount int
}

// The sleep keeps a batch running while further calls arrive.
var divideQuery = NewQuery[division, quotient]("divisor integer", `
	SELECT ordinality, 1000000 / divisor AS value, (SELECT count(*) FROM input) AS input_count
	FROM input, pg_sleep(0.05) WHERE divisor >= 0 ORDER BY ordinality DESC`)

func TestQueryReturnsOutputsInTheOrderOfTheInputsAndNilForAMissingRow(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t, clock.System{})

	actual, err := divideQuery.Run(db, division{1000}, division{-1}, division{10})

	require.NoError(t, err)
	assert.Equal(t, []*quotient{{Value: 1000, InputCount: 3}, nil, {Value: 100_000, InputCount: 3}}, actual)
}

func TestQueryLooksInputsUpByIndexEvenInAnEmptyTable(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t, clock.System{})
	query := NewQuery[struct{}, struct{}]("id uuid", "SELECT ordinality, coin_balance FROM input JOIN memberships USING (id)")

	var plan []string
	require.NoError(t, db.Raw("EXPLAIN "+query.statement, "[]").Scan(&plan).Error)

	assert.Contains(t, strings.Join(plan, "\n"), "Index Scan using memberships_pkey")
}

func TestSimultaneousCallsShareBoundedBatchesAndGetTheirOwnOutput(t *testing.T) {
	t.Parallel()
	runner := NewRunner(databasetest.New(t, clock.System{}), divideQuery)

	inputCounts := make([]int, 3*maxInputsPerBatch)
	var calls sync.WaitGroup
	for index := range inputCounts {
		calls.Go(func() {
			actual, err := runner.Run(t.Context(), division{index + 1})
			if assert.NoError(t, err) {
				assert.Equal(t, 1_000_000/(index+1), actual.Value)
				inputCounts[index] = actual.InputCount
			}
		})
	}
	calls.Wait()

	assert.Greater(t, slices.Max(inputCounts), 1)
	assert.LessOrEqual(t, slices.Max(inputCounts), maxInputsPerBatch)
}

func TestRunnerKeepsWorkingAfterAFailedBatch(t *testing.T) {
	t.Parallel()
	runner := NewRunner(databasetest.New(t, clock.System{}), divideQuery)
	_, err := runner.Run(t.Context(), division{0})
	require.ErrorContains(t, err, "division by zero")

	actual, err := runner.Run(t.Context(), division{2})

	require.NoError(t, err)
	assert.Equal(t, &quotient{Value: 500_000, InputCount: 1}, actual)
}

func TestCallPastItsDeadlineIsUnavailableAndLeavesNoBatchOpen(t *testing.T) {
	t.Parallel()
	runner := NewRunner(databasetest.New(t, clock.System{}), divideQuery)
	expiredCtx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	_, err := runner.Run(expiredCtx, division{1})

	assert.True(t, database.IsUnavailable(err), err)
	assert.Nil(t, runner.open)
}
