package app

import (
	"context"
	"time"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/completion"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/deletion"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/dropimport"
	"perambo.app/server/internal/httpapi"
	"perambo.app/server/internal/jobs"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/mail"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/membership"
	"perambo.app/server/internal/metrics"
	"perambo.app/server/internal/place"
	"perambo.app/server/internal/playerflag"
	"perambo.app/server/internal/poster"
	"perambo.app/server/internal/ratelimit"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/referral"
	"perambo.app/server/internal/report"
	"perambo.app/server/internal/reward"
	"perambo.app/server/internal/session"
	"perambo.app/server/internal/signin"
	"perambo.app/server/internal/staff"
	"perambo.app/server/internal/web"
)

// wire builds every service, job and route.
func (a *App) wire(ctx context.Context) error {
	db, clock, logger, settings := a.DB, a.Clock, a.options.Logger, a.options.Config
	pool, err := db.DB()
	if err != nil {
		return err
	}
	a.Metrics = metrics.New(pool)
	a.JobRunner = jobs.NewRunner(db, logger, a.Metrics)
	a.Publisher = realtime.NewPublisher(db, logger)
	a.Hub = realtime.NewHub(db, settings.Database.URL, logger, a.Metrics)
	limiter := ratelimit.NewLimiter(db, clock, settings.SecretKey)

	a.Sessions = session.NewService(db, clock, a.Publisher, settings.SecretKey)
	a.Accounts = account.NewService(db, clock, a.Publisher, limiter, settings.PublicURL)
	a.SignIn = signin.NewService(signin.Dependencies{
		DB:        db,
		Clock:     clock,
		Limiter:   limiter,
		Sessions:  a.Sessions,
		Mail:      mail.NewSender(settings.SMTP),
		Providers: a.options.Providers,
		PublicURL: settings.PublicURL,
	}, settings.SecretKey)

	bucket, err := media.OpenBucket(ctx, settings.MediaBucketURL)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, bucket)
	a.Media = media.NewService(db, clock, bucket, limiter, settings.PublicURL)
	a.Places = place.NewService(db)

	a.Campaigns = campaign.NewService(db, clock, a.Publisher, a.Media, a.Places)
	a.Drops = drop.NewService(db, clock, a.Publisher, a.Media)
	a.Demo = demo.NewService(db, clock, a.Media)
	ledgerWriter := ledger.NewWriter(db)
	a.Completions = completion.NewService(db, clock, a.Publisher, ledgerWriter)
	a.Rewards = reward.NewService(db, clock, a.Publisher, a.Media, limiter, ledgerWriter)
	a.Referrals = referral.NewService(db, clock, a.Media, settings.SecretKey)
	a.Memberships = membership.NewService(db, clock, a.Publisher, a.Demo, a.Referrals, a.Rewards)
	a.Deletion = deletion.NewService(db, a.Publisher, a.Memberships)
	a.Staff = staff.NewService(db, clock, a.Publisher, settings.SecretKey)

	a.DropImports = dropimport.NewService(db, a.Publisher, a.Drops)
	a.PlayerFlags = playerflag.NewService(db, clock, a.Memberships)
	a.Posters = poster.NewService(db, clock, a.Media, settings.PublicURL)
	a.Reports = report.NewService(db, clock)

	a.Jobs = []jobs.Job{
		{Name: "scan-for-player-flags", Interval: time.Minute, Run: a.PlayerFlags.Scan},
		{Name: "store-demo-pictures", Interval: time.Minute, Run: a.Demo.StorePictures},
		{Name: "purge-ownerless-photos", Interval: 15 * time.Second, Run: a.Media.PurgeOwnerlessPhotos},
		{Name: "purge-unused-media", Interval: time.Hour, Run: a.Media.PurgeUnused},
		{Name: "refund-expired-redemptions", Interval: 5 * time.Second, Run: a.Rewards.RefundExpired},
		{Name: "purge-referral-hashes", Interval: time.Hour, Run: a.Referrals.PurgeHashes},
		{Name: "purge-staff-invitations", Interval: time.Hour, Run: a.Staff.PurgeInvitations},
		{Name: "purge-rate-limits", Interval: 10 * time.Minute, Run: limiter.PurgeExpired},
		{Name: "purge-sessions", Interval: time.Hour, Run: a.Sessions.PurgeExpired},
		{Name: "purge-sign-in-challenges", Interval: 10 * time.Minute, Run: a.SignIn.PurgeExpired},
		{Name: "revoke-apple-grants", Interval: time.Minute, Run: a.SignIn.RevokeAppleGrants},
	}

	a.Router, err = httpapi.NewRouter(httpapi.Options{
		Services:       a.Services,
		Logger:         logger,
		Metrics:        a.Metrics,
		TrustedProxies: settings.TrustedProxies,
		Middleware:     a.options.Middleware,
	})
	if err != nil {
		return err
	}
	web.Site{
		PublicURL:    settings.PublicURL,
		SupportEmail: settings.SupportEmail,
		Apps:         settings.Apps,
		Clock:        clock,
		DB:           db,
		Logger:       logger,
		Campaigns:    a.Campaigns,
		Media:        a.Media,
		Referrals:    a.Referrals,
	}.Register(a.Router)
	return nil
}

// Initialize migrates the database and loads the data that every installation has. It is
// idempotent, and safe on several instances at once.
func (a *App) Initialize(ctx context.Context) error {
	if err := database.Migrate(ctx, a.DB); err != nil {
		return err
	}
	if err := a.Places.LoadBundled(ctx); err != nil {
		return err
	}
	return a.Demo.Install(ctx)
}
