package realtime

import (
	"maps"
	"slices"
	"time"
)

// A broadcast reaches 2,000 sockets a second. Waking a whole stadium at once would stall every
// request behind the writes, and then behind the refetches.
const (
	socketsPerStep    = 20
	broadcastStepTime = 10 * time.Millisecond
)

// startBroadcast sends event to its campaign in the background. Equal events that arrive meanwhile
// cause one repeat, so the cost does not grow with their number. The caller holds the mutex.
func (h *Hub) startBroadcast(event Event) {
	_, isRunning := h.needsRepeat[event]
	h.needsRepeat[event] = isRunning
	if isRunning {
		return
	}
	recipients := slices.Collect(maps.Keys(h.byCampaign[allCampaigns]))
	recipients = slices.AppendSeq(recipients, maps.Keys(h.byCampaign[event.CampaignID]))
	go func() {
		h.sendInSteps(recipients, encodeEvent(event))
		h.finishBroadcast(event)
	}()
}

func (h *Hub) sendInSteps(recipients []*socket, payload string) {
	for step := range slices.Chunk(recipients, socketsPerStep) {
		for _, client := range step {
			h.send(client, payload)
		}
		time.Sleep(broadcastStepTime)
	}
}

func (h *Hub) finishBroadcast(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	needsRepeat := h.needsRepeat[event]
	delete(h.needsRepeat, event)
	if needsRepeat {
		h.startBroadcast(event)
	}
}
