package httpapi

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// measureRequests labels by route pattern, so that a client cannot create series.
func measureRequests(metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "sweatproof_http_request_duration_seconds",
		Help: "Duration of HTTP requests, including the transfer of their bodies.",
	}, []string{"route", "status"})
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
	}
}
