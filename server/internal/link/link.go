// Package link builds the links that open the app.
package link

// BuildCampaignURL returns the link that posters and QR codes carry.
func BuildCampaignURL(publicURL, slug string) string {
	return publicURL + "/c/" + slug
}

// BuildInvitationURL returns the link that pays the owner of referralToken when a friend joins.
func BuildInvitationURL(publicURL, slug, referralToken string) string {
	return BuildCampaignURL(publicURL, slug) + "?ref=" + referralToken
}

// BuildStaffInvitationURL returns the link that admits one person to the staff of a campaign.
func BuildStaffInvitationURL(publicURL, token string) string {
	return publicURL + "/staff/" + token
}

// BuildSignInURL returns the link of a sign-in mail.
func BuildSignInURL(publicURL, token string) string {
	return publicURL + "/sign-in?token=" + token
}
