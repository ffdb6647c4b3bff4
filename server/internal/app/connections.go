package app

import (
	"context"
	"net"
	"net/http"
	"sync/atomic"

	"dapple.app/server/internal/api"
)

// This many connections beyond MAX_CONNECTIONS can be open while they are refused. Further ones wait in the listen queue.
const maxRefusedConnections = 1000

type isOverLimitKey struct{}

// limitConnections makes server refuse a connection that opens while maxCount are open.
// The server stops tracking a connection when it becomes a WebSocket, so countWebSockets supplies those.
func limitConnections(server *http.Server, maxCount int, countWebSockets func() int) {
	var httpCount atomic.Int64
	server.ConnContext = func(ctx context.Context, _ net.Conn) context.Context {
		return context.WithValue(ctx, isOverLimitKey{}, int(httpCount.Add(1))+countWebSockets() > maxCount)
	}
	server.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateClosed || state == http.StateHijacked {
			httpCount.Add(-1)
		}
	}
	next := server.Handler
	server.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Context().Value(isOverLimitKey{}).(bool) {
			api.RefuseConnection(writer)
			return
		}
		next.ServeHTTP(writer, request)
	})
}
