// Package jobs runs periodic work inside the server process.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/go-co-op/gocron/v2"
	"gorm.io/gorm"

	"perambo.app/server/internal/database"
	"perambo.app/server/internal/metrics"
)

const (
	runTimeout = 5 * time.Minute
	// A running job takes two pooled connections, one for its lock and one for its work. Jobs may use
	// half of the pool, so that a hanging bucket holds up neither refunds nor requests.
	poolConnectionsPerJob = 4
)

// Job is periodic work. It runs about once per Interval, however many instances there are, and
// never on two at once. Run must be idempotent, because a failure is retried by the next run.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Runner runs jobs under PostgreSQL advisory locks.
type Runner struct {
	db      *gorm.DB
	logger  *slog.Logger
	metrics *metrics.Metrics
}

// NewRunner returns a Runner that logs and counts the outcome of scheduled runs.
func NewRunner(db *gorm.DB, logger *slog.Logger, metrics *metrics.Metrics) *Runner {
	return &Runner{db: db, logger: logger, metrics: metrics}
}

// Schedule runs jobs until ctx is cancelled, then waits for the running ones to return.
func (r *Runner) Schedule(ctx context.Context, jobs []Job) error {
	pool, err := r.db.DB()
	if err != nil {
		return err
	}
	maxConcurrentJobs := uint(max(1, pool.Stats().MaxOpenConnections/poolConnectionsPerJob))
	scheduler, err := gocron.NewScheduler(gocron.WithLimitConcurrentJobs(maxConcurrentJobs, gocron.LimitModeWait))
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	for _, job := range jobs {
		_, err := scheduler.NewJob(
			gocron.DurationJob(job.Interval),
			gocron.NewTask(func() { r.runAndReport(ctx, job) }),
			gocron.WithSingletonMode(gocron.LimitModeReschedule),
			gocron.WithStartAt(gocron.WithStartImmediately()),
		)
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	return scheduler.Shutdown()
}

// RunOnce runs job now, unless another instance is running it. A panic becomes an error.
func (r *Runner) RunOnce(ctx context.Context, job Job) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	// The transaction only holds the lock, which PostgreSQL releases even if this process dies.
	return r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isAcquired, err := database.TryLock(tx, "job:"+job.Name)
		if err != nil || !isAcquired {
			return err
		}
		return job.Run(ctx)
	})
}

// RunIfDue is RunOnce, unless some instance has run job successfully within its Interval.
func (r *Runner) RunIfDue(ctx context.Context, job Job) error {
	return r.RunOnce(ctx, Job{Name: job.Name, Run: func(ctx context.Context) error {
		// NowFunc of db is the injected clock.
		db, now := r.db.WithContext(ctx), r.db.NowFunc()
		// A tenth less than Interval admits a timer that fires early relative to the previous run. The
		// upper bound keeps a clock that was set back from suspending the job.
		window := job.Interval - job.Interval/10
		var hasRun bool
		err := db.Raw("SELECT EXISTS (SELECT FROM job_runs WHERE name = ? AND started_at BETWEEN ? AND ?)",
			job.Name, now.Add(-window), now.Add(window)).Scan(&hasRun).Error
		if err != nil || hasRun {
			return err
		}
		if err := job.Run(ctx); err != nil {
			return err
		}
		return db.Exec("INSERT INTO job_runs VALUES (?, ?) ON CONFLICT (name) DO UPDATE SET started_at = excluded.started_at", job.Name, now).Error
	}})
}

func (r *Runner) runAndReport(ctx context.Context, job Job) {
	err := r.RunIfDue(ctx, job)
	if ctx.Err() != nil {
		return
	}
	r.metrics.CountJobRun(job.Name, err)
	if err != nil {
		r.logger.Error("job failed", "job", job.Name, "error", err)
	}
}
