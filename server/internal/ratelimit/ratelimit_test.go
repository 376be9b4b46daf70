package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock/clocktest"
	"perambo.app/server/internal/database/databasetest"
	"perambo.app/server/internal/ratelimit"
)

var oncePerMinute = ratelimit.Limit{Name: "attempts", MaxCount: 1, Window: time.Minute}

// newExhaustedLimiter returns a limiter on which the subject "ana" has used up oncePerMinute.
func newExhaustedLimiter(t *testing.T) (*ratelimit.Limiter, *clocktest.Clock) {
	t.Helper()
	clock := clocktest.New()
	limiter := ratelimit.NewLimiter(databasetest.New(t, clock), clock, "secret")
	require.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
	return limiter, clock
}

func TestConsumePastTheLimitTellsWhenToRetry(t *testing.T) {
	t.Parallel()
	limiter, clock := newExhaustedLimiter(t)
	clock.Advance(20 * time.Second)

	err := limiter.Consume(t.Context(), oncePerMinute, "ana")

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, apperror.KindRateLimited, actual.Kind)
	assert.Equal(t, 40*time.Second, actual.RetryAfter)
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter(t)

	assert.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "rui"))
}

func TestCounterResetsAfterTheWindow(t *testing.T) {
	t.Parallel()
	limiter, clock := newExhaustedLimiter(t)

	clock.Advance(time.Minute)

	assert.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
}

func TestRefundAllowsOneMoreAction(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter(t)

	require.NoError(t, limiter.Refund(t.Context(), oncePerMinute, "ana"))

	assert.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
}

func TestSimultaneousActionsCannotPassTheLimit(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter(t)
	limit := ratelimit.Limit{Name: "guesses", MaxCount: 5, Window: time.Minute}

	var allowedCount atomic.Int32
	var group sync.WaitGroup
	for range 30 {
		group.Go(func() {
			if limiter.Consume(t.Context(), limit, "ana") == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}
