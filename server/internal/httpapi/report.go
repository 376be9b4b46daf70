package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/report"
)

func (h *handlers) GetOverview(c fiber.Ctx, id api.ID) error {
	overview, err := h.Reports.GetOverview(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(api.Overview{
		PlayerCount:        overview.PlayerCount,
		InvitedPlayerCount: overview.InvitedPlayerCount,
		FlaggedPlayerCount: overview.FlaggedPlayerCount,
		CompletionCount:    overview.CompletionCount,
		ClaimCount:         overview.ClaimCount,
		FulfilmentCount:    overview.FulfilmentCount,
		Coins:              toCoinTotals(overview.Coins),
		CompletionsByHour:  mapItems(overview.CompletionsByHour, toHourCount),
		CompletionsByDrop:  mapItems(overview.CompletionsByDrop, toDropCount),
		Rewards:            mapItems(overview.Rewards, toRewardCount),
		Questions:          mapItems(overview.Questions, h.toQuestionSummary),
		GeneratedAt:        overview.GeneratedAt,
	})
}

func (h *handlers) DownloadReport(c fiber.Ctx, id api.ID, params api.DownloadReportParams) error {
	overview, err := h.Reports.GetOverview(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	encode := report.EncodePDF
	if params.Format == api.ReportFormatCsv {
		encode = report.EncodeCSV
	}
	content, err := encode(overview, getDocumentLocale(c, params.Locale))
	if err != nil {
		return err
	}
	return sendAttachment(c, overview.Campaign.Slug+"-report."+string(params.Format), content)
}

func (h *handlers) DownloadPoster(c fiber.Ctx, id api.ID, params api.DownloadPosterParams) error {
	content, err := h.Posters.Render(c.Context(), getUser(c), id, getDocumentLocale(c, params.Locale))
	if err != nil {
		return err
	}
	return sendAttachment(c, "poster.pdf", content)
}

func getDocumentLocale(c fiber.Ctx, requested *api.Locale) model.Locale {
	if requested == nil {
		return getUser(c).Locale
	}
	return model.Locale(*requested)
}

// sendAttachment takes the content type from the extension of fileName.
func sendAttachment(c fiber.Ctx, fileName string, content []byte) error {
	c.Attachment(fileName)
	return c.Send(content)
}

func toCoinTotals(coins report.CoinTotals) api.CoinTotals {
	return api.CoinTotals{
		EarnedFromDrops:     coins.EarnedFromDrops,
		EarnedFromReferrals: coins.EarnedFromReferrals,
		Spent:               coins.Spent,
		Refunded:            coins.Refunded,
		Balance:             coins.Balance,
	}
}

func toHourCount(hour report.HourCount) api.HourCount {
	return api.HourCount{Hour: hour.Hour, Count: hour.Count}
}

func toDropCount(drop report.DropCount) api.DropCount {
	return api.DropCount{DropID: drop.DropID, Title: drop.Title, Kind: api.DropKind(drop.Kind), Count: drop.Count}
}

func toRewardCount(reward report.RewardCount) api.RewardCount {
	return api.RewardCount{
		RewardID:        reward.RewardID,
		Title:           reward.Title,
		Stock:           reward.Stock,
		ClaimCount:      reward.ClaimCount,
		FulfilmentCount: reward.FulfilmentCount,
	}
}

func (h *handlers) toQuestionSummary(question report.QuestionSummary) api.QuestionSummary {
	return api.QuestionSummary{
		QuestionID:    question.ID,
		DropID:        question.DropID,
		DropTitle:     question.DropTitle,
		Type:          api.QuestionType(question.Type),
		Prompt:        question.Prompt,
		ResponseCount: question.ResponseCount,
		AverageValue:  question.AverageValue,
		Answers:       mapItems(question.Answers, h.toAnswerCount),
	}
}

func (h *handlers) toAnswerCount(answer report.AnswerCount) api.AnswerCount {
	if answer.Option == nil {
		return api.AnswerCount{MinValue: &answer.MinValue, MaxValue: &answer.MaxValue, Count: answer.Count}
	}
	return api.AnswerCount{
		OptionID:  &answer.Option.ID,
		ImageURL:  h.Media.BuildOptionalURL(&answer.Option.ImageKey),
		Label:     omitZero(answer.Option.Label),
		IsCorrect: &answer.IsCorrect,
		Count:     answer.Count,
	}
}
