package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database/databasetest"
	"perambo.app/server/internal/jobs"
	"perambo.app/server/internal/metrics"
)

// newRunner returns a runner with a pool of its own, as each instance has.
func newRunner(t *testing.T, settings config.Database) *jobs.Runner {
	t.Helper()
	db := databasetest.Open(t, settings, clock.System{})
	pool, err := db.DB()
	require.NoError(t, err)
	return jobs.NewRunner(db, slog.New(slog.DiscardHandler), metrics.New(pool))
}

func TestJobIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	t.Parallel()
	settings := databasetest.Create(t)
	first, second := newRunner(t, settings), newRunner(t, settings)
	runCount := 0
	job := jobs.Job{Name: "refund"}
	job.Run = func(ctx context.Context) error {
		if runCount++; runCount > 1 {
			return nil
		}
		return second.RunOnce(ctx, job)
	}

	require.NoError(t, first.RunOnce(t.Context(), job))

	assert.Equal(t, 1, runCount)
}

func TestJobRunsOncePerIntervalAcrossInstances(t *testing.T) {
	t.Parallel()
	first := apitest.NewServer(t)
	second := first.StartInstance()
	runCount := 0
	job := jobs.Job{Name: "refund", Interval: time.Minute, Run: func(context.Context) error {
		runCount++
		return nil
	}}

	for range 3 {
		for _, instance := range []*apitest.Server{first, second} {
			require.NoError(t, instance.JobRunner.RunIfDue(t.Context(), job))
			first.Clock.Advance(job.Interval / 2)
		}
	}

	assert.Equal(t, 3, runCount)
}

func TestFailedJobStaysDue(t *testing.T) {
	t.Parallel()
	runner := newRunner(t, databasetest.Create(t))
	job := jobs.Job{Name: "refund", Interval: time.Hour, Run: func(context.Context) error { return errors.New("failed run") }}

	require.Error(t, runner.RunIfDue(t.Context(), job))
	require.ErrorContains(t, runner.RunIfDue(t.Context(), job), "failed run")
}

func TestPanicBecomesAnErrorAndReleasesTheLock(t *testing.T) {
	t.Parallel()
	settings := databasetest.Create(t)
	job := jobs.Job{Name: "refund", Run: func(context.Context) error { panic("broken job") }}

	require.ErrorContains(t, newRunner(t, settings).RunOnce(t.Context(), job), "broken job")
	require.ErrorContains(t, newRunner(t, settings).RunOnce(t.Context(), job), "broken job")
}

func TestScheduledJobRunsAgainAfterAFailure(t *testing.T) {
	t.Parallel()
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	runCount := 0
	job := jobs.Job{Name: "refund", Interval: 10 * time.Millisecond, Run: func(context.Context) error {
		if runCount++; runCount == 2 {
			stop()
		}
		return errors.New("failed run")
	}}

	require.NoError(t, newRunner(t, databasetest.Create(t)).Schedule(ctx, []jobs.Job{job}))

	assert.Equal(t, 2, runCount)
}
