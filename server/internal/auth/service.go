// Package auth signs users in with magic links and passkeys, and manages their sessions and accounts.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/internal/mail"
	"dapple.app/server/internal/ratelimit"
)

// Sign-in is needed only for sharing, which some users do rarely.
const sessionLifetime = 90 * 24 * time.Hour

// ErrSessionInvalid means that a session token is unknown, expired or signed out.
var ErrSessionInvalid = errors.New("the session token is missing, expired or signed out")

// Account is a user, identified by a normalised email address.
type Account struct {
	ID    uuid.UUID
	Email string
}

// Session is a signed-in device. Token is known only when the session is created.
type Session struct {
	Account   Account
	Token     string
	ExpiresAt time.Time
}

// Service implements magic links, sessions and account deletion.
type Service struct {
	pool      *pgxpool.Pool
	limiter   *ratelimit.Shared
	sender    mail.Sender
	publicURL string
	now       func() time.Time
}

// NewService returns a service that mails links to the sign-in page of publicURL.
func NewService(pool *pgxpool.Pool, sender mail.Sender, publicURL string, now func() time.Time) *Service {
	return &Service{pool: pool, limiter: ratelimit.NewShared(pool), sender: sender, publicURL: publicURL, now: now}
}

// Authenticate returns the account of a session token, or ErrSessionInvalid.
func (s *Service) Authenticate(ctx context.Context, token string) (Account, error) {
	var account Account
	err := s.pool.QueryRow(ctx, `
		SELECT a.id, a.email FROM sessions s JOIN accounts a ON a.id = s.account_id
		WHERE s.token_hash = $1 AND s.expires_at > $2`, hashSecret(token), s.now()).Scan(&account.ID, &account.Email)
	if errors.Is(err, pgx.ErrNoRows) {
		return Account{}, ErrSessionInvalid
	}
	if err != nil {
		return Account{}, fmt.Errorf("select session: %w", err)
	}
	return account, nil
}

// SignOut ends the session of token.
func (s *Service) SignOut(ctx context.Context, token string) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE token_hash = $1`, hashSecret(token)); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteAccount deletes the account and its unused links. Foreign keys cascade to its sessions, passkeys, shares and pings.
func (s *Service) DeleteAccount(ctx context.Context, account Account) error {
	_, err := s.pool.Exec(ctx, `
		WITH links AS (DELETE FROM magic_links WHERE email = $2)
		DELETE FROM accounts WHERE id = $1`, account.ID, account.Email)
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return nil
}

// DeleteExpired deletes expired sessions, links and passkey ceremonies.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	_, err := s.pool.Exec(ctx, `
		WITH links AS (DELETE FROM magic_links WHERE expires_at <= $1),
		     ceremonies AS (DELETE FROM passkey_ceremonies WHERE expires_at <= $1)
		DELETE FROM sessions WHERE expires_at <= $1`, now)
	if err != nil {
		return fmt.Errorf("delete expired credentials: %w", err)
	}
	return nil
}

// StartSession creates a session for email, and its account if there is none. The caller has verified the address.
func StartSession(ctx context.Context, tx pgx.Tx, email string, now time.Time) (Session, error) {
	session := Session{Account: Account{Email: email}, Token: rand.Text(), ExpiresAt: now.Add(sessionLifetime).UTC()}
	// DO UPDATE, unlike DO NOTHING, returns the existing row.
	err := tx.QueryRow(ctx, `
		WITH account AS (
			INSERT INTO accounts (email, created_at) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id)
		INSERT INTO sessions (token_hash, account_id, expires_at) SELECT $3, id, $4 FROM account RETURNING account_id`,
		email, now, hashSecret(session.Token), session.ExpiresAt).Scan(&session.Account.ID)
	if err != nil {
		return Session{}, fmt.Errorf("insert session: %w", err)
	}
	return session, nil
}

func hashSecret(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}
