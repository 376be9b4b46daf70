package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

const unknownID = "7b0a5d0e-7c1f-4a39-9d55-0d6f0c1f2a3b"

func TestEachSchemaViolationNamesItsField(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(model.RoleAdmin)
	const dropPath, rewardPath = "/organizer/drops/" + unknownID, "/organizer/rewards/" + unknownID

	for _, test := range []struct {
		path, body, field string
		code              api.FieldErrorCode
	}{
		{"/me", `{"displayName": "` + strings.Repeat("a", 81) + `"}`, "displayName", api.FieldErrorCodeTooLong},
		{"/me", `{"displayName": "A\u0000B"}`, "displayName", api.FieldErrorCodeInvalid},
		{"/me", `{"displayName": 7}`, "displayName", api.FieldErrorCodeInvalid},
		{"/me", `{"displayName": null}`, "displayName", api.FieldErrorCodeInvalid},
		{"/me", `{"theme": "sepia"}`, "theme", api.FieldErrorCodeInvalid},
		{"/me", `{"notifications": {}}`, "notifications.reminders", api.FieldErrorCodeRequired},
		{"/me", `[]`, "", api.FieldErrorCodeInvalid},
		{"/me", `null`, "", api.FieldErrorCodeInvalid},
		{dropPath, `{"coins": 0}`, "coins", api.FieldErrorCodeTooSmall},
		{dropPath, `{"coins": 1.5}`, "coins", api.FieldErrorCodeInvalid},
		{dropPath, `{"lat": 91}`, "lat", api.FieldErrorCodeTooLarge},
		{dropPath, `{"questions": [{"type": "stars"}]}`, "questions.0.prompt", api.FieldErrorCodeRequired},
		{dropPath, `{"questions": [{"options": []}]}`, "questions.0.options", api.FieldErrorCodeTooShort},
		{dropPath, `{"questions": [` + strings.Repeat("{},", 50_000) + `{}]}`, "questions", api.FieldErrorCodeTooLong},
		{rewardPath, `{"expiresAt": "2030-02-30T00:00:00Z"}`, "expiresAt", api.FieldErrorCodeInvalid},
		{rewardPath, `{"expiresAt": "9999-12-31T00:00:00Z"}`, "expiresAt", api.FieldErrorCodeInvalid},
	} {
		admin.Patch(test.path, strings.NewReader(test.body)).RequireFieldError(test.field, test.code)
	}
}

func TestMalformedIDInABodyNamesItsField(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	player.Post("/referrals", apitest.Object{"campaignId": "abc"}).RequireFieldError("campaignId", api.FieldErrorCodeInvalid)
}

func TestLengthCountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	player.Patch("/me", apitest.Object{"displayName": strings.Repeat("ã", 80)}).RequireStatus(http.StatusOK)
}

func TestSecondSpellingOfAFieldCannotBypassValidation(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	response := player.Patch("/me", strings.NewReader(`{"theme": "light", "THEME": "sepia", "LOCALE": "xx"}`))

	actual := apitest.Decode[api.User](response, http.StatusOK)
	assert.Equal(t, api.ThemeLight, actual.Theme)
	assert.Equal(t, api.LocaleEn, actual.Locale)
}

func TestMalformedBodyIsABadRequest(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	for _, body := range []string{
		"", "{", `{"theme": "dark"} {}`, "{\"displayName\": \"\xff\"}", `{"theme": 1e999}`,
		strings.Repeat("[", 50_000) + strings.Repeat("]", 50_000),
	} {
		player.Patch("/me", strings.NewReader(body)).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	}
}

func TestOversizeJSONBodyIsTooLarge(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	body := `{"padding": "` + strings.Repeat("a", 256<<10) + `"}`

	withLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

	player.Patch("/me", withLength).RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
	player.Patch("/me", chunked).RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestMalformedURLIsABadRequest(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(model.RoleAdmin)

	for _, path := range []string{"/campaigns/a%00b", "/campaigns/a%ffb", "/places?q=%00", "/places?q=%zz", "/places", "/campaigns/abc/drops"} {
		admin.Get(path).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	}
}

func TestParametersAreHeldToTheirSchemas(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(model.RoleAdmin)
	claimPath := "/rewards/" + unknownID + "/claim"

	admin.Get("/admin/organizer-applications?status=lost").RequireFieldError("status", api.FieldErrorCodeInvalid)
	admin.WithHeader("Idempotency-Key", strings.Repeat("k", 129)).Post(claimPath, nil).
		RequireFieldError("Idempotency-Key", api.FieldErrorCodeTooLong)
	admin.WithHeader("Idempotency-Key", "\xff").Post(claimPath, nil).RequireFieldError("Idempotency-Key", api.FieldErrorCodeInvalid)
}
