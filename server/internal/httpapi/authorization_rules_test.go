package httpapi_test

import (
	"net/http"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

// accessRules has one entry for each operationId of the contract.
var accessRules = map[string]accessRule{
	"getHealth":          {allowed: everyone, send: get("/healthz")},
	"getReadiness":       {allowed: everyone, send: get("/readyz")},
	"openEvents":         {allowed: everyone, send: get("/events"), allowedStatus: http.StatusUpgradeRequired},
	"getAuthProviders":   {allowed: everyone, send: get("/auth/providers")},
	"createAuthNonce":    {allowed: everyone, send: post("/auth/nonce", nil)},
	"requestEmailSignIn": {allowed: everyone, send: requestSignInMail},
	"verifyEmailSignIn": {
		allowed: everyone, send: post("/auth/verify", api.EmailVerificationRequest{Token: new("unknown")}),
		allowedStatus: http.StatusUnprocessableEntity,
	},
	"signInWithGoogle": {allowed: everyone, send: post("/auth/google", api.GoogleSignInRequest{}), allowedStatus: http.StatusUnprocessableEntity},
	"signInWithApple":  {allowed: everyone, send: post("/auth/apple", api.AppleSignInRequest{}), allowedStatus: http.StatusUnprocessableEntity},

	"signOut":            {allowed: signedIn, send: post("/auth/sign-out", nil)},
	"getCurrentUser":     {allowed: signedIn, send: get("/me")},
	"updateCurrentUser":  {allowed: signedIn, send: request(http.MethodPatch, "/me", apitest.Object{"theme": "light"})},
	"deleteCurrentUser":  {allowed: signedIn, send: request(http.MethodDelete, "/me", nil)},
	"exportCurrentUser":  {allowed: signedIn, send: get("/me/export")},
	"listMemberships":    {allowed: signedIn, send: get("/me/memberships")},
	"listRedemptions":    {allowed: signedIn, send: get("/me/redemptions")},
	"listStaffCampaigns": {allowed: signedIn, send: get("/me/staff-campaigns")},
	"applyAsOrganizer":   {allowed: []actor{actorPlayer, actorStaff}, send: applyAsOrganizer, refusedStatus: http.StatusConflict},

	"getCampaignBySlug": {allowed: everyone, send: get("/campaigns/{slug}")},
	"getReferral":       {allowed: everyone, send: get("/referrals/{referralToken}")},
	"downloadMedia":     {allowed: everyone, send: get("{imageURL}")},
	"joinCampaign":      {allowed: signedIn, send: post("/campaigns/{otherCampaign}/join", nil)},
	"listRewards":       {allowed: signedIn, send: get("/campaigns/{campaign}/rewards")},
	"moveDemo":          {allowed: members, send: post("/campaigns/{demo}/move-demo", api.Position{Lat: 1, Lng: 1})},
	"listDrops":         {allowed: members, send: get("/campaigns/{campaign}/drops")},
	"completeDrop":      {allowed: members, send: completeDrop},
	"claimReward":       {allowed: members, send: post("/rewards/{reward}/claim", nil)},
	"createReferral":    {allowed: members, send: createReferral},

	"getStaffInvitation":    {allowed: signedIn, send: get("/staff-invitations/{invitationToken}")},
	"acceptStaffInvitation": {allowed: signedIn, send: post("/staff-invitations/{invitationToken}/accept", nil)},
	"fulfilRedemption":      {allowed: desk, send: post("/redemptions/{pendingCode}/fulfil", nil)},
	"undoFulfilment":        {allowed: desk, send: post("/redemptions/{fulfilledCode}/undo", nil)},

	"uploadMedia":            {allowed: organizers, send: uploadImage},
	"searchPlaces":           {allowed: signedIn, send: get("/places?q=lisbon")},
	"listOrganizerCampaigns": {allowed: organizers, send: get("/organizer/campaigns")},
	"createCampaign":         {allowed: organizers, send: createCampaign},

	"getOrganizerCampaign":  {allowed: managers, send: get("/organizer/campaigns/{campaign}")},
	"updateCampaign":        {allowed: managers, send: request(http.MethodPatch, "/organizer/campaigns/{campaign}", apitest.Object{"name": "New"})},
	"deleteCampaign":        {allowed: managers, send: request(http.MethodDelete, "/organizer/campaigns/{draft}", nil)},
	"publishCampaign":       {allowed: managers, send: post("/organizer/campaigns/{draft}/publish", nil)},
	"endCampaign":           {allowed: managers, send: post("/organizer/campaigns/{campaign}/end", nil)},
	"duplicateCampaign":     {allowed: managers, send: post("/organizer/campaigns/{campaign}/duplicate", nil)},
	"listOrganizerDrops":    {allowed: managers, send: get("/organizer/campaigns/{campaign}/drops")},
	"createDrop":            {allowed: managers, send: createDrop},
	"updateDrop":            {allowed: managers, send: request(http.MethodPatch, "/organizer/drops/{drop}", apitest.Object{"coins": 5})},
	"deleteDrop":            {allowed: managers, send: request(http.MethodDelete, "/organizer/drops/{drop}", nil)},
	"previewDropImport":     {allowed: managers, send: uploadDrops("/drops/import-preview")},
	"importDrops":           {allowed: managers, send: uploadDrops("/drops/import")},
	"exportDrops":           {allowed: managers, send: get("/organizer/campaigns/{campaign}/drops/export")},
	"createReward":          {allowed: managers, send: createReward},
	"updateReward":          {allowed: managers, send: request(http.MethodPatch, "/organizer/rewards/{reward}", apitest.Object{"cost": 5})},
	"deleteReward":          {allowed: managers, send: request(http.MethodDelete, "/organizer/rewards/{reward}", nil)},
	"getOverview":           {allowed: managers, send: get("/organizer/campaigns/{campaign}/overview")},
	"downloadReport":        {allowed: managers, send: get("/organizer/campaigns/{campaign}/report?format=csv")},
	"downloadPoster":        {allowed: managers, send: get("/organizer/campaigns/{campaign}/poster")},
	"getTeam":               {allowed: managers, send: get("/organizer/campaigns/{campaign}/staff")},
	"revokeStaffMember":     {allowed: managers, send: request(http.MethodDelete, "/organizer/campaigns/{campaign}/staff/{staffMember}", nil)},
	"createStaffInvitation": {allowed: managers, send: post("/organizer/campaigns/{campaign}/staff-invitations", nil)},
	"revokeStaffInvitation": {allowed: managers, send: request(http.MethodDelete, "/organizer/staff-invitations/{invitation}", nil)},
	"listPlayerFlags":       {allowed: managers, send: get("/organizer/campaigns/{campaign}/flags")},
	"dismissPlayerFlag":     {allowed: managers, send: post("/organizer/flags/{flag}/dismiss", nil)},
	"blockFlaggedPlayer":    {allowed: managers, send: post("/organizer/flags/{flag}/block", nil)},

	"listOrganizerApplications":   {allowed: admins, send: get("/admin/organizer-applications")},
	"approveOrganizerApplication": {allowed: admins, send: post("/admin/organizer-applications/{application}/approve", nil)},
	"rejectOrganizerApplication":  {allowed: admins, send: post("/admin/organizer-applications/{application}/reject", nil)},
	"revokeOrganizerApplication":  {allowed: admins, send: post("/admin/organizer-applications/{approvedApplication}/revoke", nil)},
}
