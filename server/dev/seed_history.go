package main

import (
	"context"
	"fmt"
	"math"
	"time"

	"perambo.app/server/internal/completion"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/membership"
	"perambo.app/server/internal/model"
)

const (
	// lastArrival leaves the latest fan time to finish a walk before the present.
	lastArrival = historyDuration - 2*time.Hour
	// walkDuration is the time between two drops.
	walkDuration = 7 * time.Minute
	// invitedFanInterval makes every fifth fan join through an invitation.
	invitedFanInterval = 5
)

var (
	firstNames = []string{"Ana", "Bruno", "Clara", "Diogo", "Eva", "Filipe", "Gabriela", "Hugo", "Joana", "Luís", "Marta", "Nuno"}
	lastNames  = []string{"Almeida", "Costa", "Ferreira", "Lopes", "Rocha", "Teixeira", "Vieira"}
)

// createHistory plays the past hours of a campaign, so that its Overview has something to chart.
func (s *seeder) createHistory(ctx context.Context, fixture campaignFixture, hunt seededCampaign) error {
	var previousFan model.User
	for index := range fixture.fanCount {
		// The square root makes arrivals grow more frequent towards the present.
		s.clock.Set(s.startTime.Add(time.Duration(math.Sqrt(float64(index+1)/float64(fixture.fanCount)) * float64(lastArrival))))
		var inviter *model.User
		if (index+1)%invitedFanInterval == 0 {
			inviter = &previousFan
		}
		fan, err := s.playAsFan(ctx, hunt, index, inviter)
		if err != nil {
			return fmt.Errorf("fan %d: %w", index, err)
		}
		previousFan = fan
	}
	s.clock.Set(s.startTime.Add(lastArrival))
	if err := s.playAsSuspect(ctx, hunt, fixture.fanCount); err != nil {
		return err
	}

	// The player login walks its campaigns at different hours, so that it is not flagged.
	s.clock.Set(s.startTime.Add(fixture.playerArrival))
	if err := s.join(ctx, hunt, s.player, nil); err != nil {
		return err
	}
	var playerDrops []drop.Details
	for _, index := range fixture.playerDropIndexes {
		playerDrops = append(playerDrops, hunt.drops[index])
	}
	_, err := s.walk(ctx, s.player, playerDrops, walkDuration)
	return err
}

func (s *seeder) playAsFan(ctx context.Context, hunt seededCampaign, index int, inviter *model.User) (model.User, error) {
	fan, err := s.createFan(ctx, hunt, index, inviter)
	if err != nil {
		return model.User{}, err
	}
	start := s.random.IntN(len(hunt.drops) / 3)
	end := start + 1 + s.random.IntN(len(hunt.drops)-start)
	coinBalance, err := s.walk(ctx, fan, hunt.drops[start:end], walkDuration)
	if err != nil {
		return model.User{}, err
	}
	return fan, s.spendCoins(ctx, hunt, fan, coinBalance)
}

// playAsSuspect crosses the whole area in a second, so that the organizer has a flagged player to review.
func (s *seeder) playAsSuspect(ctx context.Context, hunt seededCampaign, index int) error {
	suspect, err := s.createFan(ctx, hunt, index, nil)
	if err != nil {
		return err
	}
	_, err = s.walk(ctx, suspect, []drop.Details{hunt.drops[0], hunt.drops[len(hunt.drops)-1]}, time.Second)
	return err
}

func (s *seeder) createFan(ctx context.Context, hunt seededCampaign, index int, inviter *model.User) (model.User, error) {
	fan, err := s.createUser(ctx, login{
		Email:       fmt.Sprintf("%s-fan-%d@perambo.example", hunt.Slug, index),
		DisplayName: firstNames[index%len(firstNames)] + " " + lastNames[index%len(lastNames)],
		Role:        model.RolePlayer,
	})
	if err != nil {
		return model.User{}, err
	}
	return fan, s.join(ctx, hunt, fan, inviter)
}

func (s *seeder) join(ctx context.Context, hunt seededCampaign, fan model.User, inviter *model.User) error {
	var request membership.JoinRequest
	if inviter != nil {
		invitation, err := s.Referrals.Invite(ctx, *inviter, hunt.ID, "")
		if err != nil {
			return err
		}
		request.ReferralToken = invitation.Token
	}
	_, err := s.Memberships.Join(ctx, fan, hunt.ID, request)
	return err
}

// walk completes the drops in order and returns the coin balance.
func (s *seeder) walk(ctx context.Context, user model.User, drops []drop.Details, interval time.Duration) (int, error) {
	var result completion.Result
	for _, target := range drops {
		s.clock.Advance(interval)
		request := completion.Request{Position: geo.Point{Lat: target.Lat, Lng: target.Lng}, AccuracyM: 8, Source: model.SourceOnline}
		for _, question := range target.Questions {
			request.Answers = append(request.Answers, s.chooseAnswer(question))
		}
		var err error
		if result, err = s.Completions.Complete(ctx, user, target.ID, request); err != nil {
			return 0, err
		}
	}
	return result.CoinBalance, nil
}

// chooseAnswer favors correct options, high ratings and the middle of a slider.
func (s *seeder) chooseAnswer(question model.QuizQuestion) model.Answer {
	answer := model.Answer{QuestionID: question.ID}
	switch question.Type {
	case model.QuestionImageChoice:
		answer.OptionID = &question.Options[s.random.IntN(len(question.Options))].ID
		if question.CorrectOptionID != nil && s.random.IntN(3) > 0 {
			answer.OptionID = question.CorrectOptionID
		}
	case model.QuestionSlider:
		valueCount := *question.SliderMax - *question.SliderMin + 1
		answer.Value = new(*question.SliderMin + (s.random.IntN(valueCount)+s.random.IntN(valueCount))/2)
	case model.QuestionHearts, model.QuestionStars:
		answer.Value = new(model.RatingScaleMax - min(s.random.IntN(4), s.random.IntN(4)))
	}
	return answer
}

// spendCoins claims a random reward if the fan can afford it, and usually collects it at the desk.
func (s *seeder) spendCoins(ctx context.Context, hunt seededCampaign, fan model.User, coinBalance int) error {
	offer := hunt.rewards[s.random.IntN(len(hunt.rewards)-1)]
	if offer.Cost > coinBalance {
		return nil
	}
	claim, err := s.Rewards.Claim(ctx, fan, offer.ID, "seed")
	if err != nil || s.random.IntN(4) == 0 {
		return err
	}
	s.clock.Advance(walkDuration)
	_, err = s.Rewards.Fulfil(ctx, s.organizer, claim.Ticket.Code)
	return err
}
