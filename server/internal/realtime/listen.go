package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"perambo.app/server/internal/database"
)

const (
	reconnectDelay = time.Second
	// heartbeatInterval is how long the listener accepts silence, first before and then after a ping.
	heartbeatInterval = 5 * time.Second
)

// Listen receives the events of all instances until ctx is cancelled, and reconnects whenever its
// database connection is lost. It calls onListening after each successful connection, and returns
// once every socket has closed.
func (h *Hub) Listen(ctx context.Context, onListening func()) {
	defer h.openSockets.Wait()
	for {
		err := h.receiveNotifications(ctx, onListening)
		h.stopAccepting()
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("event listener disconnected", "error", err)
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
		}
	}
}

func (h *Hub) receiveNotifications(ctx context.Context, onListening func()) error {
	connection, err := database.Connect(ctx, h.databaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", notificationChannel, err)
	}
	h.startAccepting()
	onListening()

	for {
		notification, err := waitForNotification(ctx, connection)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var messages []message
		if err := json.Unmarshal([]byte(notification.Payload), &messages); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		for _, received := range messages {
			h.deliver(received)
		}
	}
}

// waitForNotification pings an idle connection, because one that a failover or a firewall has
// dropped without a reset would otherwise look idle forever.
func waitForNotification(ctx context.Context, connection *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, heartbeatInterval)
		notification, err := connection.WaitForNotification(waitCtx)
		cancelWait()
		if ctx.Err() != nil || !pgconn.Timeout(err) {
			return notification, err
		}

		pingCtx, cancelPing := context.WithTimeout(ctx, heartbeatInterval)
		err = connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return nil, err
		}
	}
}
