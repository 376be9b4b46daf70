package web

import (
	"cmp"
	"context"
	"errors"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/reward"
	"perambo.app/server/internal/shortcode"
)

const (
	referralParameter = "ref"
	maxPrizeCount     = 6
)

type campaignView struct {
	model.Campaign
	CoverURL  *string
	Status    string
	HasEnded  bool
	IsInvited bool
	Dates     string
	Coins     string
	// Code is what to type in the app: the invitation's token, or else the slug.
	Code   string
	Prizes []prizeView
}

type prizeView struct {
	Title, ImageURL, Cost string
}

func (s Site) showCampaign(c fiber.Ctx) error {
	result := s.newPage(c, "/c/"+c.Params("slug"), referralParameter)
	view, err := result.loadCampaign(c.Context(), c.Params("slug"))
	if errors.Is(err, campaign.ErrNotFound) {
		return result.withMessage(result.Text.NotFound).send(c.Status(fiber.StatusNotFound), messageTemplate)
	}
	result.AppURL = result.buildAppURL()
	if err != nil {
		// The visitor gets a page that still opens the app, not the API's JSON error.
		s.Logger.Error("landing page failed", "error", err)
		return result.withMessage(result.Text.Unavailable).send(c.Status(fiber.StatusServiceUnavailable), messageTemplate)
	}

	result.Campaign = &view
	result.Title, result.Description = view.Name, cmp.Or(view.Description, result.Text.Home.Body)
	result.PageURL = s.PublicURL + result.buildRequestURI()
	if view.CoverURL != nil {
		result.ImageURL = *view.CoverURL
	}
	return result.send(c, "campaign.html")
}

// loadCampaign has no viewer, so a draft is not found, exactly like an unknown slug.
func (p page) loadCampaign(ctx context.Context, slug string) (campaignView, error) {
	found, err := p.Campaigns.GetBySlug(ctx, nil, slug)
	if err != nil {
		return campaignView{}, err
	}
	view := p.describeCampaign(demo.TranslateCampaign(found, p.Locale))
	if !view.HasEnded {
		err = p.addOffer(ctx, &view)
	}
	return view, err
}

func (p page) describeCampaign(found model.Campaign) campaignView {
	now, formatter := p.Clock.Now(), localize.NewFormatter(p.Locale, found.TimeZone)
	view := campaignView{
		Campaign: found,
		CoverURL: p.Media.BuildOptionalURL(found.CoverImageKey),
		Status:   p.Text.Live,
		HasEnded: found.StatusAt(now) == model.CampaignEnded,
		Dates:    formatter.FormatDateRange(found.StartsAt, found.EndTime()),
		Coins:    formatter.Sprintf(p.Text.CoinsFormat, found.TotalCoins),
		Code:     found.Slug,
	}
	if view.HasEnded {
		view.Status = p.Text.Ended
	} else if now.Before(found.StartsAt) {
		view.Status = formatter.Sprintf(p.Text.StartsFormat, formatter.FormatShortDate(found.StartsAt), formatter.FormatTime(found.StartsAt))
	}
	return view
}

// addOffer adds the prizes, and the invitation if the link's token belongs to this campaign.
func (p page) addOffer(ctx context.Context, view *campaignView) error {
	rewards, err := reward.ListAvailable(p.DB.WithContext(ctx), view.ID, p.Clock.Now())
	if err != nil {
		return err
	}
	formatter := localize.NewFormatter(p.Locale, view.TimeZone)
	for _, item := range rewards[:min(len(rewards), maxPrizeCount)] {
		view.Prizes = append(view.Prizes, prizeView{item.Title, p.Media.BuildURL(item.ImageKey), formatter.FormatInteger(item.Cost)})
	}

	token, isWellFormed := shortcode.Normalize(p.query.Get(referralParameter))
	if !isWellFormed {
		return nil
	}
	slug, err := p.Referrals.FindCampaignSlug(ctx, token)
	if err != nil && apperror.GetCode(err) != "not_found" {
		return err
	}
	if view.IsInvited = slug == view.Slug; view.IsInvited {
		view.Code = shortcode.Format(token)
	}
	return nil
}
