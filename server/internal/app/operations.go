package app

import (
	"context"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/samber/lo"

	"sweatproof/server/internal/event"
	"sweatproof/server/internal/httpapi"
)

// gaugeTimeout keeps a scrape short during an outage.
const gaugeTimeout = time.Second

// dueWorkTables hold background work, with its time in the column due_at.
var dueWorkTables = []string{"sessions", "push_batches", "outbox_jobs", "file_deletions"}

func (a *App) wireOperations(context.Context) error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	httpapi.RegisterHealthRoutes(a.Engine, pool)

	a.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "sweatproof"),
	)
	a.registerEventCounter()
	a.registerGauges()
	if a.Config.MetricsAddress != "" {
		a.workers = append(a.workers, a.serveMetrics)
	}
	return nil
}

func (a *App) registerEventCounter() {
	events := promauto.With(a.Metrics).NewCounterVec(prometheus.CounterOpts{
		Name: "sweatproof_events_total",
		Help: "League events that this instance has committed.",
	}, []string{"type"})
	a.log.AddListener(func(_ context.Context, commit event.Commit) {
		for _, changed := range commit.Leagues {
			for _, entry := range changed.Events {
				events.WithLabelValues(string(entry.Type)).Inc()
			}
		}
	})
}

func (a *App) registerGauges() {
	a.registerGauge(prometheus.GaugeOpts{
		Name: "sweatproof_open_sockets",
		Help: "WebSockets that are open on this instance.",
	}, func(context.Context) float64 { return float64(a.hub.CountSockets()) })
	a.registerGauge(prometheus.GaugeOpts{
		Name: "sweatproof_redis_up",
		Help: "Whether Redis answers this instance.",
	}, func(ctx context.Context) float64 { return lo.Ternary(a.PingRedis(ctx) == nil, 1.0, 0.0) })
	for _, table := range dueWorkTables {
		a.registerGauge(prometheus.GaugeOpts{
			Name:        "sweatproof_due_rows",
			Help:        "Rows whose background work is due, on all instances. NaN while the database is unavailable.",
			ConstLabels: prometheus.Labels{"table": table},
		}, func(ctx context.Context) float64 { return a.countDueRows(ctx, table) })
	}
}

func (a *App) registerGauge(options prometheus.GaugeOpts, measure func(ctx context.Context) float64) {
	promauto.With(a.Metrics).NewGaugeFunc(options, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), gaugeTimeout)
		defer cancel()
		return measure(ctx)
	})
}

func (a *App) countDueRows(ctx context.Context, table string) float64 {
	var rowCount int64
	if err := a.DB.WithContext(ctx).Table(table).Where("due_at <= ?", a.Clock.Now()).Count(&rowCount).Error; err != nil {
		return math.NaN()
	}
	return float64(rowCount)
}
