package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func getUser(client *apitest.Client) api.User {
	return apitest.Decode[api.User](client.Get("/me"), http.StatusOK)
}

func TestUpdateSavesEverySetting(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	expected := getUser(player)
	expected.DisplayName, expected.Locale, expected.Theme = "João", api.LocalePt, api.ThemeLight
	expected.Notifications = api.NotificationSettings{PrizeUpdates: true}

	response := player.Patch("/me", apitest.Object{
		"displayName": "  João ", "locale": "pt", "theme": "light", "notifications": expected.Notifications,
	})

	assert.Equal(t, expected, apitest.Decode[api.User](response, http.StatusOK))
	assert.Equal(t, expected, getUser(player))
}

func TestEmptyUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	expected := getUser(player)

	assert.Equal(t, expected, apitest.Decode[api.User](player.Patch("/me", apitest.Object{}), http.StatusOK))
}

func TestUpdateCannotChangeTheRoleOrAddress(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	expected := getUser(player)

	player.Patch("/me", apitest.Object{"role": "admin", "email": "other@fans.test"})

	assert.Equal(t, expected, getUser(player))
}

func TestBlankNameIsRejected(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	for _, name := range []string{"", "  ", "\u00a0\u2003"} {
		player.Patch("/me", apitest.Object{"displayName": name}).RequireFieldError("displayName", api.FieldErrorCodeRequired)
	}
}

func TestLongNameFromAProviderIsShortenedToTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual, err := account.FindOrCreateUser(server.DB, account.Registration{Email: "ana@fans.test", DisplayName: strings.Repeat("ã", 200)})

	require.NoError(t, err)
	assert.Equal(t, strings.Repeat("ã", 80), actual.DisplayName)
}

func TestBuiltInAdminHasNoWayToSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	admin := model.User{ID: model.BuiltInAdminID}
	require.NoError(t, server.DB.Take(&admin).Error)

	assert.Equal(t, model.RoleAdmin, admin.Role)
	assert.Nil(t, admin.Email)
	assert.Zero(t, server.CountRows("identities"))
}
