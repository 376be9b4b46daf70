package main

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/app"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock/clocktest"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/reward"
)

// seedMarkerTable exists only in databases that this command has seeded.
const seedMarkerTable = "dev_seed"

const (
	historyDuration  = 12 * time.Hour
	campaignDuration = 30 * 24 * time.Hour
)

//go:embed pictures
var pictureFiles embed.FS

// seeder creates the seed through the real services, on a clock that it moves through the past hours.
type seeder struct {
	*app.App
	clock  *clocktest.Clock
	random *rand.Rand
	// startTime is when the seeded campaigns started.
	startTime time.Time
	organizer model.User
	player    model.User
}

// seededCampaign is a published campaign with its contents, in the order of its fixture.
type seededCampaign struct {
	model.Campaign
	drops   []drop.Details
	rewards []reward.Offer
}

// seedDatabase adds the test logins and the fictional campaigns, unless the database already has them.
func seedDatabase(ctx context.Context, options app.Options) (err error) {
	s := seeder{
		clock:     clocktest.New(),
		random:    rand.New(rand.NewPCG(1, 2)),
		startTime: options.Clock.Now().Add(-historyDuration).Truncate(time.Hour),
	}
	s.clock.Set(s.startTime)
	options.Clock = s.clock
	// The seed spans many transactions, so Ctrl-C lets it finish rather than leave half of it.
	ctx = context.WithoutCancel(ctx)
	if s.App, err = app.New(ctx, options); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, s.Close()) }()

	if err := s.DB.Exec("CREATE TABLE IF NOT EXISTS " + seedMarkerTable + " ()").Error; err != nil {
		return err
	}
	var campaignCount int64
	if err := s.DB.Model(&model.Campaign{}).Where("slug = ?", baixaMatchDay.slug).Count(&campaignCount).Error; err != nil || campaignCount > 0 {
		return err
	}
	return s.seed(ctx)
}

func (s *seeder) seed(ctx context.Context) (err error) {
	if s.organizer, err = s.createUser(ctx, organizerLogin); err != nil {
		return err
	}
	if s.player, err = s.createUser(ctx, playerLogin); err != nil {
		return err
	}
	if _, err := s.createUser(ctx, adminLogin); err != nil {
		return err
	}
	if err := s.createApplication(ctx); err != nil {
		return err
	}
	for _, fixture := range []campaignFixture{riversideNights, baixaMatchDay} {
		s.clock.Set(s.startTime)
		created, err := s.createCampaign(ctx, fixture)
		if err == nil {
			err = s.createHistory(ctx, fixture, created)
		}
		if err != nil {
			return fmt.Errorf("%s: %w", fixture.slug, err)
		}
	}
	return nil
}

func (s *seeder) createUser(ctx context.Context, user login) (model.User, error) {
	return account.GrantRole(ctx, s.DB, account.Registration{Email: user.Email, DisplayName: user.DisplayName}, user.Role)
}

// createApplication gives the admin something to decide.
func (s *seeder) createApplication(ctx context.Context) error {
	applicant, err := s.createUser(ctx, login{Email: "applicant@perambo.example", DisplayName: "Rita Faria", Role: model.RolePlayer})
	if err != nil {
		return err
	}
	_, err = s.Accounts.ApplyAsOrganizer(ctx, applicant, "Sete Colinas Coffee", model.OrganizerBrand)
	return err
}

func (s *seeder) createCampaign(ctx context.Context, fixture campaignFixture) (seededCampaign, error) {
	endTime := s.startTime.Add(campaignDuration)
	draft, err := s.Campaigns.Create(ctx, s.organizer, campaign.Input{
		Name:               &fixture.name,
		Slug:               &fixture.slug,
		Description:        &fixture.description,
		OrganizerName:      &fixture.organizerName,
		OrganizerType:      &fixture.organizerType,
		PickupInstructions: &fixture.pickupInstructions,
		RulesText:          new(rulesText),
		TimeZone:           new("Europe/Lisbon"),
		StartsAt:           &s.startTime,
		EndsAt:             &endTime,
		CenterLat:          &fixture.center.Lat,
		CenterLng:          &fixture.center.Lng,
		RadiusKm:           &fixture.radiusKm,
	})
	if err != nil {
		return seededCampaign{}, err
	}

	var created seededCampaign
	for _, item := range fixture.drops {
		s.clock.Advance(time.Second) // Lists are ordered by creation time.
		details, err := s.createDrop(ctx, draft, item)
		if err != nil {
			return seededCampaign{}, fmt.Errorf("drop %q: %w", item.title, err)
		}
		created.drops = append(created.drops, details)
	}
	for _, item := range fixture.rewards {
		offer, err := s.createReward(ctx, draft, item)
		if err != nil {
			return seededCampaign{}, fmt.Errorf("reward %q: %w", item.title, err)
		}
		created.rewards = append(created.rewards, offer)
	}
	created.Campaign, err = s.Campaigns.Publish(ctx, s.organizer, draft.ID)
	return created, err
}

func (s *seeder) createDrop(ctx context.Context, draft model.Campaign, fixture dropFixture) (drop.Details, error) {
	input := drop.Input{Kind: &fixture.kind, Title: &fixture.title, Lat: &fixture.lat, Lng: &fixture.lng, Coins: &fixture.coins}
	if fixture.kind == model.DropQuiz {
		input.Questions = new(slices.Clone(fixture.questions))
		for index, question := range fixture.questions {
			options, err := s.storeOptionPictures(ctx, question.Options)
			if err != nil {
				return drop.Details{}, err
			}
			(*input.Questions)[index].Options = options
		}
	}
	return s.Drops.Create(ctx, s.organizer, draft.ID, input)
}

// storeOptionPictures returns the options with each picture name replaced by its URL.
func (s *seeder) storeOptionPictures(ctx context.Context, options []drop.OptionInput) ([]drop.OptionInput, error) {
	var stored []drop.OptionInput
	for _, option := range options {
		imageURL, err := s.storePicture(ctx, option.ImageURL)
		if err != nil {
			return nil, err
		}
		stored = append(stored, drop.OptionInput{ImageURL: imageURL, Label: option.Label})
	}
	return stored, nil
}

func (s *seeder) createReward(ctx context.Context, draft model.Campaign, fixture rewardFixture) (reward.Offer, error) {
	imageURL, err := s.storePicture(ctx, fixture.picture)
	if err != nil {
		return reward.Offer{}, err
	}
	return s.Rewards.Create(ctx, s.organizer, draft.ID, reward.Input{
		Title: &fixture.title, ImageURL: &imageURL, Cost: &fixture.cost, Stock: &fixture.stock, ExpiresAt: new(draft.PrizesCloseAt()),
	})
}

func (s *seeder) storePicture(ctx context.Context, name string) (string, error) {
	content, err := pictureFiles.ReadFile("pictures/" + name + ".png")
	if err != nil {
		return "", err
	}
	key, err := s.Media.StoreBundled(ctx, model.PurposeImage, content)
	return s.Media.BuildURL(key), err
}
