package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"perambo.app/server/internal/apitest"
)

// sendDuringDeletion commits the deletion of the organizer of live while the request of send, which
// is already authenticated, waits for one of its locks. It returns the status of that request.
func sendDuringDeletion(t *testing.T, server *apitest.Server, live *apitest.Campaign, send func() *apitest.Response) int {
	t.Helper()
	status := make(chan int, 1)
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		if _, err := server.Memberships.EraseUser(tx, live.OwnerID); err != nil {
			return err
		}
		go func() { status <- send().Status }()
		server.WaitUntil("the request waits for a lock or has ended", func() bool {
			var isWaiting bool
			const query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
			require.NoError(t, server.DB.Raw(query).Scan(&isWaiting).Error)
			return isWaiting || len(status) > 0
		})
		return tx.Delete(&live.Organizer.User).Error
	}))
	return <-status
}

func TestCampaignCreatedDuringTheDeletionOfItsOwnerIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()

	actual := sendDuringDeletion(t, server, live, func() *apitest.Response {
		return live.Organizer.Post("/organizer/campaigns", server.BuildCampaignBody())
	})

	assert.Equal(t, http.StatusUnauthorized, actual)
}

func TestCampaignCopiedDuringTheDeletionOfItsOwnerIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()

	actual := sendDuringDeletion(t, server, live, func() *apitest.Response {
		return live.Organizer.Post(live.GetOrganizerPath("/duplicate"), nil)
	})

	assert.Equal(t, http.StatusUnauthorized, actual)
}

func TestUploadDuringTheDeletionOfItsOwnerIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live, pixel := server.NewLiveCampaign(), server.EncodePixel()

	actual := sendDuringDeletion(t, server, live, func() *apitest.Response {
		return live.Organizer.Upload("/media", map[string]string{"purpose": "image"}, "pixel.png", pixel)
	})

	assert.Equal(t, http.StatusUnauthorized, actual)
}
