package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	flushInterval = 50 * time.Millisecond
	flushTimeout  = 5 * time.Second
	// broadcastInterval spaces out equal broadcasts, because each makes a whole stadium refetch.
	broadcastInterval  = 2 * time.Second
	maxPendingMessages = 100_000
	// A message takes under 250 bytes, and a NOTIFY payload holds 8,000.
	messagesPerNotification = 30
)

// Publisher queues events in memory and sends them in batches, because every NOTIFY takes a
// database-wide lock at commit. Its methods never block; call them after the transaction commits.
type Publisher struct {
	db     *gorm.DB
	logger *slog.Logger

	mutex sync.Mutex
	// pending is a set, so equal events are sent once.
	pending        map[message]struct{}
	broadcastTimes map[message]time.Time
}

// NewPublisher returns a Publisher that sends nothing until Run is called.
func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	return &Publisher{db: db, logger: logger, pending: map[message]struct{}{}, broadcastTimes: map[message]time.Time{}}
}

// PublishToUser sends event to every socket of a user. If the event names a campaign, those sockets
// also subscribe to it, so publish one when a user joins, creates or starts staffing a campaign.
func (p *Publisher) PublishToUser(userID uuid.UUID, event Event) {
	p.enqueue(message{UserID: userID, Event: event})
}

// PublishToCampaign sends an event to the members, staff and owner of a campaign, and to admins.
func (p *Publisher) PublishToCampaign(campaignID uuid.UUID, eventType EventType) {
	p.enqueue(message{Event: Event{Type: eventType, CampaignID: campaignID}})
}

// DisconnectSession closes the sockets of a revoked session.
func (p *Publisher) DisconnectSession(userID, sessionID uuid.UUID) {
	p.enqueue(message{UserID: userID, SessionID: sessionID, IsRevocation: true})
}

// DisconnectUser closes every socket of a deleted user.
func (p *Publisher) DisconnectUser(userID uuid.UUID) {
	p.enqueue(message{UserID: userID, IsRevocation: true})
}

// Run sends the queued events until ctx is cancelled, then sends the remainder.
func (p *Publisher) Run(ctx context.Context) {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case now := <-ticker.C:
			p.flush(ctx, now)
		case <-ctx.Done():
			p.Drain(ctx)
			return
		}
	}
}

// Drain sends every queued event now, for a process that is about to exit.
func (p *Publisher) Drain(ctx context.Context) {
	p.flush(ctx, time.Now().Add(broadcastInterval))
}

func (p *Publisher) enqueue(queued message) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.pending) < maxPendingMessages {
		p.pending[queued] = struct{}{}
	}
}

func (p *Publisher) flush(ctx context.Context, now time.Time) {
	messages := p.takeDueMessages(now)
	if len(messages) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), flushTimeout)
	defer cancel()
	if err := p.notify(ctx, messages); err != nil {
		p.logger.Warn("live events dropped", "count", len(messages), "error", err)
	}
}

// takeDueMessages empties the queue, except for broadcasts already sent within broadcastInterval.
func (p *Publisher) takeDueMessages(now time.Time) []message {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	maps.DeleteFunc(p.broadcastTimes, func(_ message, sentAt time.Time) bool { return now.Sub(sentAt) >= broadcastInterval })

	var due []message
	for queued := range p.pending {
		if _, isRecent := p.broadcastTimes[queued]; isRecent {
			continue
		}
		if queued.isBroadcast() {
			p.broadcastTimes[queued] = now
		}
		due = append(due, queued)
		delete(p.pending, queued)
	}
	return due
}

func (p *Publisher) notify(ctx context.Context, messages []message) error {
	batches, err := json.Marshal(slices.Collect(slices.Chunk(messages, messagesPerNotification)))
	if err != nil {
		return fmt.Errorf("encode events: %w", err)
	}
	return p.db.WithContext(ctx).
		Exec("SELECT pg_notify(?, batch::text) FROM json_array_elements(?::json) AS batch", notificationChannel, string(batches)).
		Error
}
