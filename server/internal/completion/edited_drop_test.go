package completion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

func TestCompletionQueuedBeforeTheDeletionOfItsDropIsPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	completedAt := f.advanceClock(time.Minute)
	f.campaign.DeleteDrop(f.campaign.Drop)

	actual := apitest.Decode[api.CompletionResult](f.replay(completedAt), http.StatusCreated)

	assert.Equal(t, 20, actual.CoinBalance)
	f.server.RequireConsistentLedger()
}

func TestCompletionAfterTheDeletionOfItsDropIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.campaign.DeleteDrop(f.campaign.Drop)

	f.replay(f.advanceClock(time.Minute)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDropInactive)
}

func TestDeletingAPausedDropKeepsTheTimeOfItsPause(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setDropActive(false)
	duringPause := f.advanceClock(time.Minute)
	f.campaign.DeleteDrop(f.campaign.Drop)

	f.replay(duringPause).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDropInactive)
}

func TestCompletionQueuedBeforeAnEditOfItsDropIsPaid(t *testing.T) {
	t.Parallel()
	for name, edit := range map[string]apitest.Object{
		"position": buildPositionAt(500),
		"radius":   {"radiusM": 10},
		"kind":     {"kind": "moment"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			completedAt := f.advanceClock(time.Minute)
			f.campaign.PatchDrop(f.campaign.Drop, edit).RequireStatus(http.StatusOK)

			actual := apitest.Decode[api.CompletionResult](f.replay(completedAt, buildPositionAt(30)), http.StatusCreated)

			assert.Equal(t, 20, actual.CoinsAwarded)
		})
	}
}

func TestQueuedCompletionIsCheckedAgainstThePositionOfItsOwnTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.campaign.PatchDrop(f.campaign.Drop, buildPositionAt(500)).RequireStatus(http.StatusOK)
	betweenMoves := f.advanceClock(time.Minute)
	f.campaign.PatchDrop(f.campaign.Drop, buildPositionAt(1000)).RequireStatus(http.StatusOK)

	f.replay(betweenMoves).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutOfRange)
	f.replay(betweenMoves, buildPositionAt(500)).RequireStatus(http.StatusCreated)
}
