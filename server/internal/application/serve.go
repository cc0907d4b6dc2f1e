package application

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// writeTimeout disconnects a client that does not read its response. Event streams set their own deadlines.
	writeTimeout = 3 * time.Minute
	idleTimeout  = 2 * time.Minute
	// drainTimeout fits in the 30 s that process managers commonly allow after SIGTERM.
	drainTimeout = 25 * time.Second
)

// Serve handles requests and background work until ctx ends, and then drains them.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Services.Live.Run(ctx) })
	group.Go(func() error { return a.queue.Run(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		return a.drain(ctx, server)
	})
	return group.Wait()
}

func (a *Application) drain(ctx context.Context, server *http.Server) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		a.Services.Logger.WarnContext(ctx, "closing requests that outlasted the drain timeout", "error", err)
	}
	a.runner.Drain(ctx)
	return server.Close()
}
