package httpapi

import (
	"context"
	"encoding/json"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/realtime"
)

// socketBufferBytes fits the authentication message and any event. Each open socket holds two buffers.
const socketBufferBytes = 512

// newEventsUpgrader accepts any origin: the token is in the first message, where a browser never adds it.
func newEventsUpgrader(serve func(*websocket.Conn)) fiber.Handler {
	return websocket.New(serve, websocket.Config{ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes})
}

func (h *handlers) OpenEvents(c fiber.Ctx) error {
	return h.upgradeToEvents(c)
}

func (h *handlers) serveEvents(connection *websocket.Conn) {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()

	deadline, _ := ctx.Deadline()
	connection.SetReadLimit(socketBufferBytes)
	_ = connection.SetReadDeadline(deadline)
	_, firstMessage, err := connection.ReadMessage()
	var authentication api.EventAuthentication
	if err != nil || json.Unmarshal(firstMessage, &authentication) != nil {
		// Not CloseUnauthenticated, which signs the app out: a weak signal also ends here.
		realtime.Close(connection, websocket.ClosePolicyViolation)
		return
	}

	caller, err := h.Sessions.Authenticate(ctx, authentication.Token)
	switch {
	case err == nil:
		h.Hub.Accept(ctx, connection, caller.User, caller.SessionID)
	case apperror.GetCode(err) == string(api.ErrorCodeUnauthenticated):
		realtime.Close(connection, realtime.CloseUnauthenticated)
	default:
		realtime.Close(connection, websocket.CloseTryAgainLater)
	}
}
