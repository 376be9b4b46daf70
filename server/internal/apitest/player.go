package apitest

import (
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// Player is a member of a campaign.
type Player struct {
	*Client
	MembershipID uuid.UUID

	campaign *Campaign
}

// Join makes client a member, standing at Center.
func (c *Campaign) Join(client *Client, overrides ...Object) *Player {
	c.server.t.Helper()
	body := merge(Object{"lat": Center.Lat, "lng": Center.Lng}, overrides)
	membership := Decode[api.Membership](client.Post(c.GetPath("/join"), body), http.StatusCreated)
	return &Player{Client: client, MembershipID: membership.ID, campaign: c}
}

// NewPlayer joins a new user.
func (c *Campaign) NewPlayer(overrides ...Object) *Player {
	c.server.t.Helper()
	return c.Join(c.server.NewUser(model.RolePlayer), overrides...)
}

// NewPlayerWithCoins joins a new user, who completes a new drop worth coins.
func (c *Campaign) NewPlayerWithCoins(coins int) *Player {
	c.server.t.Helper()
	player := c.NewPlayer()
	player.Complete(c.AddDrop(Object{"coins": coins})).RequireStatus(http.StatusCreated)
	return player
}

// Block blocks the player, as the organizer.
func (p *Player) Block() {
	p.server.t.Helper()
	require.NoError(p.server.t, p.server.Memberships.Block(p.server.t.Context(), p.campaign.Organizer.User, p.MembershipID))
}

// GetMembership returns the player's current membership.
func (p *Player) GetMembership() api.Membership {
	p.server.t.Helper()
	memberships := Decode[api.MembershipList](p.Get("/me/memberships"), http.StatusOK).Items
	index := slices.IndexFunc(memberships, func(membership api.Membership) bool { return membership.ID == p.MembershipID })
	require.NotEqual(p.server.t, -1, index, "membership %s is not listed", p.MembershipID)
	return memberships[index]
}

// ListDrops returns the drops that the player sees.
func (p *Player) ListDrops() []api.Drop {
	p.server.t.Helper()
	return Decode[api.DropList](p.Get(p.campaign.GetPath("/drops")), http.StatusOK).Items
}

// GetReferralToken returns the player's invitation token.
func (p *Player) GetReferralToken() string {
	p.server.t.Helper()
	response := p.Post("/referrals", Object{"campaignId": p.campaign.ID})
	require.Contains(p.server.t, []int{http.StatusOK, http.StatusCreated}, response.Status)
	return Decode[api.Referral](response, response.Status).Token
}

// Complete requests an online completion at the position of drop.
func (c *Client) Complete(drop api.Drop, overrides ...Object) *Response {
	c.server.t.Helper()
	body := Object{"lat": drop.Lat, "lng": drop.Lng, "accuracyM": 10, "source": "online"}
	return c.Post("/drops/"+drop.ID.String()+"/complete", merge(body, overrides))
}

// Claim requests a reward with a new idempotency key.
func (c *Client) Claim(reward api.Reward) *Response {
	c.server.t.Helper()
	return c.ClaimWithKey(reward, uuid.NewString())
}

// ClaimWithKey requests a reward.
func (c *Client) ClaimWithKey(reward api.Reward, idempotencyKey string) *Response {
	c.server.t.Helper()
	return c.WithHeader("Idempotency-Key", idempotencyKey).Post("/rewards/"+reward.ID.String()+"/claim", nil)
}

// ClaimRedemption is Claim that must succeed.
func (c *Client) ClaimRedemption(reward api.Reward) api.Redemption {
	c.server.t.Helper()
	return Decode[api.ClaimResult](c.Claim(reward), http.StatusCreated).Redemption
}

// ListRedemptions returns the first page of the user's redemptions.
func (c *Client) ListRedemptions() []api.Redemption {
	c.server.t.Helper()
	return Decode[api.RedemptionList](c.Get("/me/redemptions"), http.StatusOK).Items
}

// Fulfil requests the fulfilment of a code.
func (c *Client) Fulfil(code string) *Response {
	c.server.t.Helper()
	return c.Post("/redemptions/"+code+"/fulfil", nil)
}

// UndoFulfilment requests that the fulfilment of a code be undone.
func (c *Client) UndoFulfilment(code string) *Response {
	c.server.t.Helper()
	return c.Post("/redemptions/"+code+"/undo", nil)
}

// OpenQuietSocket is OpenSocket on a new instance, after the first one has sent its queued events
// and stopped. The socket therefore receives no event of the test's set-up.
func (c *Client) OpenQuietSocket() *Socket {
	c.server.t.Helper()
	c.server.Stop()
	*c.server = *c.server.StartInstance()
	return c.OpenSocket()
}

// RefundExpired runs the job that refunds expired redemptions.
func (s *Server) RefundExpired() {
	s.t.Helper()
	require.NoError(s.t, s.RunJob("refund-expired-redemptions"))
}

// RequireConsistentLedger stops the test if ledger.Verify finds a discrepancy.
func (s *Server) RequireConsistentLedger() {
	s.t.Helper()
	discrepancies, err := ledger.Verify(s.t.Context(), s.DB)
	require.NoError(s.t, err)
	require.Empty(s.t, discrepancies)
}

// SendSimultaneously sends requestCount requests at once, and counts the responses by status.
func SendSimultaneously(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
