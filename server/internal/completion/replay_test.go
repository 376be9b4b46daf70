package completion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

// advanceClock moves the clock and returns the time from before.
func (f fixture) advanceClock(duration time.Duration) time.Time {
	before := f.server.Clock.Now()
	f.server.Clock.Advance(duration)
	return before
}

func (f fixture) setDropActive(isActive bool) {
	f.campaign.PatchDrop(f.campaign.Drop, apitest.Object{"active": isActive}).RequireStatus(http.StatusOK)
}

func (f fixture) replay(completedAt time.Time, overrides ...apitest.Object) *apitest.Response {
	return f.player.Complete(f.campaign.Drop, append(overrides, apitest.Object{"source": "queued", "completedAt": completedAt})...)
}

func TestQueuedCompletionIsPaidWithin24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	completedAt := f.advanceClock(24 * time.Hour)

	actual := apitest.Decode[api.CompletionResult](f.replay(completedAt), http.StatusCreated)

	assert.Equal(t, api.CompletionResult{CoinsAwarded: 20, CoinBalance: 20, Source: api.CompletionSourceQueued}, actual)
}

func TestQueuedCompletionKeepsItsOwnTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.advanceClock(time.Hour)

	f.replay(expected).RequireStatus(http.StatusCreated)

	var actual model.Completion
	require.NoError(t, f.server.DB.Take(&actual).Error)
	assert.Equal(t, expected, actual.CompletedAt)
}

func TestQueuedCompletionOlderThan24HoursIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	completedAt := f.advanceClock(24*time.Hour + time.Second)

	f.replay(completedAt).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCompletionTimeInvalid)
}

func TestQueuedCompletionMayBeFiveMinutesAhead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	limit := f.server.Clock.Now().Add(5 * time.Minute)

	f.replay(limit.Add(time.Second)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCompletionTimeInvalid)
	f.replay(limit).RequireStatus(http.StatusCreated)
}

func TestQueuedCompletionBeforeJoiningIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.replay(f.server.Clock.Now().Add(-time.Second)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCompletionTimeInvalid)
}

func TestQueuedCompletionBeforeTheStartIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upcoming := server.NewLiveCampaign(apitest.Object{"startsAt": server.Clock.Now().Add(time.Hour)})
	f := fixture{server, upcoming, upcoming.NewPlayer()}
	completedAt := f.advanceClock(2 * time.Hour)

	f.replay(completedAt).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignNotStarted)
}

func TestQueuedCompletionIsCheckedForRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.replay(f.server.Clock.Now(), buildPositionAt(41)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutOfRange)
}

func TestQueuedCompletionNeedsItsTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.player.Complete(f.campaign.Drop, apitest.Object{"source": "queued"}).RequireFieldError("completedAt", api.FieldErrorCodeRequired)
}

func TestOnlyCollectiblesAndShowcasesCanBeQueued(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	queued := apitest.Object{"source": "queued", "completedAt": f.server.Clock.Now()}

	f.player.Complete(f.campaign.AddDrop(apitest.Object{"kind": "showcase"}), queued).RequireStatus(http.StatusCreated)
	for _, drop := range []api.Drop{f.campaign.AddDrop(apitest.Object{"kind": "moment"}), f.campaign.AddQuiz(starsQuestion)} {
		f.player.Complete(drop, queued).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeQueueNotAllowed)
	}
}

func TestQueuedCompletionCountsOnlyIfMadeBeforeTheEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	beforeEnd := f.advanceClock(time.Minute)
	f.campaign.End()
	f.advanceClock(time.Hour)

	f.replay(f.server.Clock.Now()).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignEnded)
	f.replay(beforeEnd).RequireStatus(http.StatusCreated)
}

func TestQueuedCompletionCountsOnlyIfMadeBeforeThePause(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	beforePause := f.advanceClock(time.Minute)
	f.setDropActive(false)
	f.advanceClock(time.Minute)
	duringPause := f.advanceClock(time.Minute)
	f.setDropActive(false)

	f.replay(duringPause).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDropInactive)
	f.replay(beforePause).RequireStatus(http.StatusCreated)
}

func TestPausingAndResumingKeepsAQueuedCompletion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	completedAt := f.server.Clock.Now()

	for _, isActive := range []bool{false, true, false} {
		f.advanceClock(time.Minute)
		f.setDropActive(isActive)
	}

	f.replay(completedAt).RequireStatus(http.StatusCreated)
}

func TestRetryAfterALostResponseReturnsTheOriginalWhateverChangedSince(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	completedAt := f.advanceClock(time.Minute)
	expected := apitest.Decode[api.CompletionResult](f.replay(completedAt), http.StatusCreated)
	f.campaign.PatchDrop(f.campaign.Drop, buildPositionAt(500)).RequireStatus(http.StatusOK)
	f.setDropActive(false)
	f.campaign.End()
	f.player.Block()
	f.advanceClock(48 * time.Hour)

	actual := apitest.DecodeDuplicate[api.CompletionResult](f.replay(completedAt), api.ErrorCodeAlreadyCompleted)

	assert.Equal(t, expected, actual)
	f.server.RequireConsistentLedger()
}
