package main

import (
	"time"

	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

// The organizations and events are fictional. The streets are Lisbon's.

const rulesText = "Free to play, one account per person. Stay on public pavements and watch for trams. " +
	"Prizes are handed over in person while stock lasts, and have no cash value."

type campaignFixture struct {
	name, slug, description string
	organizerName           string
	organizerType           model.OrganizerType
	pickupInstructions      string
	center                  geo.Point
	radiusKm                float64
	// drops are in walking order.
	drops   []dropFixture
	rewards []rewardFixture
	// fanCount is the number of other players in the history.
	fanCount int
	// playerDropIndexes are the drops that the player login has already completed.
	playerDropIndexes []int
	// playerArrival is the time from the start until the player login joined.
	playerArrival time.Duration
}

type dropFixture struct {
	kind     model.DropKind
	title    string
	lat, lng float64
	coins    int
	// questions name a file of pictures/ in place of each image URL.
	questions []drop.QuestionInput
}

type rewardFixture struct {
	title, picture string
	cost, stock    int
}

var (
	ballOption   = drop.OptionInput{ImageURL: "ball", Label: "Ball"}
	bootOption   = drop.OptionInput{ImageURL: "boot", Label: "Boot"}
	capOption    = drop.OptionInput{ImageURL: "cap", Label: "Cap"}
	coffeeOption = drop.OptionInput{ImageURL: "coffee", Label: "Coffee"}
	flagOption   = drop.OptionInput{ImageURL: "flag", Label: "Flag"}
	medalOption  = drop.OptionInput{ImageURL: "medal", Label: "Medal"}
	pastryOption = drop.OptionInput{ImageURL: "pastry", Label: "Custard tart"}
	scarfOption  = drop.OptionInput{ImageURL: "scarf", Label: "Scarf"}
	shirtOption  = drop.OptionInput{ImageURL: "shirt", Label: "Shirt"}
	tramOption   = drop.OptionInput{ImageURL: "tram", Label: "Tram"}
	trophyOption = drop.OptionInput{ImageURL: "trophy", Label: "Trophy"}
)

var fanQuiz = []drop.QuestionInput{
	{
		Type: model.QuestionImageChoice, Prompt: "What does the captain lift after the final?",
		Options: []drop.OptionInput{trophyOption, ballOption, flagOption, medalOption}, CorrectOptionIndex: new(0),
	},
	{
		Type: model.QuestionImageChoice, Prompt: "Which award goes to the season’s top scorer?",
		Options: []drop.OptionInput{capOption, scarfOption, bootOption, shirtOption}, CorrectOptionIndex: new(2),
	},
	{Type: model.QuestionStars, Prompt: "How is the atmosphere today?"},
}

var lisbonQuiz = []drop.QuestionInput{
	{
		Type: model.QuestionImageChoice, Prompt: "Which of these carries the number 28 in Lisbon?",
		Options: []drop.OptionInput{shirtOption, tramOption, ballOption, medalOption}, CorrectOptionIndex: new(1),
	},
	{
		Type: model.QuestionImageChoice, Prompt: "Which treat made Belém famous?",
		Options: []drop.OptionInput{coffeeOption, pastryOption}, CorrectOptionIndex: new(1),
	},
	{Type: model.QuestionHearts, Prompt: "How much do you love this city?"},
}

var predictionQuiz = []drop.QuestionInput{
	{Type: model.QuestionSlider, Prompt: "How many goals will we see tonight?", SliderMin: new(0), SliderMax: new(8)},
	{
		Type: model.QuestionImageChoice, Prompt: "What are you wearing to the match?",
		Options: []drop.OptionInput{shirtOption, scarfOption, capOption, flagOption},
	},
}

var baixaMatchDay = campaignFixture{
	name:               "Baixa Match Day",
	slug:               "baixa-match-day",
	description:        "Twelve drops between Rossio and the river. Find them before kick-off.",
	organizerName:      "Tejo Football Federation",
	organizerType:      model.OrganizerFederation,
	pickupInstructions: "Pick up at the Fan Zone, Praça do Comércio",
	center:             geo.Point{Lat: 38.7110, Lng: -9.1375},
	radiusKm:           1.2,
	drops: []dropFixture{
		{kind: model.DropCollectible, title: "Captain’s armband", lat: 38.71470, lng: -9.14060, coins: 20},
		{kind: model.DropCollectible, title: "Rossio fountain coin", lat: 38.71340, lng: -9.13920, coins: 15},
		{kind: model.DropCollectible, title: "Golden boot", lat: 38.71385, lng: -9.13770, coins: 20},
		{kind: model.DropQuiz, title: "Fan quiz", lat: 38.71265, lng: -9.13815, coins: 30, questions: fanQuiz},
		{kind: model.DropShowcase, title: "The league trophy", lat: 38.71210, lng: -9.13940, coins: 40},
		{kind: model.DropCollectible, title: "Lucky scarf", lat: 38.71150, lng: -9.13650, coins: 25},
		{kind: model.DropQuiz, title: "Know your Lisbon", lat: 38.70975, lng: -9.13690, coins: 40, questions: lisbonQuiz},
		{kind: model.DropShowcase, title: "The 1966 cup", lat: 38.70990, lng: -9.13420, coins: 50},
		{kind: model.DropMoment, title: "Under the arch", lat: 38.70845, lng: -9.13680, coins: model.ReferralCoins},
		{kind: model.DropCollectible, title: "Referee’s whistle", lat: 38.70815, lng: -9.13920, coins: 30},
		{kind: model.DropQuiz, title: "Call the score", lat: 38.70745, lng: -9.13560, coins: 35, questions: predictionQuiz},
		{kind: model.DropCollectible, title: "Riverside gem", lat: 38.70680, lng: -9.13640, coins: 75},
	},
	rewards: []rewardFixture{
		{title: "Pastel de nata", picture: "pastry", cost: 20, stock: 500},
		{title: "Coffee", picture: "coffee", cost: 40, stock: 220},
		{title: "Team scarf", picture: "scarf", cost: 100, stock: 60},
		{title: "Match ball", picture: "ball", cost: 150, stock: 12},
		{title: "Home shirt", picture: "shirt", cost: 300, stock: 20},
		{title: "Final ticket", picture: "ticket", cost: 360, stock: 2},
	},
	fanCount:          48,
	playerDropIndexes: []int{0, 1},
	playerArrival:     10 * time.Hour,
}

var riversideNights = campaignFixture{
	name:               "Riverside Nights",
	slug:               "riverside-nights",
	description:        "Follow the Tagus west at sunset, and collect your way to the front row.",
	organizerName:      "Doca Arena",
	organizerType:      model.OrganizerVenue,
	pickupInstructions: "Pick up at the box office, from 17:00",
	center:             geo.Point{Lat: 38.7075, Lng: -9.1440},
	radiusKm:           0.8,
	drops: []dropFixture{
		{kind: model.DropCollectible, title: "Backstage pass", lat: 38.70690, lng: -9.14030, coins: 35},
		{kind: model.DropMoment, title: "Sunset on the steps", lat: 38.70640, lng: -9.14230, coins: model.ReferralCoins},
		{kind: model.DropQuiz, title: "Know your Lisbon", lat: 38.70730, lng: -9.14360, coins: 30, questions: lisbonQuiz},
		{kind: model.DropShowcase, title: "The golden record", lat: 38.70700, lng: -9.14590, coins: 40},
		{kind: model.DropCollectible, title: "Encore gem", lat: 38.70870, lng: -9.14690, coins: 45},
	},
	rewards: []rewardFixture{
		{title: "Tram day pass", picture: "tram", cost: 60, stock: 80},
		{title: "Tour cap", picture: "cap", cost: 100, stock: 40},
		{title: "Front-row ticket", picture: "ticket", cost: 150, stock: 6},
	},
	fanCount:          10,
	playerDropIndexes: []int{0},
	playerArrival:     3 * time.Hour,
}
