package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
)

const applicationsPath = "/admin/organizer-applications"

type applicationFixture struct {
	*apitest.Server
	admin       *apitest.Client
	applicant   *apitest.Client
	application api.OrganizerApplication
}

func newApplicationFixture(t *testing.T) applicationFixture {
	t.Helper()
	server := apitest.NewServer(t)
	applicant := server.NewUser(model.RolePlayer)
	application := *apitest.Decode[api.User](apply(applicant, "Tejo FC"), http.StatusOK).OrganizerApplication
	return applicationFixture{Server: server, admin: server.NewUser(model.RoleAdmin), applicant: applicant, application: application}
}

func apply(client *apitest.Client, organizationName string) *apitest.Response {
	return client.Put("/me/organizer-application", apitest.Object{"organizationName": organizationName, "organizerType": "federation"})
}

func (f applicationFixture) decide(decision string) *apitest.Response {
	return f.admin.Post(applicationsPath+"/"+f.application.ID.String()+"/"+decision, nil)
}

func (f applicationFixture) list(query string) api.OrganizerApplicationList {
	return apitest.Decode[api.OrganizerApplicationList](f.admin.Get(applicationsPath+query), http.StatusOK)
}

func (f applicationFixture) assertApplicant(t *testing.T, expectedRole api.Role, expectedStatus api.ApplicationStatus) {
	t.Helper()
	actual := getUser(f.applicant)
	assert.Equal(t, expectedRole, actual.Role)
	assert.Equal(t, expectedStatus, actual.OrganizerApplication.Status)
}

func TestApplicationWaitsForAnAdmin(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)

	fixture.assertApplicant(t, api.RolePlayer, api.ApplicationStatusPending)
	assert.Equal(t, []api.OrganizerApplication{fixture.application}, fixture.list("?status=pending").Items)
	assert.Empty(t, fixture.list("?status=approved").Items)
}

func TestApprovalMakesAnOrganizer(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)

	fixture.decide("approve").RequireStatus(http.StatusOK)

	fixture.assertApplicant(t, api.RoleOrganizer, api.ApplicationStatusApproved)
}

func TestDecisionReachesTheApplicantLive(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)
	socket := fixture.applicant.OpenSocket()

	fixture.decide("approve").RequireStatus(http.StatusOK)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeUser}, socket.ReadEvent())
}

func TestRepeatedDecisionSucceedsWithoutChange(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)
	expected := fixture.decide("reject").RequireStatus(http.StatusOK).Body
	fixture.Clock.Advance(time.Minute)

	assert.JSONEq(t, string(expected), string(fixture.decide("reject").Body))
}

func TestRevocationReturnsAnOrganizerToPlayer(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)
	fixture.decide("approve").RequireStatus(http.StatusOK)

	fixture.decide("revoke").RequireStatus(http.StatusOK)

	fixture.assertApplicant(t, api.RolePlayer, api.ApplicationStatusRevoked)
}

func TestRevocationLeavesAnAdminAnAdmin(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)
	fixture.decide("approve").RequireStatus(http.StatusOK)
	fixture.NewUserWithEmail(model.RoleAdmin, fixture.application.ApplicantEmail)

	fixture.decide("revoke").RequireStatus(http.StatusOK)

	fixture.assertApplicant(t, api.RoleAdmin, api.ApplicationStatusRevoked)
}

func TestPendingApplicationCannotBeRevoked(t *testing.T) {
	t.Parallel()
	newApplicationFixture(t).decide("revoke").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidApplicationStatus)
}

func TestRejectedPlayerCanApplyAgain(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)
	fixture.decide("reject").RequireStatus(http.StatusOK)
	fixture.assertApplicant(t, api.RolePlayer, api.ApplicationStatusRejected)

	apply(fixture.applicant, "Tejo Football Club").RequireStatus(http.StatusOK)

	fixture.assertApplicant(t, api.RolePlayer, api.ApplicationStatusPending)
}

func TestApplicationThatChangedAfterItWasReadCannotBeApproved(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)

	apply(fixture.applicant, "Another name").RequireStatus(http.StatusOK)

	fixture.decide("approve").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOrganizerCannotApply(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser(model.RoleOrganizer)

	apply(organizer, "Tejo FC").RequireProblem(http.StatusConflict, api.ErrorCodeAlreadyOrganizer)
}

func TestPagesListEachApplicationOnceEvenWithEqualTimes(t *testing.T) {
	t.Parallel()
	fixture := newApplicationFixture(t)
	for range pagination.PageSize {
		apply(fixture.NewUser(model.RolePlayer), "Tejo FC").RequireStatus(http.StatusOK)
	}

	firstPage := fixture.list("")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := fixture.list("?cursor=" + *firstPage.NextCursor)

	ids := map[uuid.UUID]bool{}
	for _, application := range append(firstPage.Items, lastPage.Items...) {
		ids[application.ID] = true
	}
	assert.Len(t, ids, pagination.PageSize+1)
	assert.Len(t, lastPage.Items, 1)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMalformedCursorIsRejected(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(model.RoleAdmin)

	for _, cursor := range []string{"abc", "1_abc", "9223372036854775807_" + uuid.NewString()} {
		admin.Get(applicationsPath+"?cursor="+cursor).RequireFieldError("cursor", api.FieldErrorCodeInvalid)
	}
}
