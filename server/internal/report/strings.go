package report

import (
	"cmp"
	"fmt"
	"strconv"

	"perambo.app/server/internal/model"
)

type reportStrings struct {
	Title, Summary, Players, InvitedPlayers, DropsFound, Claims, Fulfilments string
	Coins, FromDrops, FromReferrals, Spent, Refunded, Balance                string
	ByHour, ByDay, ByDrop, Rewards, Stock, Answers, Average, Correct, NoData string
	OptionFormat, RangeFormat, ResponsesFormat, MoreFormat, FooterFormat     string
	RewardFormat                                                             string
	CSVHeader                                                                []string
	Kinds                                                                    map[model.DropKind]string
}

var stringsByLocale = map[model.Locale]reportStrings{
	model.LocaleEnglish: {
		Title: "Sponsor report", Summary: "Summary", Players: "Players", InvitedPlayers: "Joined by invite",
		DropsFound: "Drops found", Claims: "Prizes claimed", Fulfilments: "Prizes handed over",
		Coins: "Coins", FromDrops: "Earned at drops", FromReferrals: "Earned by inviting", Spent: "Spent on prizes",
		Refunded: "Refunded", Balance: "Held by players",
		ByHour: "Drops found by hour", ByDay: "Drops found by day", ByDrop: "Finds by drop", Rewards: "Prizes",
		Stock: "Stock", Answers: "Quiz answers", Average: "Average", Correct: "correct", NoData: "Nothing to show yet.",
		OptionFormat: "Picture %d", RangeFormat: "%d to %d", ResponsesFormat: "%s · Answers: %d",
		MoreFormat:   "%d more in the CSV report.",
		FooterFormat: "Generated on %s at %s (%s). Totals only: no personal data.",
		RewardFormat: "Stock: %d · Handed over: %d",
		CSVHeader:    []string{"Section", "Item", "Detail", "Value"},
		Kinds: map[model.DropKind]string{
			model.DropCollectible: "Collectible", model.DropQuiz: "Quiz", model.DropShowcase: "Showcase", model.DropMoment: "Moment",
		},
	},
	model.LocalePortuguese: {
		Title: "Relatório do patrocinador", Summary: "Resumo", Players: "Jogadores", InvitedPlayers: "Entraram por convite",
		DropsFound: "Drops encontrados", Claims: "Prêmios resgatados", Fulfilments: "Prêmios entregues",
		Coins: "Moedas", FromDrops: "Ganhas em drops", FromReferrals: "Ganhas com convites", Spent: "Gastas em prêmios",
		Refunded: "Devolvidas", Balance: "Com os jogadores",
		ByHour: "Drops encontrados por hora", ByDay: "Drops encontrados por dia", ByDrop: "Descobertas por drop", Rewards: "Prêmios",
		Stock: "Estoque", Answers: "Respostas dos quizzes", Average: "Média", Correct: "correta", NoData: "Ainda não há nada para mostrar.",
		OptionFormat: "Imagem %d", RangeFormat: "%d a %d", ResponsesFormat: "%s · Respostas: %d",
		MoreFormat:   "Mais %d no relatório em CSV.",
		FooterFormat: "Gerado em %s, às %s (%s). Apenas totais: nenhum dado pessoal.",
		RewardFormat: "Estoque: %d · Entregues: %d",
		CSVHeader:    []string{"Seção", "Item", "Detalhe", "Valor"},
		Kinds: map[model.DropKind]string{
			model.DropCollectible: "Colecionável", model.DropQuiz: "Quiz", model.DropShowcase: "Vitrine",
			model.DropMoment: "Momento", //nolint:misspell // Portuguese.
		},
	},
}

// figure is a labeled number that both formats of the report show.
type figure struct {
	label string
	value int
}

func (s reportStrings) listSummary(overview Overview) []figure {
	return []figure{
		{s.Players, overview.PlayerCount}, {s.InvitedPlayers, overview.InvitedPlayerCount},
		{s.DropsFound, overview.CompletionCount}, {s.Claims, overview.ClaimCount}, {s.Fulfilments, overview.FulfilmentCount},
	}
}

func (s reportStrings) listCoins(coins CoinTotals) []figure {
	return []figure{
		{s.FromDrops, coins.EarnedFromDrops}, {s.FromReferrals, coins.EarnedFromReferrals},
		{s.Spent, coins.Spent}, {s.Refunded, coins.Refunded}, {s.Balance, coins.Balance},
	}
}

// listAnswers labels a range in words, because a spreadsheet would read "1-5" as a date.
func (s reportStrings) listAnswers(question QuestionSummary) []figure {
	figures := make([]figure, len(question.Answers))
	for index, answer := range question.Answers {
		label := strconv.Itoa(answer.MinValue)
		if answer.Option != nil {
			label = cmp.Or(answer.Option.Label, fmt.Sprintf(s.OptionFormat, index+1))
		} else if answer.MinValue != answer.MaxValue {
			label = fmt.Sprintf(s.RangeFormat, answer.MinValue, answer.MaxValue)
		}
		if answer.IsCorrect {
			label += " (" + s.Correct + ")"
		}
		figures[index] = figure{label, answer.Count}
	}
	return figures
}
