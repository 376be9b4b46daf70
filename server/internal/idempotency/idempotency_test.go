package idempotency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func newDraftWithKey(t *testing.T) *apitest.Campaign {
	t.Helper()
	draft := apitest.NewServer(t).NewDraft()
	draft.Organizer = draft.Organizer.WithHeader("Idempotency-Key", "first")
	return draft
}

func TestRepeatedDropCreationUpdatesTheFirstDrop(t *testing.T) {
	t.Parallel()
	draft := newDraftWithKey(t)
	draft.AddDrop()

	expected := draft.AddDrop(apitest.Object{"title": "Edited before the retry"})

	assert.Equal(t, []api.Drop{expected}, draft.ListDrops())
}

func TestRepeatedRewardCreationKeepsOneReward(t *testing.T) {
	t.Parallel()
	draft := newDraftWithKey(t)
	draft.AddReward()

	expected := draft.AddReward()

	assert.Equal(t, []api.Reward{expected}, draft.ListRewards())
}

func TestRepeatedCampaignCreationIsNotASlugConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser(model.RoleOrganizer).WithHeader("Idempotency-Key", "first")
	body := server.BuildCampaignBody()
	expected := apitest.Decode[api.Campaign](organizer.Post("/organizer/campaigns", body), http.StatusCreated)

	actual := apitest.Decode[api.Campaign](organizer.Post("/organizer/campaigns", body), http.StatusCreated)

	assert.Equal(t, expected.ID, actual.ID)
}

func TestRefusedCreationLeavesItsKeyFree(t *testing.T) {
	t.Parallel()
	draft := newDraftWithKey(t)
	draft.PostDrop(apitest.Object{"lat": 0}).RequireFieldError("lat", api.FieldErrorCodeOutsideArea)

	expected := draft.AddDrop()

	assert.Equal(t, []api.Drop{expected}, draft.ListDrops())
}

func TestAnotherKeyCreatesAnotherDrop(t *testing.T) {
	t.Parallel()
	draft := newDraftWithKey(t)
	draft.AddDrop()
	draft.Organizer = draft.Organizer.WithHeader("Idempotency-Key", "second")

	draft.AddDrop()

	assert.Len(t, draft.ListDrops(), 2)
}
