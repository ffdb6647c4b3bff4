package share

import (
	"context"
	"errors"
	"time"
)

// A viewer that falls further behind gets a snapshot instead of the backlog.
const pingBufferSize = 16

// Event is one update for a viewer. Exactly one field is set.
type Event struct {
	Snapshot  *Share
	Ping      *Ping
	EndReason EndReason
}

// Subscription yields the events of one share to one viewer. Only one goroutine may call Next.
type Subscription struct {
	relay       *Relay
	shareID     string
	pings       chan Ping
	invalidated chan struct{}

	// The state that the viewer has. expiresAt is zero before the first snapshot.
	expiresAt  time.Time
	lastPingAt time.Time
}

func newSubscription(relay *Relay, shareID string) *Subscription {
	return &Subscription{relay: relay, shareID: shareID, pings: make(chan Ping, pingBufferSize), invalidated: make(chan struct{}, 1)}
}

// Close releases the viewer's slot.
func (s *Subscription) Close() { s.relay.unsubscribe(s) }

// Next blocks until there is an event. The first is a snapshot or an end, or the error ErrNotFound.
// No event follows an end.
func (s *Subscription) Next(ctx context.Context) (Event, error) {
	if s.expiresAt.IsZero() {
		return s.readSnapshot(ctx)
	}
	for {
		select {
		case ping := <-s.pings:
			if ping.Time.After(s.lastPingAt) {
				s.lastPingAt = ping.Time
				return Event{Ping: &ping}, nil
			}
			// The phone's clock has jumped back, and AddPing may have deleted the ping that the viewer has.
			if s.lastPingAt.Sub(ping.Time) > maxLifetime {
				return s.readSnapshot(ctx)
			}
		case <-s.invalidated:
			return s.readSnapshot(ctx)
		case <-time.After(s.expiresAt.Sub(s.relay.store.now())):
			return s.readSnapshot(ctx)
		case <-ctx.Done():
			return Event{}, ctx.Err()
		}
	}
}

func (s *Subscription) readSnapshot(ctx context.Context) (Event, error) {
	snapshot, err := s.relay.store.Get(ctx, s.shareID)
	if ended, ok := errors.AsType[*EndedError](err); ok {
		return Event{EndReason: ended.Reason}, nil
	}
	// A share disappears under its viewer only when the account is deleted.
	if errors.Is(err, ErrNotFound) && !s.expiresAt.IsZero() {
		return Event{EndReason: EndReasonRevoked}, nil
	}
	if err != nil {
		return Event{}, err
	}
	s.expiresAt = snapshot.ExpiresAt
	if snapshot.LastPing != nil {
		s.lastPingAt = snapshot.LastPing.Time
	}
	return Event{Snapshot: &snapshot}, nil
}

// deliver never blocks, so that a slow viewer delays no other.
func (s *Subscription) deliver(payload notification) {
	if payload.Ping == nil {
		s.invalidate()
		return
	}
	select {
	case s.pings <- *payload.Ping:
	default:
		s.invalidate()
	}
}

func (s *Subscription) invalidate() {
	select {
	case s.invalidated <- struct{}{}:
	default:
	}
}
