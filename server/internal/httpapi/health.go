package httpapi

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

const (
	healthPath       = "/health"
	readinessTimeout = 2 * time.Second
)

// RegisterHealthRoutes adds the liveness and readiness probes. Readiness ignores
// Redis and the image storage, without which most of the API still works.
func RegisterHealthRoutes(engine *gin.Engine, pool *sql.DB) {
	engine.GET(healthPath+"/live", func(c *gin.Context) { c.String(http.StatusOK, "ok\n") })
	engine.GET(healthPath+"/ready", func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
		defer cancel()
		if err := pingDatabase(ctx, pool); err != nil {
			abortWithError(c, fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "the database is unavailable"), err))
			return
		}
		c.String(http.StatusOK, "ok\n")
	})
}

// pingDatabase skips the pooled connections that a restart of PostgreSQL has
// broken. Each failed ping removes one from the pool.
func pingDatabase(ctx context.Context, pool *sql.DB) error {
	for {
		if err := pool.PingContext(ctx); !errors.Is(err, driver.ErrBadConn) {
			return err
		}
	}
}
