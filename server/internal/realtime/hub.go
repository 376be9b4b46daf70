package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/metrics"
	"perambo.app/server/internal/model"
)

const (
	maxSocketsPerUser     = 10
	maxCampaignsPerSocket = 200
)

// allCampaigns is the subscription of admins.
var allCampaigns = uuid.Max

// socketIndex maps a user or a campaign to its sockets.
type socketIndex map[uuid.UUID]map[*socket]struct{}

func (i socketIndex) add(key uuid.UUID, client *socket) {
	if i[key] == nil {
		i[key] = map[*socket]struct{}{}
	}
	i[key][client] = struct{}{}
}

func (i socketIndex) remove(key uuid.UUID, client *socket) {
	delete(i[key], client)
	if len(i[key]) == 0 {
		delete(i, key)
	}
}

// Hub delivers the events of all instances to the WebSockets of this one.
type Hub struct {
	db          *gorm.DB
	databaseURL string
	logger      *slog.Logger
	metrics     *metrics.Metrics

	mutex       sync.Mutex
	byUser      socketIndex
	byCampaign  socketIndex
	isListening bool
	// needsRepeat has a key for each running broadcast.
	needsRepeat map[Event]bool
	// openSockets lets Listen wait for the close frames before the process exits.
	openSockets sync.WaitGroup
}

// NewHub returns a Hub that refuses sockets until Listen is connected.
func NewHub(db *gorm.DB, databaseURL string, logger *slog.Logger, metrics *metrics.Metrics) *Hub {
	return &Hub{
		db: db, databaseURL: databaseURL, logger: logger, metrics: metrics,
		byUser: socketIndex{}, byCampaign: socketIndex{}, needsRepeat: map[Event]bool{},
	}
}

// Accept takes over connection, and sends it the events of an authenticated user until either side
// closes it. It returns at once, so that an open socket does not keep the request and its grown
// stack in memory.
func (h *Hub) Accept(ctx context.Context, connection *websocket.Conn, user model.User, sessionID uuid.UUID) {
	campaignIDs, err := h.findCampaignIDs(ctx, user)
	if err != nil {
		h.logger.Warn("socket refused", "error", err)
		Close(connection, websocket.CloseTryAgainLater)
		return
	}
	client := newSocket(connection, user.ID, sessionID)
	if !h.register(client, campaignIDs) {
		Close(connection, websocket.CloseTryAgainLater)
		return
	}
	go func() {
		defer h.unregister(client)
		client.run()
	}()
}

func (h *Hub) findCampaignIDs(ctx context.Context, user model.User) ([]uuid.UUID, error) {
	if user.Role == model.RoleAdmin {
		return []uuid.UUID{allCampaigns}, nil
	}
	var campaignIDs []uuid.UUID
	err := h.db.WithContext(ctx).Raw(`
		SELECT campaign_id FROM (
			SELECT campaign_id, joined_at AS since FROM memberships WHERE user_id = @user
			UNION ALL SELECT campaign_id, created_at FROM staff_members WHERE user_id = @user
			UNION ALL SELECT id, created_at FROM campaigns WHERE owner_id = @user
		) related ORDER BY since DESC LIMIT @limit`,
		map[string]any{"user": user.ID, "limit": maxCampaignsPerSocket}).Scan(&campaignIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find campaigns of user: %w", err)
	}
	return campaignIDs, nil
}

func (h *Hub) register(client *socket, campaignIDs []uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening || len(h.byUser[client.userID]) >= maxSocketsPerUser {
		return false
	}
	h.byUser.add(client.userID, client)
	for _, campaignID := range campaignIDs {
		h.subscribe(client, campaignID)
	}
	h.openSockets.Add(1)
	h.metrics.OpenSockets.Inc()
	h.send(client, encodeEvent(Event{Type: EventReady}))
	return true
}

func (h *Hub) unregister(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.byUser.remove(client.userID, client)
	for campaignID := range client.campaignIDs {
		h.byCampaign.remove(campaignID, client)
	}
	h.metrics.OpenSockets.Dec()
	h.openSockets.Done()
}

func (h *Hub) subscribe(client *socket, campaignID uuid.UUID) {
	if !client.campaignIDs[allCampaigns] {
		client.campaignIDs[campaignID] = true
		h.byCampaign.add(campaignID, client)
	}
}

func (h *Hub) deliver(received message) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	switch {
	case received.isBroadcast():
		h.startBroadcast(received.Event)
	case received.IsRevocation:
		for client := range h.byUser[received.UserID] {
			if received.SessionID == uuid.Nil || received.SessionID == client.sessionID {
				client.close(CloseUnauthenticated)
			}
		}
	default:
		for client := range h.byUser[received.UserID] {
			if received.Event.CampaignID != uuid.Nil {
				h.subscribe(client, received.Event.CampaignID)
			}
			h.send(client, encodeEvent(received.Event))
		}
	}
}

// send never blocks: a client whose queue is full is closed, and refetches when it reconnects.
func (h *Hub) send(client *socket, payload string) {
	select {
	case client.queue <- payload:
	default:
		if client.close(websocket.CloseTryAgainLater) {
			h.metrics.SlowSockets.Inc()
		}
	}
}

func (h *Hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

// stopAccepting also closes every socket, because it would miss events from now on.
func (h *Hub) stopAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for _, clients := range h.byUser {
		for client := range clients {
			client.close(websocket.CloseServiceRestart)
		}
	}
}

func encodeEvent(event Event) string {
	// An Event holds only strings and UUIDs, which always encode.
	payload, _ := json.Marshal(event)
	return string(payload)
}
