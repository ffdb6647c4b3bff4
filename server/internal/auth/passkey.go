package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/internal/postgres"
)

// The timeout that the options announce to the authenticator.
const ceremonyLifetime = 5 * time.Minute

// ErrPasskeyInvalid means that a ceremony is unknown, used or expired, or that its credential fails verification.
var ErrPasskeyInvalid = errors.New("the passkey ceremony has expired or its credential is not valid")

// Challenge is the first half of a WebAuthn ceremony. Options marshals to the `publicKey` JSON.
type Challenge struct {
	CeremonyID string
	Options    any
}

// Passkeys registers passkeys and signs in with them.
type Passkeys struct {
	pool         *pgxpool.Pool
	relyingParty *webauthn.WebAuthn
	now          func() time.Time
}

// NewPasskeys returns a service for relyingParty.
func NewPasskeys(pool *pgxpool.Pool, relyingParty *webauthn.WebAuthn, now func() time.Time) *Passkeys {
	return &Passkeys{pool: pool, relyingParty: relyingParty, now: now}
}

// passkeyUser implements webauthn.User.
type passkeyUser struct {
	account     Account
	credentials webauthn.Credentials
}

func (u passkeyUser) WebAuthnID() []byte                         { return u.account.ID[:] }
func (u passkeyUser) WebAuthnName() string                       { return u.account.Email }
func (u passkeyUser) WebAuthnDisplayName() string                { return u.account.Email }
func (u passkeyUser) WebAuthnCredentials() []webauthn.Credential { return u.credentials }

// BeginRegistration returns creation options that exclude the account's existing passkeys.
func (p *Passkeys) BeginRegistration(ctx context.Context, account Account) (Challenge, error) {
	rows, _ := p.pool.Query(ctx, `SELECT credential FROM passkeys WHERE account_id = $1`, account.ID)
	existing, err := pgx.CollectRows(rows, pgx.RowTo[webauthn.Credential])
	if err != nil {
		return Challenge{}, fmt.Errorf("select passkeys: %w", err)
	}
	creation, state, err := p.relyingParty.BeginRegistration(passkeyUser{account: account},
		webauthn.WithExclusions(webauthn.Credentials(existing).CredentialDescriptors()))
	if err != nil {
		return Challenge{}, fmt.Errorf("begin passkey registration: %w", err)
	}
	return p.saveCeremony(ctx, &account.ID, state, creation.Response)
}

// FinishRegistration verifies the attestation in credentialJSON and stores the passkey.
func (p *Passkeys) FinishRegistration(ctx context.Context, account Account, ceremonyID string, credentialJSON []byte) error {
	state, err := p.consumeCeremony(ctx, &account.ID, ceremonyID)
	if err != nil {
		return err
	}
	attestation, err := protocol.ParseCredentialCreationResponseBytes(credentialJSON)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrPasskeyInvalid, err)
	}
	credential, err := p.relyingParty.CreateCredential(passkeyUser{account: account}, state, attestation)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrPasskeyInvalid, err)
	}
	_, err = p.pool.Exec(ctx, `INSERT INTO passkeys (credential_id, account_id, credential) VALUES ($1, $2, $3)`,
		credential.ID, account.ID, credential)
	if postgres.HasErrorCode(err, pgerrcode.UniqueViolation) {
		return fmt.Errorf("%w: the credential is already registered", ErrPasskeyInvalid)
	}
	if postgres.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return ErrSessionInvalid // The account was deleted after the request was authenticated.
	}
	if err != nil {
		return fmt.Errorf("insert passkey: %w", err)
	}
	return nil
}

// BeginLogin returns request options for a discoverable credential. It takes no address, so it reveals no account.
func (p *Passkeys) BeginLogin(ctx context.Context) (Challenge, error) {
	assertion, state, err := p.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return Challenge{}, fmt.Errorf("begin passkey login: %w", err)
	}
	return p.saveCeremony(ctx, nil, state, assertion.Response)
}

// FinishLogin verifies the assertion in credentialJSON and starts a session.
func (p *Passkeys) FinishLogin(ctx context.Context, ceremonyID string, credentialJSON []byte) (session Session, err error) {
	state, err := p.consumeCeremony(ctx, nil, ceremonyID)
	if err != nil {
		return Session{}, err
	}
	assertion, err := protocol.ParseCredentialRequestResponseBytes(credentialJSON)
	if err != nil {
		return Session{}, fmt.Errorf("%w: %w", ErrPasskeyInvalid, err)
	}
	err = pgx.BeginFunc(ctx, p.pool, func(tx pgx.Tx) error {
		account, err := p.verifyAssertion(ctx, tx, state, assertion)
		if err != nil {
			return err
		}
		session, err = StartSession(ctx, tx, account.Email, p.now())
		return err
	})
	return session, err
}

// verifyAssertion checks the signature and stores the credential's new signature counter.
func (p *Passkeys) verifyAssertion(ctx context.Context, tx pgx.Tx, state webauthn.SessionData, assertion *protocol.ParsedCredentialAssertionData) (Account, error) {
	user := passkeyUser{credentials: make(webauthn.Credentials, 1)}
	err := tx.QueryRow(ctx, `
		SELECT a.id, a.email, p.credential FROM passkeys p JOIN accounts a ON a.id = p.account_id
		WHERE p.credential_id = $1 FOR UPDATE`, assertion.RawID).Scan(&user.account.ID, &user.account.Email, &user.credentials[0])
	if errors.Is(err, pgx.ErrNoRows) {
		return Account{}, ErrPasskeyInvalid
	}
	if err != nil {
		return Account{}, fmt.Errorf("select passkey: %w", err)
	}
	findUser := func(_, _ []byte) (webauthn.User, error) { return user, nil }
	credential, err := p.relyingParty.ValidateDiscoverableLogin(findUser, state, assertion)
	if err != nil {
		return Account{}, fmt.Errorf("%w: %w", ErrPasskeyInvalid, err)
	}
	if credential.Authenticator.CloneWarning {
		return Account{}, fmt.Errorf("%w: the signature counter did not increase", ErrPasskeyInvalid)
	}
	if _, err := tx.Exec(ctx, `UPDATE passkeys SET credential = $2 WHERE credential_id = $1`, credential.ID, credential); err != nil {
		return Account{}, fmt.Errorf("update passkey: %w", err)
	}
	return user.account, nil
}

func (p *Passkeys) saveCeremony(ctx context.Context, accountID *uuid.UUID, state *webauthn.SessionData, options any) (Challenge, error) {
	challenge := Challenge{CeremonyID: rand.Text(), Options: options}
	_, err := p.pool.Exec(ctx, `INSERT INTO passkey_ceremonies (id_hash, account_id, state, expires_at) VALUES ($1, $2, $3, $4)`,
		hashSecret(challenge.CeremonyID), accountID, state, p.now().Add(ceremonyLifetime))
	if postgres.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return Challenge{}, ErrSessionInvalid // The account was deleted after the request was authenticated.
	}
	if err != nil {
		return Challenge{}, fmt.Errorf("insert passkey ceremony: %w", err)
	}
	return challenge, nil
}

// consumeCeremony deletes the ceremony as it reads it, so that a challenge cannot be replayed.
func (p *Passkeys) consumeCeremony(ctx context.Context, accountID *uuid.UUID, ceremonyID string) (webauthn.SessionData, error) {
	var state webauthn.SessionData
	err := p.pool.QueryRow(ctx, `
		DELETE FROM passkey_ceremonies WHERE id_hash = $1 AND account_id IS NOT DISTINCT FROM $2 AND expires_at > $3
		RETURNING state`, hashSecret(ceremonyID), accountID, p.now()).Scan(&state)
	if errors.Is(err, pgx.ErrNoRows) {
		return state, ErrPasskeyInvalid
	}
	if err != nil {
		return state, fmt.Errorf("delete passkey ceremony: %w", err)
	}
	return state, nil
}
