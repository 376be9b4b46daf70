// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const namespace = "perambo"

// Metrics is the registry of one server instance.
type Metrics struct {
	// OpenSockets is the number of authenticated WebSockets.
	OpenSockets prometheus.Gauge
	// SlowSockets counts the WebSockets closed because they stopped reading.
	SlowSockets prometheus.Counter

	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// New returns metrics that also report the Go runtime, the process and the connection pool.
func New(pool *sql.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, namespace),
	)
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		OpenSockets: factory.NewGauge(prometheus.GaugeOpts{
			Namespace: namespace, Name: "open_sockets", Help: "Authenticated WebSockets.",
		}),
		SlowSockets: factory.NewCounter(prometheus.CounterOpts{
			Namespace: namespace, Name: "slow_sockets_total", Help: "WebSockets closed because they stopped reading.",
		}),
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace, Name: "http_request_duration_seconds", Help: "Time to handle a request.",
		}, []string{"method", "route", "status"}),
		jobRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Namespace: namespace, Name: "job_runs_total", Help: "Scheduled job runs.",
		}, []string{"job_name", "outcome"}),
	}
}

// ObserveRequest records one request. route is a pattern such as /drops/:id/complete, never a path.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// CountJobRun records one run of a job that returned err.
func (m *Metrics) CountJobRun(jobName string, err error) {
	outcome := "success"
	if err != nil {
		outcome = "failure"
	}
	m.jobRuns.WithLabelValues(jobName, outcome).Inc()
}

// NewHandler returns the handler of GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
