package campaign_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/apitest"
)

const postponement = 30 * 24 * time.Hour

func TestPostponingMovesARewardThatExpiresWhenThePrizesClose(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	draft.AddReward(apitest.Object{"expiresAt": draft.PrizesCloseAt})

	patch(draft, apitest.Object{"endsAt": draft.EndsAt.Add(postponement)}).RequireStatus(http.StatusOK)

	assert.Equal(t, draft.PrizesCloseAt.Add(postponement), draft.ListRewards()[0].ExpiresAt)
}

func TestPostponingKeepsAnExpiryThatTheOrganizerChose(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	draft.AddReward(apitest.Object{"expiresAt": draft.EndsAt})

	patch(draft, apitest.Object{"endsAt": draft.EndsAt.Add(postponement)}).RequireStatus(http.StatusOK)

	assert.Equal(t, draft.EndsAt, draft.ListRewards()[0].ExpiresAt)
}
