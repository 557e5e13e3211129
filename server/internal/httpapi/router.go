// Package httpapi serves the operations of openapi.yaml with Gin.
//
// A handler takes the caller from the context, calls one service for a write,
// and asks the view package for the response.
package httpapi

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"sweatproof/server/api"
	"sweatproof/server/internal/account"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/ratelimit"
)

// Handlers implements api.StrictServerInterface, one embedded struct per resource.
type Handlers struct {
	AccountHandlers
	LeagueHandlers
	WorkoutHandlers
	HistoryHandlers
	ImageHandlers
	ChatHandlers
	RealtimeHandlers
	NotificationHandlers
	PrivacyHandlers
}

// NewEngine returns a Gin engine with the middleware that every route shares.
func NewEngine(logger *slog.Logger, clock clockwork.Clock, metrics prometheus.Registerer, trustedProxies []string) (*gin.Engine, error) {
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.ContextWithFallback = true
	// Gin would also believe X-Real-IP, which most proxies pass on from the client.
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequests(logger), measureRequests(metrics), recoverPanics(), setCommonHeaders(clock))
	engine.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.ErrNotFound) })
	return engine, nil
}

// RegisterOperations adds the API's routes to engine.
func RegisterOperations(engine *gin.Engine, handlers *Handlers, accounts *account.Service, limiter *ratelimit.WriteLimiter) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	operations := indexOperations(contract)
	group := engine.Group("", authenticate(operations, accounts, limiter), validateRequests(operations))
	server := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithRequestError,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(group, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithRequestError(c, err) },
	})
	return nil
}

// copyContext gives a handler a context that stays valid after the request. Gin
// reuses its own, which database/sql may still be reading on another goroutine.
// The socket's handler needs the original, because a copy has no response writer.
func copyContext(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
	if operationID == "OpenSocket" {
		return next
	}
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
