DROP TABLE rate_limits, passkey_ceremonies, passkeys, magic_links, sessions, accounts;
