package deletion_test

import (
	"io/fs"
	"net/http"
	"os"
	"path"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/identity/identitytest"
	"perambo.app/server/internal/model"
)

// useEveryFeature returns a user who has left data in every feature, and the text that identifies them.
func useEveryFeature(t *testing.T, server *apitest.Server, issuer *identitytest.Server) (*apitest.Client, []string) {
	t.Helper()
	client := signInWithApple(server, issuer)
	user := apitest.Decode[api.User](client.Patch("/me", apitest.Object{"displayName": "Zulmira Quintanilha"}), http.StatusOK)
	client.Post("/auth/email", apitest.Object{"email": email}).RequireStatus(http.StatusAccepted)
	client.Put("/me/organizer-application", apitest.Object{"organizationName": "Quintanilha Events", "organizerType": "brand"}).
		RequireStatus(http.StatusOK)

	campaign := server.NewLiveCampaign()
	player := campaign.Join(client, apitest.Object{"referralToken": campaign.NewPlayer().GetReferralToken()})
	campaign.NewPlayer(apitest.Object{"referralToken": player.GetReferralToken()})
	quiz := campaign.AddQuiz(apitest.Object{"type": "slider", "prompt": "Lucky number?", "sliderMin": 0, "sliderMax": 1_000_000})
	player.Complete(quiz, apitest.Object{
		"lat": 38.7139271, "lng": -9.1394183, "accuracyM": 12.34567,
		"answers": []apitest.Object{{"questionId": quiz.Questions[0].ID, "value": 987654}},
	}).RequireStatus(http.StatusCreated)
	player.ClaimRedemption(campaign.AddReward(apitest.Object{"cost": 5}))
	client.Post("/staff-invitations/"+campaign.InviteStaff().Token+"/accept", nil).RequireStatus(http.StatusOK)
	client.Fulfil(campaign.NewPlayerWithCoins(100).ClaimRedemption(campaign.AddReward()).Code).RequireStatus(http.StatusOK)

	upload := client.Upload("/media", map[string]string{"purpose": "moment"}, "photo.png", server.EncodePixel())
	photoURL := apitest.Decode[api.Media](upload, http.StatusCreated).URL
	client.Post("/referrals", apitest.Object{"campaignId": campaign.ID, "momentPhotoUrl": photoURL}).RequireStatus(http.StatusOK)

	// Demo drops lie around the place where the user joined, often their home.
	server.InstallDemo().Join(client, apitest.Object{"lat": -33.8555, "lng": 151.2055})

	return client, []string{
		user.ID.String(), "zulmira", "Quintanilha", "38.7139271", "9.1394183", "12.34567", " 987654", "-33.85", "151.20", path.Base(photoURL),
	}
}

// dumpEverything returns every row of every table as text, and the name of every file in the bucket.
func dumpEverything(t *testing.T, server *apitest.Server) string {
	t.Helper()
	var tables, lines []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	for _, table := range tables {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT dumped::text FROM "+pgx.Identifier{table}.Sanitize()+" dumped").Scan(&rows).Error)
		for _, row := range rows {
			lines = append(lines, table+row)
		}
	}
	require.NoError(t, fs.WalkDir(os.DirFS(server.MediaDirectory), ".", func(name string, _ fs.DirEntry, err error) error {
		lines = append(lines, name)
		return err
	}))
	return strings.Join(lines, "\n")
}

func TestDatabaseAndBucketHoldNothingOfADeletedUser(t *testing.T) {
	t.Parallel()
	issuer := identitytest.Start(t)
	server := apitest.NewServer(t, apitest.WithProviders(issuer.Providers))
	client, personalTexts := useEveryFeature(t, server, issuer)
	dumpBefore := dumpEverything(t, server)

	deleteAccount(client)
	require.NoError(t, server.RunJob("purge-ownerless-photos"))

	dumpAfter := dumpEverything(t, server)
	for _, text := range personalTexts {
		require.Contains(t, dumpBefore, text)
		assert.NotContains(t, dumpAfter, text)
	}
	server.RequireConsistentLedger()
}

func TestExportHoldsWhatDeletionErases(t *testing.T) {
	t.Parallel()
	issuer := identitytest.Start(t)
	server := apitest.NewServer(t, apitest.WithProviders(issuer.Providers))
	client, personalTexts := useEveryFeature(t, server, issuer)

	export := client.Get("/me/export").RequireStatus(http.StatusOK).Body

	for _, text := range personalTexts {
		assert.Contains(t, string(export), strings.TrimSpace(text))
	}
}

func TestExportHoldsNothingOfOtherUsers(t *testing.T) {
	t.Parallel()
	issuer := identitytest.Start(t)
	server := apitest.NewServer(t, apitest.WithProviders(issuer.Providers))
	useEveryFeature(t, server, issuer)

	sections := apitest.Decode[map[string][]any](server.NewUser(model.RoleAdmin).Get("/me/export"), http.StatusOK)

	recordCount := 0
	for _, records := range sections {
		recordCount += len(records)
	}
	assert.Equal(t, 2, recordCount, "only the account and its session: %v", sections)
}
