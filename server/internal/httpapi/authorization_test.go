package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

// actor is a caller's relation to the campaign of an accessFixture.
type actor string

const (
	actorAnonymous      actor = "anonymous"
	actorPlayer         actor = "player"
	actorStaff          actor = "staff"
	actorOtherOrganizer actor = "another campaign's organizer"
	actorOwner          actor = "owner"
	actorAdmin          actor = "admin"
)

var (
	everyone   = []actor{actorAnonymous, actorPlayer, actorStaff, actorOtherOrganizer, actorOwner, actorAdmin}
	signedIn   = everyone[1:]
	members    = []actor{actorPlayer}
	desk       = []actor{actorStaff, actorOwner, actorAdmin}
	organizers = []actor{actorOtherOrganizer, actorOwner, actorAdmin}
	managers   = []actor{actorOwner, actorAdmin}
	admins     = []actor{actorAdmin}
)

// accessRule says who may call an operation. send makes a request that is valid for those actors,
// and creates afresh whatever that request uses up.
type accessRule struct {
	allowed []actor
	send    sendFunc
	// allowedStatus is the status that allowed actors get where the request cannot succeed.
	allowedStatus int
	// refusedStatus is the status that other signed-in actors get, if it is neither 403 nor 404.
	refusedStatus int
}

type sendFunc func(fixture accessFixture, client *apitest.Client) *apitest.Response

type accessFixture struct {
	*apitest.Server
	t        *testing.T
	campaign *apitest.Campaign
	player   *apitest.Player
	clients  map[actor]*apitest.Client
}

func newAccessFixture(t *testing.T) accessFixture {
	t.Helper()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	player := campaign.NewPlayerWithCoins(1000)
	return accessFixture{Server: server, t: t, campaign: campaign, player: player, clients: map[actor]*apitest.Client{
		actorAnonymous:      server.NewClient(),
		actorPlayer:         player.Client,
		actorStaff:          campaign.NewStaffMember(),
		actorOtherOrganizer: server.NewLiveCampaign().Organizer,
		actorOwner:          campaign.Organizer,
		actorAdmin:          server.NewUser(model.RoleAdmin),
	}}
}

func TestEveryOperationHasAnAccessRule(t *testing.T) {
	t.Parallel()
	document, err := api.LoadDocument()
	require.NoError(t, err)

	var operationIDs []string
	for _, item := range document.Paths.Map() {
		for _, operation := range item.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(accessRules)))
}

func TestEachOperationAdmitsExactlyItsAllowedActors(t *testing.T) {
	t.Parallel()
	for operationID, rule := range accessRules {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			fixture := newAccessFixture(t)
			for _, caller := range everyone {
				response := rule.send(fixture, fixture.clients[caller])

				require.Equal(t, operationID, response.OperationID)
				assert.Contains(t, rule.getExpectedStatuses(caller), response.Status, "%s: %.300s", caller, response.Body)
			}
		})
	}
}

func (r accessRule) getExpectedStatuses(caller actor) []int {
	isAllowed := slices.Contains(r.allowed, caller)
	switch {
	case isAllowed && r.allowedStatus != 0:
		return []int{r.allowedStatus}
	case isAllowed:
		return []int{http.StatusOK, http.StatusCreated, http.StatusAccepted, http.StatusNoContent}
	case caller == actorAnonymous:
		return []int{http.StatusUnauthorized}
	case r.refusedStatus != 0:
		return []int{r.refusedStatus}
	default:
		// 404 hides a draft or another campaign's redemption code.
		return []int{http.StatusForbidden, http.StatusNotFound}
	}
}
