-- Every *_hash column holds a SHA-256 digest, so a copy of the database contains no token.

CREATE TABLE accounts (
    id         uuid        PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text        NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash bytea       PRIMARY KEY,
    account_id uuid        NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- A link exists before its account does, so it holds the address.
CREATE TABLE magic_links (
    token_hash    bytea       PRIMARY KEY,
    email         text        NOT NULL,
    code_hash     bytea       NOT NULL,
    attempt_count integer     NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX magic_links_email ON magic_links (email);

CREATE TABLE passkeys (
    credential_id bytea PRIMARY KEY,
    account_id    uuid  NOT NULL REFERENCES accounts ON DELETE CASCADE,
    credential    jsonb NOT NULL
);
CREATE INDEX passkeys_account_id ON passkeys (account_id);

-- The state between the two requests of a WebAuthn ceremony. account_id is null for a login.
CREATE TABLE passkey_ceremonies (
    id_hash    bytea       PRIMARY KEY,
    account_id uuid        REFERENCES accounts ON DELETE CASCADE,
    state      jsonb       NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash      bytea       PRIMARY KEY,
    request_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);
