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

// serveHTTP serves handler on address until ctx ends, and then waits for the requests in flight.
func (a *App) serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	a.logger.Info("listening", "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(netutil.LimitListener(listener, a.settings.MaxConnections)) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", address, err)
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
