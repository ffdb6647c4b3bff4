package app

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

func (a *App) newMetricsRegistry() *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		newGauge("dapple_regions", "Regions in memory.", func() int { return len(a.catalog.ListRegions()) }),
		newGauge("dapple_corrupt_regions", "Regions whose stored revision is corrupt.", a.catalog.CountCorruptRegions),
		newGauge("dapple_share_viewers", "Open share WebSockets.", a.relay.CountViewers),
		newGauge("dapple_database_connections_in_use", "Pool connections in use.", func() int { return int(a.pool.Stat().AcquiredConns()) }),
		newGauge("dapple_database_connections_max", "Pool size.", func() int { return int(a.pool.Stat().MaxConns()) }),
	)
	return registry
}

func newGauge(name, help string, getValue func() int) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 { return float64(getValue()) })
}

func newMetricsHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return mux
}
