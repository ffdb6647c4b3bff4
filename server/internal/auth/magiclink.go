package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/jackc/pgx/v5"

	"dapple.app/server/internal/mail"
	"dapple.app/server/internal/ratelimit"
)

const (
	linkLifetime    = 15 * time.Minute
	codeValueCount  = 1_000_000
	maxCodeAttempts = 5
)

// With maxCodeAttempts, the daily rule allows 100 guesses a day at one address, a chance of 1 in 10,000.
var mailRules = []ratelimit.Rule{
	{Name: "mail_per_address", Limit: 5, Window: linkLifetime},
	{Name: "daily_mail_per_address", Limit: 20, Window: 24 * time.Hour},
}

// Errors of the magic-link flow. None of them depends on whether the address has an account.
var (
	ErrTokenInvalid    = errors.New("the link is unknown, used or expired")
	ErrCodeInvalid     = errors.New("the code is wrong, used, expired or out of attempts")
	ErrMailUnavailable = errors.New("the sign-in mail could not be sent")
)

// SendMagicLink mails a link and a code to rawEmail. Earlier links stay valid, because mail can arrive out of order.
func (s *Service) SendMagicLink(ctx context.Context, rawEmail string) error {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	for _, rule := range mailRules {
		if err := s.limiter.Take(ctx, rule, email, s.now()); err != nil {
			return err
		}
	}
	token := rand.Text()
	code, err := generateCode()
	if err != nil {
		return err
	}
	message, err := mail.ComposeSignIn(email, s.publicURL+"/sign-in?token="+token, code, linkLifetime)
	if err != nil {
		return err
	}
	_, err = s.pool.Exec(ctx, `INSERT INTO magic_links (token_hash, email, code_hash, expires_at) VALUES ($1, $2, $3, $4)`,
		hashSecret(token), email, hashSecret(email+code), s.now().Add(linkLifetime))
	if err != nil {
		return fmt.Errorf("insert magic link: %w", err)
	}
	if err := s.sender.Send(ctx, message); err != nil {
		return errors.Join(ErrMailUnavailable, err, s.cancelLink(ctx, token, email))
	}
	return nil
}

// cancelLink deletes an unsent link and refunds its limits, so that a mail outage locks nobody out.
func (s *Service) cancelLink(ctx context.Context, token, email string) error {
	// A link whose code was tried is not refunded, or an outage would allow unlimited guesses.
	deleted, err := s.pool.Exec(ctx, `DELETE FROM magic_links WHERE token_hash = $1 AND attempt_count = 0`, hashSecret(token))
	if err != nil || deleted.RowsAffected() == 0 {
		return err
	}
	for _, rule := range mailRules {
		if err := s.limiter.Refund(ctx, rule, email); err != nil {
			return err
		}
	}
	return nil
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", value), nil
}

// VerifyToken exchanges a link's token for a session, or returns ErrTokenInvalid.
func (s *Service) VerifyToken(ctx context.Context, token string) (Session, error) {
	return s.redeemLink(ctx, hashSecret(strings.TrimSpace(token)))
}

// VerifyCode exchanges a mail's code for a session, or returns ErrCodeInvalid. Each call uses one attempt
// of every pending code of the address. A link still works after its code has run out of attempts.
func (s *Service) VerifyCode(ctx context.Context, rawEmail, rawCode string) (Session, error) {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return Session{}, err
	}
	var tokenHash []byte
	err = s.pool.QueryRow(ctx, `
		WITH attempted AS (
			UPDATE magic_links SET attempt_count = attempt_count + 1
			WHERE email = $1 AND expires_at > $2 AND attempt_count < $3 RETURNING token_hash, code_hash)
		SELECT token_hash FROM attempted WHERE code_hash = $4`,
		email, s.now(), maxCodeAttempts, hashSecret(email+normalizeCode(rawCode))).Scan(&tokenHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrCodeInvalid
	}
	if err != nil {
		return Session{}, fmt.Errorf("count code attempt: %w", err)
	}
	session, err := s.redeemLink(ctx, tokenHash)
	if errors.Is(err, ErrTokenInvalid) {
		return Session{}, ErrCodeInvalid
	}
	return session, err
}

func normalizeCode(code string) string {
	return string(slices.DeleteFunc([]rune(code), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.In(character, unicode.Pd, unicode.Cf)
	}))
}

// redeemLink deletes every link of the token's address and starts a session. Of two concurrent calls, one finds no row.
func (s *Service) redeemLink(ctx context.Context, tokenHash []byte) (session Session, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var email string
		err := tx.QueryRow(ctx, `
			WITH deleted AS (
				DELETE FROM magic_links WHERE email = (SELECT email FROM magic_links WHERE token_hash = $1 AND expires_at > $2)
				RETURNING token_hash, email)
			SELECT email FROM deleted WHERE token_hash = $1`, tokenHash, s.now()).Scan(&email)
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrTokenInvalid
		}
		if err != nil {
			return fmt.Errorf("delete magic link: %w", err)
		}
		session, err = StartSession(ctx, tx, email, s.now())
		return err
	})
	return session, err
}
