// Package realtime tells connected apps what to refetch. A Publisher sends events through
// PostgreSQL's NOTIFY, and the Hub of every instance delivers them to its WebSockets.
// Delivery is best effort: the app refetches whenever it reconnects.
package realtime

import "github.com/google/uuid"

const notificationChannel = "perambo_events"

// EventType names the data that changed.
type EventType string

// The values of the contract's LiveEventType.
const (
	EventReady      EventType = "ready"
	EventBalance    EventType = "balance"
	EventRedemption EventType = "redemption"
	EventRewards    EventType = "rewards"
	EventDrops      EventType = "drops"
	EventCampaign   EventType = "campaign"
	EventUser       EventType = "user"
)

// Reason marks an event that deserves a notification.
type Reason string

// The values of the contract's LiveEventReason.
const (
	ReasonFriendJoined Reason = "friend_joined"
	ReasonFulfilled    Reason = "fulfilled"
	ReasonRefunded     Reason = "refunded"
)

// Event is the contract's LiveEvent.
type Event struct {
	Type         EventType `json:"type"`
	CampaignID   uuid.UUID `json:"campaignId,omitzero"`
	RedemptionID uuid.UUID `json:"redemptionId,omitzero"`
	Reason       Reason    `json:"reason,omitzero"`
}

// message is what instances exchange. Without a UserID it is a broadcast to Event.CampaignID.
type message struct {
	UserID uuid.UUID `json:"user,omitzero"`
	Event  Event     `json:"event,omitzero"`
	// IsRevocation closes the user's sockets: those of SessionID, or all of them if it is zero.
	IsRevocation bool      `json:"revoke,omitzero"`
	SessionID    uuid.UUID `json:"session,omitzero"`
}

func (m message) isBroadcast() bool { return m.UserID == uuid.Nil }
