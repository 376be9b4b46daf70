package staff_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func TestReadingAnInvitationNamesItsCampaignAndLeavesItOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()

	response := server.NewUser(model.RolePlayer).Get("/staff-invitations/" + live.InviteStaff().Token)

	expected := api.StaffInvitationTarget{CampaignName: live.Name, OrganizerName: live.OrganizerName}
	assert.Equal(t, expected, apitest.Decode[api.StaffInvitationTarget](response, http.StatusOK))
	assert.Len(t, getTeam(live).Invitations, 1)
}

func TestAcceptedInvitationIsReadableOnlyByItsMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, invitation := server.NewUser(model.RolePlayer), server.NewLiveCampaign().InviteStaff()
	accept(member, invitation).RequireStatus(http.StatusOK)
	path := "/staff-invitations/" + invitation.Token

	member.Get(path).RequireStatus(http.StatusOK)
	server.NewUser(model.RolePlayer).Get(path).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStaffInvitationExpired)
}

func TestExpiredInvitationIsNotReadable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invitation := server.NewLiveCampaign().InviteStaff()

	server.Clock.Advance(48 * time.Hour)

	server.NewUser(model.RolePlayer).Get("/staff-invitations/"+invitation.Token).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStaffInvitationExpired)
}
