// Package share stores live shares and their pings, and relays them to viewers on every replica.
package share

import (
	"crypto/rand"
	"encoding/hex"
	"errors"
	"regexp"
	"strings"
	"time"
	"unicode"
)

const (
	idByteCount = 16
	maxLifetime = 6 * time.Hour
)

// EndReason says why a share is no longer live.
type EndReason string

// The end reasons. The first three come from the walk.
const (
	EndReasonArrived   EndReason = "arrived"
	EndReasonEnded     EndReason = "ended"
	EndReasonAbandoned EndReason = "abandoned"
	EndReasonExpired   EndReason = "expired"
	EndReasonRevoked   EndReason = "revoked"
)

// Errors that refuse a read or a write.
var (
	ErrNotFound = errors.New("no such share")
	ErrNotOwner = errors.New("the share belongs to another account")
	// ErrOwnerDeleted means that the account was deleted after its request was authenticated.
	ErrOwnerDeleted = errors.New("the account has been deleted")
)

// EndedError means that a share exists but is no longer live.
type EndedError struct {
	Reason EndReason
}

func (e *EndedError) Error() string { return "the share has ended: " + string(e.Reason) }

// Ping is one position of the walker. The JSON names match the payload of the notify_ping trigger.
type Ping struct {
	Lat    float64   `json:"lat"`
	Lng    float64   `json:"lng"`
	Time   time.Time `json:"ts"`
	Status string    `json:"status"`
}

// Details are what the walker supplies to start a share.
type Details struct {
	WalkID        string
	WatcherLabels []string
	DisplayName   string
	Polyline      string
}

// Share is what anyone with the link may see of a live share.
type Share struct {
	ID          string
	DisplayName string
	Polyline    string
	LastPing    *Ping // Nil before the walk starts.
	ExpiresAt   time.Time
}

var idPattern = regexp.MustCompile(`^[0-9a-f]{32}$`)

// generateID uses hexadecimal, because messaging apps cut a trailing "-" or "_" off a link.
func generateID() string {
	id := make([]byte, idByteCount)
	_, _ = rand.Read(id) // Never fails.
	return hex.EncodeToString(id)
}

// cleanText puts text on one line, without control characters or direction overrides. Markup is kept as text.
func cleanText(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Bidi_Control)
	}), " ")
}
