package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sweatproof/server/internal/account"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/ratelimit"
)

type callerKey struct{}

// caller is the authenticated origin of a request.
type caller struct {
	session model.AuthSession
	address string
}

// authenticate guards every operation that openapi.yaml does not mark as public.
func authenticate(operations operationIndex, accounts *account.Service, limiter *ratelimit.WriteLimiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if security := operations.findRoute(c).Operation.Security; security != nil && len(*security) == 0 {
			return
		}
		ctx := c.Request.Context()
		session, err := accounts.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err == nil && c.Request.Method != http.MethodGet {
			err = limiter.CountWrite(session.UserID)
		}
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(ctx, callerKey{}, caller{session: session, address: c.ClientIP()}))
	}
}

func getCaller(ctx context.Context) caller {
	return ctx.Value(callerKey{}).(caller)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).session.UserID
}
