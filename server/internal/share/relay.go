package share

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// The channel that the triggers on shares and pings notify.
	notificationChannel = "share_events"
	reconnectDelay      = 500 * time.Millisecond
	// After this long without a notification, the connection is checked, since a dead one is silent too.
	idleCheckInterval = 10 * time.Second
	idleCheckTimeout  = 5 * time.Second
	// A share is for a family. The limit keeps one leaked link from using up the replica.
	maxViewersPerShare = 50
)

// ErrTooManyViewers means that the share or the replica has reached its viewer limit.
var ErrTooManyViewers = errors.New("the viewer limit is reached")

// Relay forwards PostgreSQL notifications to the viewers that are connected to this replica.
type Relay struct {
	store          *Store
	logger         *slog.Logger
	maxViewerCount int

	mutex         sync.Mutex
	subscriptions map[string][]*Subscription
	viewerCount   int
}

// notification is a trigger's payload. Without a ping, it means that the share's row has changed.
type notification struct {
	ShareID string `json:"shareId"`
	Ping    *Ping  `json:"ping"`
}

// NewRelay returns a relay for at most maxViewerCount viewers. It delivers nothing until Run is called.
func NewRelay(store *Store, logger *slog.Logger, maxViewerCount int) *Relay {
	return &Relay{store: store, logger: logger, maxViewerCount: maxViewerCount, subscriptions: map[string][]*Subscription{}}
}

// CountViewers returns the number of open subscriptions.
func (r *Relay) CountViewers() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.viewerCount
}

// Subscribe registers a viewer of the share id. The caller must close the subscription.
func (r *Relay) Subscribe(id string) (*Subscription, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.viewerCount >= r.maxViewerCount || len(r.subscriptions[id]) >= maxViewersPerShare {
		return nil, ErrTooManyViewers
	}
	subscription := newSubscription(r, id)
	r.subscriptions[id] = append(r.subscriptions[id], subscription)
	r.viewerCount++
	return subscription, nil
}

func (r *Relay) unsubscribe(subscription *Subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	id := subscription.shareID
	r.subscriptions[id] = slices.DeleteFunc(r.subscriptions[id], func(other *Subscription) bool { return other == subscription })
	if len(r.subscriptions[id]) == 0 {
		delete(r.subscriptions, id)
	}
	r.viewerCount--
}

// Run listens for notifications until ctx ends, and reconnects whenever the connection fails.
func (r *Relay) Run(ctx context.Context) {
	for {
		err := r.listen(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			r.logger.Warn("relay is reconnecting to PostgreSQL", "error", err)
		}
	}
}

func (r *Relay) listen(ctx context.Context) error {
	conn, err := pgx.ConnectConfig(ctx, r.store.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	// PostgreSQL does not queue notifications for a listener that was away.
	r.invalidateAll()
	for {
		if err := r.forwardNext(ctx, conn); err != nil {
			return err
		}
	}
}

func (r *Relay) forwardNext(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, idleCheckInterval)
	defer cancelWait()
	received, err := conn.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, idleCheckTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	var payload notification
	if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
		return fmt.Errorf("parse notification: %w", err)
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, subscription := range r.subscriptions[payload.ShareID] {
		subscription.deliver(payload)
	}
	return nil
}

func (r *Relay) invalidateAll() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, subscriptions := range r.subscriptions {
		for _, subscription := range subscriptions {
			subscription.invalidate()
		}
	}
}
