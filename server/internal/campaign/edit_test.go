package campaign_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/place/geonames"
)

func patch(target *apitest.Campaign, body apitest.Object) *apitest.Response {
	return target.Organizer.Patch(target.GetOrganizerPath(""), body)
}

func reload(target *apitest.Campaign) api.Campaign {
	return apitest.Decode[api.Campaign](target.Organizer.Get(target.GetOrganizerPath("")), http.StatusOK)
}

func TestNewCampaignIsADraftInUTC(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	assert.Equal(t, api.CampaignStatusDraft, draft.Status)
	assert.Equal(t, "UTC", draft.TimeZone)
	assert.Equal(t, draft.Campaign, reload(draft))
}

func TestInvalidCampaignNamesItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser(model.RoleOrganizer)
	startsAt := server.Clock.Now().Add(-time.Hour)

	for _, test := range []struct {
		field        string
		value        any
		expectedCode api.FieldErrorCode
	}{
		{"slug", "ab", api.FieldErrorCodeTooShort},
		{"slug", strings.Repeat("a", 41), api.FieldErrorCodeTooLong},
		{"slug", "Derby_Day", api.FieldErrorCodeInvalid},
		{"name", "\u00a0", api.FieldErrorCodeRequired},
		{"startsAt", time.Time{}, api.FieldErrorCodeInvalid},
		{"endsAt", startsAt, api.FieldErrorCodeEndsBeforeStart},
		{"endsAt", startsAt.Add(time.Minute), api.FieldErrorCodeInThePast},
		{"endsAt", "9999-12-31T00:00:00Z", api.FieldErrorCodeInvalid},
		{"timeZone", "Mars/Olympus", api.FieldErrorCodeInvalid},
		{"timeZone", "Local", api.FieldErrorCodeInvalid},
		{"coverImageUrl", "https://example.org/cover.png", api.FieldErrorCodeUnknownMedia},
	} {
		body := server.BuildCampaignBody(apitest.Object{test.field: test.value})
		organizer.Post("/organizer/campaigns", body).RequireFieldError(test.field, test.expectedCode)
	}
}

func TestTakenSlugIsAConflictOnItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	taken := apitest.Object{"slug": server.NewDraft().Slug}
	other := server.NewDraft()

	for _, response := range []*apitest.Response{other.Organizer.Post("/organizer/campaigns", server.BuildCampaignBody(taken)), patch(other, taken)} {
		actual := response.RequireProblem(http.StatusConflict, api.ErrorCodeValidationFailed)
		assert.Equal(t, &[]api.FieldError{{Field: "slug", Code: api.FieldErrorCodeSlugTaken}}, actual.Errors)
	}
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	expected := draft.Campaign
	expected.Name, expected.TimeZone = "Final", "Europe/Lisbon"

	patch(draft, apitest.Object{"name": " Final ", "timeZone": "Europe/Lisbon"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, reload(draft))
}

func TestEmptyStringClearsAnOptionalField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft(apitest.Object{"coverImageUrl": server.StoreImage(), "rulesText": "Walk."})
	require.NotNil(t, draft.CoverImageURL)

	patch(draft, apitest.Object{"coverImageUrl": "", "rulesText": ""}).RequireStatus(http.StatusOK)

	actual := reload(draft)
	assert.Nil(t, actual.CoverImageURL)
	assert.Nil(t, actual.RulesText)
}

func TestSlugIsFixedByPublishing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	patch(server.NewDraft(), apitest.Object{"slug": "renamed"}).RequireStatus(http.StatusOK)
	patch(server.NewLiveCampaign(), apitest.Object{"slug": "other"}).RequireFieldError("slug", api.FieldErrorCodeLocked)
}

func TestStartIsFixedOncePlayHasStarted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	later := apitest.Object{"startsAt": server.Clock.Now().Add(2 * time.Hour)}

	patch(server.NewLiveCampaign(apitest.Object{"startsAt": server.Clock.Now().Add(time.Hour)}), later).RequireStatus(http.StatusOK)
	patch(server.NewLiveCampaign(), later).RequireFieldError("startsAt", api.FieldErrorCodeLocked)
}

func TestEndedCampaignCannotBeExtended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	server.Clock.Advance(apitest.CampaignDuration)

	patch(live, apitest.Object{"endsAt": server.Clock.Now().Add(time.Hour)}).RequireFieldError("endsAt", api.FieldErrorCodeLocked)
}

func TestFormMaySendLockedFieldsBackUnchanged(t *testing.T) {
	t.Parallel()
	ended := apitest.NewServer(t).NewLiveCampaign()
	ended.End()

	patch(ended, apitest.Object{"slug": ended.Slug, "startsAt": ended.StartsAt, "endsAt": ended.EndsAt}).RequireStatus(http.StatusOK)
}

func TestAreaMustKeepEveryDropInside(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	north := geo.ComputeDestination(apitest.Center, 0, 1500)
	draft.AddDrop(apitest.Object{"lat": north.Lat, "active": false})

	for _, change := range []apitest.Object{{"radiusKm": 1.4}, {"centerLat": apitest.Center.Lat - 0.01}} {
		patch(draft, change).RequireFieldError("radiusKm", api.FieldErrorCodeDropsOutsideArea)
	}
	patch(draft, apitest.Object{"radiusKm": 1.6}).RequireStatus(http.StatusOK)
}

func TestAreaNameFollowsTheCenter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	lisbon := geonames.Record{ID: 1, Name: "Lisbon", Point: apitest.Center, FeatureClass: "P", FeatureCode: "PPLC", CountryCode: "PT"}
	dumpPath := filepath.Join(t.TempDir(), "places.txt")
	require.NoError(t, os.WriteFile(dumpPath, []byte(lisbon.FormatLine()), 0o600))
	_, err := server.Places.ImportFile(t.Context(), dumpPath)
	require.NoError(t, err)
	draft := server.NewDraft()
	require.Equal(t, new("Lisbon"), draft.AreaName)

	patch(draft, apitest.Object{"centerLng": -30}).RequireStatus(http.StatusOK)

	assert.Nil(t, reload(draft).AreaName)
}
