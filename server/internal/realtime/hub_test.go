package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

var userEvent = realtime.Event{Type: realtime.EventUser}

// requireNoPendingEvent shows that nothing published so far reached socket: a later event arrives first.
func requireNoPendingEvent(t *testing.T, server *apitest.Server, client *apitest.Client, socket *apitest.Socket) {
	t.Helper()
	server.Publisher.PublishToUser(client.User.ID, userEvent)
	require.Equal(t, api.LiveEventTypeUser, socket.ReadEvent().Type)
}

func TestUserEventCrossesInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)
	socket := player.WithServer(server.StartInstance()).OpenSocket()
	campaignID, redemptionID := uuid.New(), uuid.New()

	server.Publisher.PublishToUser(player.User.ID, realtime.Event{
		Type: realtime.EventRedemption, CampaignID: campaignID, RedemptionID: redemptionID, Reason: realtime.ReasonFulfilled,
	})

	expected := api.LiveEvent{
		Type: api.LiveEventTypeRedemption, CampaignID: &campaignID, RedemptionID: &redemptionID, Reason: new(api.LiveEventReasonFulfilled),
	}
	assert.Equal(t, expected, socket.ReadEvent())
}

func TestUserEventReachesNobodyElse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player, admin := server.NewUser(model.RolePlayer), server.NewUser(model.RoleAdmin)
	playerSocket, adminSocket := player.OpenSocket(), admin.OpenSocket()

	server.Publisher.PublishToUser(player.User.ID, realtime.Event{Type: realtime.EventBalance, CampaignID: uuid.New()})

	playerSocket.WaitForEvent(api.LiveEventTypeBalance)
	requireNoPendingEvent(t, server, admin, adminSocket)
}

func TestBroadcastReachesSubscribersAndAdminsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, stranger, admin := server.NewUser(model.RolePlayer), server.NewUser(model.RolePlayer), server.NewUser(model.RoleAdmin)
	memberSocket, strangerSocket, adminSocket := member.OpenSocket(), stranger.OpenSocket(), admin.OpenSocket()
	campaignID := uuid.New()
	server.Publisher.PublishToUser(member.User.ID, realtime.Event{Type: realtime.EventBalance, CampaignID: campaignID})
	memberSocket.WaitForEvent(api.LiveEventTypeBalance)

	server.Publisher.PublishToCampaign(campaignID, realtime.EventDrops)

	expected := api.LiveEvent{Type: api.LiveEventTypeDrops, CampaignID: &campaignID}
	assert.Equal(t, expected, memberSocket.ReadEvent())
	assert.Equal(t, expected, adminSocket.ReadEvent())
	requireNoPendingEvent(t, server, stranger, strangerSocket)
}

func TestNewSocketFollowsTheCampaignsThatItsUserPlaysStaffsOrOwns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	clients := []*apitest.Client{campaign.NewPlayer().Client, campaign.NewStaffMember(), campaign.Organizer}
	// Stopping publishes the events of the set-up, which would subscribe the sockets by themselves.
	instance := server.StartInstance()
	server.Stop()
	var sockets []*apitest.Socket
	for _, client := range clients {
		sockets = append(sockets, client.WithServer(instance).OpenSocket())
	}

	instance.Publisher.PublishToCampaign(campaign.ID, realtime.EventRewards)

	for _, socket := range sockets {
		assert.Equal(t, &campaign.ID, socket.WaitForEvent(api.LiveEventTypeRewards).CampaignID)
	}
}

func TestBurstOfEqualBroadcastsIsCoalescedIntoOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(model.RoleAdmin)
	socket, campaignID := admin.OpenSocket(), uuid.New()
	server.Publisher.PublishToCampaign(campaignID, realtime.EventRewards)
	socket.WaitForEvent(api.LiveEventTypeRewards)

	for range 1000 {
		server.Publisher.PublishToCampaign(campaignID, realtime.EventRewards)
	}

	socket.WaitForEvent(api.LiveEventTypeRewards)
	requireNoPendingEvent(t, server, admin, socket)
}

func TestMoreEventsThanOneNotificationHoldsAllArrive(t *testing.T) {
	t.Parallel()
	const eventCount = 60
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)
	socket := player.OpenSocket()

	for range eventCount {
		server.Publisher.PublishToUser(player.User.ID, realtime.Event{
			Type: realtime.EventRedemption, CampaignID: uuid.New(), RedemptionID: uuid.New(), Reason: realtime.ReasonFriendJoined,
		})
	}

	for range eventCount {
		assert.Equal(t, api.LiveEventTypeRedemption, socket.ReadEvent().Type)
	}
}

func TestInvalidTokenClosesTheSocketAsUnauthenticated(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).NewClient().WithToken("not-a-token").DialSocket()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestSignOutOnAnotherInstanceClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.NewUserWithEmail(model.RolePlayer, "ana@fans.test")
	tablet := server.NewUserWithEmail(model.RolePlayer, "ana@fans.test")
	phoneSocket, tabletSocket := phone.OpenSocket(), tablet.OpenSocket()

	phone.WithServer(server.StartInstance()).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.CloseUnauthenticated, phoneSocket.WaitForClose())
	requireNoPendingEvent(t, server, tablet, tabletSocket)
}

func TestUserCannotHoldMoreThanTenSockets(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	for range 10 {
		player.OpenSocket()
	}

	assert.Equal(t, websocket.CloseTryAgainLater, player.DialSocket().WaitForClose())
}

func TestClientThatStopsReadingIsDroppedWithoutHoldingUpOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stalled, healthy := server.NewUser(model.RolePlayer), server.NewUser(model.RolePlayer)
	stalled.OpenSocket()
	healthySocket := healthy.OpenSocket()

	server.WaitUntil("the stalled socket is dropped", func() bool {
		for range 5000 {
			server.Publisher.PublishToUser(stalled.User.ID, realtime.Event{Type: realtime.EventRedemption, RedemptionID: uuid.New()})
		}
		requireNoPendingEvent(t, server, healthy, healthySocket)
		return strings.Contains(server.ScrapeMetrics(), "perambo_slow_sockets_total 1")
	})

	server.WaitUntil("only the healthy socket is open", func() bool {
		return strings.Contains(server.ScrapeMetrics(), "perambo_open_sockets 1")
	})
}

func TestDatabaseOutageClosesSocketsWithoutSigningThemOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)
	socket := player.OpenSocket()

	server.DisconnectDatabase()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
	assert.Equal(t, websocket.CloseTryAgainLater, player.DialSocket().WaitForClose())
}

func TestEventsResumeAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)
	server.DisconnectDatabase()
	server.ReconnectDatabase()

	var socket *apitest.Socket
	server.WaitUntil("a socket is accepted", func() bool {
		socket = player.DialSocket()
		_, err := socket.TryReadEvent()
		return err == nil
	})
	server.Publisher.PublishToUser(player.User.ID, userEvent)

	assert.Equal(t, api.LiveEventTypeUser, socket.ReadEvent().Type)
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.NewUser(model.RolePlayer).OpenSocket()

	server.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}

func TestShutdownStillPublishesQueuedEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player, stopping := server.NewUser(model.RolePlayer), server.StartInstance()
	socket := player.OpenSocket()
	player.WithServer(stopping).Get("/readyz").RequireStatus(http.StatusOK)

	stopping.Publisher.PublishToUser(player.User.ID, userEvent)
	stopping.Stop()

	assert.Equal(t, api.LiveEventTypeUser, socket.ReadEvent().Type)
}
