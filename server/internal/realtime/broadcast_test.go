package realtime

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const audienceSize = 5 * socketsPerStep

// newAudience returns a function that broadcasts to audienceSize sockets, and one that counts the
// events in their queues.
func newAudience() (broadcast func(), countEvents func() int) {
	hub, campaignID := NewHub(nil, "", nil, nil), uuid.New()
	for range audienceSize {
		hub.subscribe(newSocket(nil, uuid.New(), uuid.New()), campaignID)
	}
	broadcast = func() { hub.deliver(message{Event: Event{Type: EventRewards, CampaignID: campaignID}}) }
	countEvents = func() (eventCount int) {
		synctest.Wait()
		for client := range hub.byCampaign[campaignID] {
			eventCount += len(client.queue)
		}
		return eventCount
	}
	return broadcast, countEvents
}

func TestBroadcastReachesItsAudienceInSteps(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		broadcast, countEvents := newAudience()

		broadcast()

		assert.Equal(t, socketsPerStep, countEvents())
		time.Sleep(time.Minute)
		assert.Equal(t, audienceSize, countEvents())
	})
}

func TestEventsDuringABroadcastCauseOneRepeat(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		broadcast, countEvents := newAudience()

		for range 10 {
			broadcast()
		}

		time.Sleep(time.Minute)
		assert.Equal(t, 2*audienceSize, countEvents())
	})
}
