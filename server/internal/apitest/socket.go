package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
)

const socketReadTimeout = 20 * time.Second

// Socket is a client of the live events.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// OpenSocket connects, authenticates and waits for the ready event.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := c.DialSocket()
	require.Equal(socket.t, api.LiveEventTypeReady, socket.ReadEvent().Type)
	return socket
}

// DialSocket connects and sends the client's token, without waiting for the answer.
func (c *Client) DialSocket() *Socket {
	t := c.server.t
	t.Helper()
	connection, handshake, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(c.server.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	require.NoError(t, handshake.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(api.EventAuthentication{Token: c.Token}))
	return &Socket{Connection: connection, t: t}
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.LiveEvent {
	s.t.Helper()
	event, err := s.TryReadEvent()
	require.NoError(s.t, err)
	require.True(s.t, event.Type.Valid(), "the contract has no event type %q", event.Type)
	return event
}

// TryReadEvent returns the next event, or the error that ended the connection.
func (s *Socket) TryReadEvent() (api.LiveEvent, error) {
	var event api.LiveEvent
	if err := s.Connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return event, err
	}
	err := s.Connection.ReadJSON(&event)
	return event, err
}

// WaitForEvent skips events until one has the expected type, and returns it.
func (s *Socket) WaitForEvent(expectedType api.LiveEventType) api.LiveEvent {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == expectedType {
			return event
		}
	}
}

// WaitForClose skips events until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, err := s.TryReadEvent(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}
