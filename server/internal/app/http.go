package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/net/netutil"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	// Long enough for a corridor on a slow mobile link.
	writeTimeout = 60 * time.Second
	// Above the 60 s of common load balancers, so that they close first and never reuse a closed connection.
	idleTimeout    = 75 * time.Second
	maxHeaderBytes = 16 << 10
	// Longer than the request timeout, and shorter than the 30 s after which orchestrators send SIGKILL.
	shutdownTimeout = 15 * time.Second
)

func (a *App) newHTTPServer(address string, handler http.Handler) *http.Server {
	return &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
}

// serveHTTP runs server until ctx ends, and then waits for the requests in flight.
func (a *App) serveHTTP(ctx context.Context, server *http.Server) error {
	listener, err := net.Listen("tcp", server.Addr)
	if err != nil {
		return err
	}
	listener = netutil.LimitListener(listener, a.settings.MaxConnections+maxRefusedConnections)
	a.logger.Info("listening", "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", server.Addr, err)
	case <-ctx.Done():
	}
	a.logger.Info("shutting down", "address", listener.Addr().String())
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err)
	}
	return nil
}
