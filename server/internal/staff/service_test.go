package staff_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func accept(client *apitest.Client, invitation api.StaffInvitationLink) *apitest.Response {
	return client.Post("/staff-invitations/"+invitation.Token+"/accept", nil)
}

func getTeam(campaign *apitest.Campaign) api.Team {
	return apitest.Decode[api.Team](campaign.Organizer.Get(campaign.GetOrganizerPath("/staff")), http.StatusOK)
}

func listStaffCampaigns(client *apitest.Client) []api.Campaign {
	return apitest.Decode[api.CampaignList](client.Get("/me/staff-campaigns"), http.StatusOK).Items
}

func claimCode(campaign *apitest.Campaign) string {
	return campaign.NewPlayerWithCoins(100).ClaimRedemption(campaign.AddReward()).Code
}

func TestInvitationIsALinkThatStaysOpenFor48Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()

	invitation := live.InviteStaff()

	assert.Equal(t, apitest.PublicURL+"/staff/"+invitation.Token, invitation.URL)
	now := server.Clock.Now()
	assert.Equal(t, []api.StaffInvitation{{ID: invitation.ID, CreatedAt: now, ExpiresAt: now.Add(48 * time.Hour)}}, getTeam(live).Invitations)
}

func TestAcceptingAddsTheCampaignToTheMembersListAndCanBeRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	member, invitation := server.NewUser(model.RolePlayer), live.InviteStaff()

	accept(member, invitation).RequireStatus(http.StatusOK)
	accept(member, invitation).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Campaign{live.Campaign}, listStaffCampaigns(member))
	assert.Empty(t, getTeam(live).Invitations)
}

func TestInvitationAdmitsOneOfSeveralSimultaneousPeople(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invitation := server.NewLiveCampaign().InviteStaff()
	people := []*apitest.Client{server.NewUser(model.RolePlayer), server.NewUser(model.RolePlayer), server.NewUser(model.RolePlayer)}

	actual := apitest.SendSimultaneously(len(people), func(index int) *apitest.Response { return accept(people[index], invitation) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 2}, actual)
}

func TestOrganizerDoesNotUseUpTheirOwnInvitation(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	accept(live.Organizer, live.InviteStaff()).RequireStatus(http.StatusOK)

	assert.Len(t, getTeam(live).Invitations, 1)
}

func TestExpiredInvitationIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invitation := server.NewLiveCampaign().InviteStaff()

	server.Clock.Advance(48 * time.Hour)

	accept(server.NewUser(model.RolePlayer), invitation).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStaffInvitationExpired)
}

func TestRevokedInvitationIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	invitation := live.InviteStaff()

	live.Organizer.Delete("/organizer/staff-invitations/" + invitation.ID.String()).RequireStatus(http.StatusNoContent)

	accept(server.NewUser(model.RolePlayer), invitation).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestStaffCannotUseOrganizerRoutes(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	live.NewStaffMember().Get(live.GetOrganizerPath("/staff")).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestTeamCountsTheFulfilmentsOfEachMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	member := live.NewStaffMember()

	member.Fulfil(claimCode(live)).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.StaffMember{{
		UserID: member.User.ID, DisplayName: member.User.DisplayName, Email: *member.User.Email, FulfilmentCount: 1, CreatedAt: server.Clock.Now(),
	}}, getTeam(live).Members)
}

func TestRevokedMemberCanNeitherFulfilNorReuseTheirLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	member, invitation := server.NewUser(model.RolePlayer), live.InviteStaff()
	accept(member, invitation).RequireStatus(http.StatusOK)

	live.Organizer.Delete(live.GetOrganizerPath("/staff/" + member.User.ID.String())).RequireStatus(http.StatusNoContent)

	accept(member, invitation).RequireStatus(http.StatusNotFound)
	member.Fulfil(claimCode(live)).RequireStatus(http.StatusNotFound)
}

func TestRevocationIsAnnouncedToTheMember(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	member := live.NewStaffMember()
	socket := member.OpenQuietSocket()

	live.Organizer.Delete(live.GetOrganizerPath("/staff/" + member.User.ID.String())).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeUser}, socket.WaitForEvent(api.LiveEventTypeUser))
}

func TestClosedCampaignStaysListedUntilItsLastCodeIsHandedOver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	member, code := live.NewStaffMember(), claimCode(live)
	live.End()
	server.Clock.Advance(model.PrizePeriod)

	assert.Len(t, listStaffCampaigns(member), 1)
	member.Fulfil(code).RequireStatus(http.StatusOK)
	assert.Empty(t, listStaffCampaigns(member))
}

func TestMembersAndOpenInvitationsAreLimitedToAHundred(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	live.NewStaffMember()
	for range 99 {
		live.InviteStaff()
	}

	response := live.Organizer.Post(live.GetOrganizerPath("/staff-invitations"), nil)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStaffLimitReached)
}

func TestPurgeDeletesOnlyLongExpiredInvitations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	live.InviteStaff()
	server.Clock.Advance(24 * time.Hour)
	live.InviteStaff()
	server.Clock.Advance(31 * 24 * time.Hour)

	require.NoError(t, server.RunJob("purge-staff-invitations"))

	assert.Equal(t, 1, server.CountRows("staff_invitations"))
}
