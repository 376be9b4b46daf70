package apitest

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

// Center is the center of a fixture's area, and the position of its drops.
var Center = geo.Point{Lat: 38.7139, Lng: -9.1394}

// The dates of a fixture, relative to its creation. It started an hour earlier.
const (
	CampaignDuration = 72 * time.Hour
	RewardLifetime   = 30 * 24 * time.Hour
)

// Campaign is a campaign of 2 km radius with its organizer. In its methods, overrides replace or
// add fields of the request body.
type Campaign struct {
	api.Campaign
	Organizer *Client
	// Drop is the 20-coin collectible of a live fixture.
	Drop api.Drop

	server *Server
}

// BuildCampaignBody returns a valid body for POST /organizer/campaigns.
func (s *Server) BuildCampaignBody(overrides ...Object) Object {
	return merge(Object{
		"name": "Derby Day", "description": "A hunt around the stadium.", "slug": "derby-" + uuid.NewString()[:8],
		"organizerName": "City Club", "organizerType": "venue",
		"startsAt": s.Clock.Now().Add(-time.Hour), "endsAt": s.Clock.Now().Add(CampaignDuration),
		"centerLat": Center.Lat, "centerLng": Center.Lng, "radiusKm": 2,
	}, overrides)
}

// NewDraft creates an empty draft of a new organizer.
func (s *Server) NewDraft(overrides ...Object) *Campaign {
	s.t.Helper()
	organizer := s.NewUser(model.RoleOrganizer)
	created := Decode[api.Campaign](organizer.Post("/organizer/campaigns", s.BuildCampaignBody(overrides...)), http.StatusCreated)
	return &Campaign{Campaign: created, Organizer: organizer, server: s}
}

// NewLiveCampaign creates and publishes a campaign with one drop.
func (s *Server) NewLiveCampaign(overrides ...Object) *Campaign {
	s.t.Helper()
	campaign := s.NewDraft(overrides...)
	campaign.Drop = campaign.AddDrop()
	campaign.Campaign = Decode[api.Campaign](campaign.Organizer.Post(campaign.GetOrganizerPath("/publish"), nil), http.StatusOK)
	return campaign
}

// InstallDemo creates the demo campaign. Its organizer is an admin.
func (s *Server) InstallDemo() *Campaign {
	s.t.Helper()
	require.NoError(s.t, s.Demo.Install(s.t.Context()))
	admin := s.NewUser(model.RoleAdmin)
	return &Campaign{Campaign: Decode[api.Campaign](admin.Get("/campaigns/demo"), http.StatusOK), Organizer: admin, server: s}
}

// StoreImage returns the URL of a one-pixel picture.
func (s *Server) StoreImage() string {
	s.t.Helper()
	key, err := s.Media.StoreBundled(s.t.Context(), model.PurposeImage, s.EncodePixel())
	require.NoError(s.t, err)
	return s.Media.BuildURL(key)
}

// EncodePixel returns a one-pixel PNG file.
func (s *Server) EncodePixel() []byte {
	s.t.Helper()
	var content bytes.Buffer
	require.NoError(s.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 1, 1))))
	return content.Bytes()
}

// GetPath returns the player route of the campaign that ends in suffix.
func (c *Campaign) GetPath(suffix string) string {
	return "/campaigns/" + c.ID.String() + suffix
}

// GetOrganizerPath returns the organizer route of the campaign that ends in suffix.
func (c *Campaign) GetOrganizerPath(suffix string) string {
	return "/organizer" + c.GetPath(suffix)
}

// End ends the campaign.
func (c *Campaign) End() {
	c.server.t.Helper()
	c.Organizer.Post(c.GetOrganizerPath("/end"), nil).RequireStatus(http.StatusOK)
}

// PostDrop requests a 20-coin collectible at Center.
func (c *Campaign) PostDrop(overrides ...Object) *Response {
	c.server.t.Helper()
	body := Object{"kind": "collectible", "title": "Golden boot", "lat": Center.Lat, "lng": Center.Lng, "coins": 20}
	return c.Organizer.Post(c.GetOrganizerPath("/drops"), merge(body, overrides))
}

// AddDrop is PostDrop that must succeed.
func (c *Campaign) AddDrop(overrides ...Object) api.Drop {
	c.server.t.Helper()
	return Decode[api.Drop](c.PostDrop(overrides...), http.StatusCreated)
}

// PatchDrop requests a change of a drop.
func (c *Campaign) PatchDrop(drop api.Drop, body Object) *Response {
	c.server.t.Helper()
	return c.Organizer.Patch("/organizer/drops/"+drop.ID.String(), body)
}

// DeleteDrop deletes a drop.
func (c *Campaign) DeleteDrop(drop api.Drop) {
	c.server.t.Helper()
	c.Organizer.Delete("/organizer/drops/" + drop.ID.String()).RequireStatus(http.StatusNoContent)
}

// ListDrops returns the drops as the organizer sees them.
func (c *Campaign) ListDrops() []api.Drop {
	c.server.t.Helper()
	return Decode[api.DropList](c.Organizer.Get(c.GetOrganizerPath("/drops")), http.StatusOK).Items
}

// AddQuiz adds a 10-coin quiz.
func (c *Campaign) AddQuiz(questions ...Object) api.Drop {
	c.server.t.Helper()
	return c.AddDrop(Object{"kind": "quiz", "coins": 10, "questions": questions})
}

// BuildImageChoice returns a question with two pictures, of which the first is correct.
func (c *Campaign) BuildImageChoice(overrides ...Object) Object {
	c.server.t.Helper()
	option := Object{"imageUrl": c.server.StoreImage()}
	return merge(Object{"type": "image_choice", "prompt": "Which one?", "options": []Object{option, option}, "correctOptionIndex": 0}, overrides)
}

// PostReward requests a reward that costs 100 coins and has 10 units.
func (c *Campaign) PostReward(overrides ...Object) *Response {
	c.server.t.Helper()
	body := Object{
		"title": "Match ball", "imageUrl": c.server.StoreImage(), "cost": 100, "stock": 10,
		"expiresAt": c.server.Clock.Now().Add(RewardLifetime),
	}
	return c.Organizer.Post(c.GetOrganizerPath("/rewards"), merge(body, overrides))
}

// AddReward is PostReward that must succeed.
func (c *Campaign) AddReward(overrides ...Object) api.Reward {
	c.server.t.Helper()
	return Decode[api.Reward](c.PostReward(overrides...), http.StatusCreated)
}

// ListRewards returns the current rewards, cheapest first.
func (c *Campaign) ListRewards() []api.Reward {
	c.server.t.Helper()
	return Decode[api.RewardList](c.Organizer.Get(c.GetPath("/rewards")), http.StatusOK).Items
}

// InviteStaff creates a staff invitation.
func (c *Campaign) InviteStaff() api.StaffInvitationLink {
	c.server.t.Helper()
	return Decode[api.StaffInvitationLink](c.Organizer.Post(c.GetOrganizerPath("/staff-invitations"), nil), http.StatusCreated)
}

// NewStaffMember returns a new user who has accepted a staff invitation.
func (c *Campaign) NewStaffMember() *Client {
	c.server.t.Helper()
	member := c.server.NewUser(model.RolePlayer)
	member.Post("/staff-invitations/"+c.InviteStaff().Token+"/accept", nil).RequireStatus(http.StatusOK)
	return member
}

func merge(body Object, overrides []Object) Object {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}
