package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
)

// logRequests logs the route pattern and not the URL, which may hold an invite code.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		level := slog.LevelInfo
		if strings.HasPrefix(c.FullPath(), healthPath) {
			level = slog.LevelDebug
		}
		if failure := c.Errors.Last(); failure != nil && c.Request.Context().Err() == nil {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", failure.Err))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics passes no writer to Gin, which would print the request.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setCommonHeaders(clock clockwork.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("X-Server-Time", strconv.FormatInt(clock.Now().UnixMilli(), 10))
		c.Header("Cache-Control", "private, no-store")
		c.Header("X-Content-Type-Options", "nosniff")
	}
}
