package api

import (
	"context"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"dapple.app/server/internal/auth"
	"dapple.app/server/internal/ratelimit"
)

// sessionKey is the Gin context key of the request's auth.Session. Gin exposes only string keys through context.Context.
const sessionKey = "dapple.session"

// authenticate requires a valid bearer token for each operation that has a security requirement in openapi.yaml.
func authenticate(operations operationTable, accounts *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if operations[getRouteKey(c)].Operation.Security == nil {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, auth.ErrSessionInvalid)
			return
		}
		token = strings.TrimSpace(token)
		account, err := accounts.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(sessionKey, auth.Session{Account: account, Token: token})
	}
}

// getSession returns the session of an operation that requires one.
func getSession(ctx context.Context) auth.Session { return ctx.Value(sessionKey).(auth.Session) }

// limitSignIn limits each client's sign-in and passkey requests across all replicas.
func limitSignIn(limiter *ratelimit.Shared, limitPerHour int, now func() time.Time) gin.HandlerFunc {
	rule := ratelimit.Rule{Name: "sign_in_per_client", Limit: limitPerHour, Window: time.Hour}
	return func(c *gin.Context) {
		if !strings.HasPrefix(getRouteKey(c), "POST /auth/") {
			return
		}
		if err := limiter.Take(c.Request.Context(), rule, getClientKey(c), now()); err != nil {
			writeError(c, err)
		}
	}
}
