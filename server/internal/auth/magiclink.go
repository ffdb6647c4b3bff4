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
	// deliveryTimeout covers the SMTP timeout and the queries around it.
	deliveryTimeout = 10 * time.Second
)

// Anyone can spend the limits of another person's address, so none of them may stop its owner from using a link.
var (
	// The window is the lifetime of a link: while it refuses mails, the mailbox holds a valid one.
	addressMailRule = ratelimit.Rule{Name: "mail_per_address", Limit: 5, Window: linkLifetime}
	clientMailRule  = ratelimit.Rule{Name: "daily_mail_per_address_and_client", Limit: 20, Window: 24 * time.Hour}
	// Against five pending codes, a day of guessing succeeds with a probability of 1 in 10,000.
	codeAttemptRule = ratelimit.Rule{Name: "daily_code_attempts_per_address", Limit: 20, Window: 24 * time.Hour}
	// One client may use the attempts of two codes, which leaves the other half of codeAttemptRule to the owner.
	clientCodeAttemptRule = ratelimit.Rule{Name: "daily_code_attempts_per_address_and_client", Limit: 2 * maxCodeAttempts, Window: 24 * time.Hour}
)

// Errors of the magic-link flow. None of them depends on whether the address has an account.
var (
	ErrTokenInvalid    = errors.New("the link is unknown, used or expired")
	ErrCodeInvalid     = errors.New("the code is wrong, used, expired or out of attempts")
	ErrMailUnavailable = errors.New("the sign-in mail could not be sent")
)

// SendMagicLink mails a link and a code to rawEmail, on behalf of the client that clientKey identifies. Earlier links
// stay valid, because mail can arrive out of order. A mail that is not sent counts against no limit.
func (s *Service) SendMagicLink(ctx context.Context, rawEmail, clientKey string) error {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	// A client that disconnects must not leave the limits spent and the mail unsent.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()
	return s.limiter.RunLimited(ctx, clientMailRule, email+" "+clientKey, s.now(), func() error {
		return s.limiter.RunLimited(ctx, addressMailRule, email, s.now(), func() error { return s.deliverLink(ctx, email) })
	})
}

func (s *Service) deliverLink(ctx context.Context, email string) error {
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
		_, deleteErr := s.pool.Exec(ctx, `DELETE FROM magic_links WHERE token_hash = $1`, hashSecret(token))
		return errors.Join(ErrMailUnavailable, err, deleteErr)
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
func (s *Service) VerifyCode(ctx context.Context, rawEmail, rawCode, clientKey string) (Session, error) {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return Session{}, err
	}
	err = s.limiter.RunLimited(ctx, clientCodeAttemptRule, email+" "+clientKey, s.now(), func() error {
		return s.limiter.Take(ctx, codeAttemptRule, email, s.now())
	})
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
