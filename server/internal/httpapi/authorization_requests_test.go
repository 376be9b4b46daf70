package httpapi_test

import (
	"fmt"
	"net/http"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

var placeholderPattern = regexp.MustCompile(`\{\w+\}`)

// resourceFactories give each placeholder of a path its value, creating a new resource where a request changes it.
var resourceFactories = map[string]func(accessFixture) any{
	"{campaign}":        func(f accessFixture) any { return f.campaign.ID },
	"{slug}":            func(f accessFixture) any { return f.campaign.Slug },
	"{otherCampaign}":   func(f accessFixture) any { return f.NewLiveCampaign().ID },
	"{drop}":            func(f accessFixture) any { return f.campaign.AddDrop().ID },
	"{reward}":          func(f accessFixture) any { return f.campaign.AddReward().ID },
	"{imageURL}":        func(f accessFixture) any { return f.StoreImage() },
	"{referralToken}":   func(f accessFixture) any { return f.player.GetReferralToken() },
	"{invitation}":      func(f accessFixture) any { return f.campaign.InviteStaff().ID },
	"{invitationToken}": func(f accessFixture) any { return f.campaign.InviteStaff().Token },
	"{staffMember}":     func(f accessFixture) any { return f.campaign.NewStaffMember().User.ID },
	"{pendingCode}":     func(f accessFixture) any { return f.player.ClaimRedemption(f.campaign.AddReward()).Code },
	"{application}":     func(f accessFixture) any { return createApplication(f).ID },
	"{fulfilledCode}": func(f accessFixture) any {
		code := f.player.ClaimRedemption(f.campaign.AddReward()).Code
		f.clients[actorStaff].Fulfil(code).RequireStatus(http.StatusOK)
		return code
	},
	"{draft}": func(f accessFixture) any {
		return apitest.Decode[api.Campaign](f.campaign.Organizer.Post(f.campaign.GetOrganizerPath("/duplicate"), nil), http.StatusCreated).ID
	},
	"{demo}": func(f accessFixture) any {
		demo := f.InstallDemo()
		f.player.Post(demo.GetPath("/join"), api.Position{Lat: 2, Lng: 2})
		return demo.ID
	},
	"{flag}": func(f accessFixture) any {
		flag := model.PlayerFlag{ID: uuid.New(), MembershipID: f.campaign.NewPlayer().MembershipID, Kind: model.FlagReferralBurst}
		require.NoError(f.t, f.DB.Create(&flag).Error)
		return flag.ID
	},
	"{approvedApplication}": func(f accessFixture) any {
		id := createApplication(f).ID
		f.clients[actorAdmin].Post("/admin/organizer-applications/"+id.String()+"/approve", nil).RequireStatus(http.StatusOK)
		return id
	},
}

func request(method, pathTemplate string, body any) sendFunc {
	return func(fixture accessFixture, client *apitest.Client) *apitest.Response {
		path := placeholderPattern.ReplaceAllStringFunc(pathTemplate, func(placeholder string) string {
			return fmt.Sprint(resourceFactories[placeholder](fixture))
		})
		return client.WithHeader("Idempotency-Key", uuid.NewString()).Send(method, path, body)
	}
}

func get(pathTemplate string) sendFunc { return request(http.MethodGet, pathTemplate, nil) }

func post(pathTemplate string, body any) sendFunc {
	return request(http.MethodPost, pathTemplate, body)
}

func requestSignInMail(_ accessFixture, client *apitest.Client) *apitest.Response {
	return client.Post("/auth/email", apitest.Object{"email": uuid.NewString() + "@fans.test"})
}

func applyAsOrganizer(_ accessFixture, client *apitest.Client) *apitest.Response {
	return client.Put("/me/organizer-application", apitest.Object{"organizationName": "City Club", "organizerType": "venue"})
}

func createApplication(f accessFixture) *api.OrganizerApplication {
	return apitest.Decode[api.User](applyAsOrganizer(f, f.NewUser(model.RolePlayer)), http.StatusOK).OrganizerApplication
}

func completeDrop(f accessFixture, client *apitest.Client) *apitest.Response {
	return client.Complete(f.campaign.Drop)
}

func createReferral(f accessFixture, client *apitest.Client) *apitest.Response {
	return client.Post("/referrals", apitest.Object{"campaignId": f.campaign.ID})
}

func uploadImage(f accessFixture, client *apitest.Client) *apitest.Response {
	return client.Upload("/media", map[string]string{"purpose": "image"}, "pixel.png", f.EncodePixel())
}

func createCampaign(f accessFixture, client *apitest.Client) *apitest.Response {
	return client.Post("/organizer/campaigns", f.BuildCampaignBody())
}

func createDrop(f accessFixture, client *apitest.Client) *apitest.Response {
	body := apitest.Object{"kind": "collectible", "title": "Gem", "lat": apitest.Center.Lat, "lng": apitest.Center.Lng, "coins": 5}
	return client.Post(f.campaign.GetOrganizerPath("/drops"), body)
}

func createReward(f accessFixture, client *apitest.Client) *apitest.Response {
	body := apitest.Object{"title": "Cap", "imageUrl": f.StoreImage(), "cost": 5, "stock": 5, "expiresAt": f.Clock.Now().Add(time.Hour)}
	return client.Post(f.campaign.GetOrganizerPath("/rewards"), body)
}

func uploadDrops(pathSuffix string) sendFunc {
	return func(f accessFixture, client *apitest.Client) *apitest.Response {
		content := fmt.Appendf(nil, "title,lat,lng\nGem,%v,%v\n", apitest.Center.Lat, apitest.Center.Lng)
		return client.WithHeader("Idempotency-Key", uuid.NewString()).Upload(f.campaign.GetOrganizerPath(pathSuffix), nil, "drops.csv", content)
	}
}
