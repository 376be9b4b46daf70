package realtime

import (
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
)

// CloseUnauthenticated is the close code for an invalid or revoked session.
const CloseUnauthenticated = 4401

const (
	queueCapacity = 64
	writeTimeout  = 5 * time.Second
	// pingInterval is below the 60-second idle timeout of common proxies.
	pingInterval = 45 * time.Second
	pongTimeout  = pingInterval + 30*time.Second
	// maxSocketLifetime makes a client authenticate again, in case its revocation was not delivered.
	maxSocketLifetime = 12 * time.Hour
)

// socket is one authenticated WebSocket.
type socket struct {
	connection *websocket.Conn
	userID     uuid.UUID
	sessionID  uuid.UUID
	// campaignIDs is guarded by the hub's mutex.
	campaignIDs map[uuid.UUID]bool
	queue       chan string
	closeCode   chan int
	closeOnce   sync.Once
}

func newSocket(connection *websocket.Conn, userID, sessionID uuid.UUID) *socket {
	return &socket{
		connection:  connection,
		userID:      userID,
		sessionID:   sessionID,
		campaignIDs: map[uuid.UUID]bool{},
		queue:       make(chan string, queueCapacity),
		closeCode:   make(chan int, 1),
	}
}

// Close sends a close frame with code, if the client still reads, and closes the connection.
func Close(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = connection.Close()
}

// close asks the writer to close the socket, without blocking. It reports whether it was the first to ask.
func (s *socket) close(code int) (isFirst bool) {
	s.closeOnce.Do(func() {
		s.closeCode <- code
		isFirst = true
	})
	return isFirst
}

// run returns when the connection is closed.
func (s *socket) run() {
	var writer sync.WaitGroup
	writer.Go(func() { Close(s.connection, s.writeUntilClosed()) })
	s.readUntilClosed()
	s.close(websocket.CloseNormalClosure)
	writer.Wait()
}

// readUntilClosed discards messages. Reading is what processes pongs and close frames.
func (s *socket) readUntilClosed() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

// writeUntilClosed returns the code to close the socket with.
func (s *socket) writeUntilClosed() int {
	pings, expiry := time.Tick(pingInterval), time.After(maxSocketLifetime)
	var err error
	for err == nil {
		select {
		case payload := <-s.queue:
			err = s.write(websocket.TextMessage, []byte(payload))
		case <-pings:
			err = s.write(websocket.PingMessage, nil)
		case <-expiry:
			return websocket.CloseServiceRestart
		case code := <-s.closeCode:
			return code
		}
	}
	return websocket.CloseGoingAway
}

func (s *socket) write(messageType int, payload []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(messageType, payload)
}
