CREATE TABLE shares (
    id         text        PRIMARY KEY,
    account_id uuid        NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    ended_at   timestamptz,
    end_reason text        CHECK (end_reason IN ('arrived', 'ended', 'abandoned', 'expired', 'revoked')),
    -- These four are set to null 24 hours after the end. The row remains, so that the link still explains itself.
    walk_id        text,
    watcher_labels text[],
    display_name   text,
    polyline       text,
    CHECK ((ended_at IS NULL) = (end_reason IS NULL))
);
CREATE INDEX shares_account_id ON shares (account_id);
CREATE INDEX shares_live_expires_at ON shares (expires_at) WHERE ended_at IS NULL;
CREATE INDEX shares_ended_at ON shares (ended_at);

CREATE TABLE pings (
    share_id text             NOT NULL REFERENCES shares ON DELETE CASCADE,
    ts       timestamptz      NOT NULL,
    lat      double precision NOT NULL,
    lng      double precision NOT NULL,
    status   text             NOT NULL,
    PRIMARY KEY (share_id, ts)
);

-- Triggers feed the relay of every replica. They fire on commit, and also for the cascade of an account deletion.
CREATE FUNCTION notify_share_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('share_events', json_build_object('shareId', OLD.id)::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_share_change AFTER UPDATE OR DELETE ON shares
    FOR EACH ROW WHEN (OLD.ended_at IS NULL) EXECUTE FUNCTION notify_share_change();

CREATE FUNCTION notify_ping() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('share_events', json_build_object(
        'shareId', NEW.share_id,
        'ping', json_build_object('lat', NEW.lat, 'lng', NEW.lng, 'ts', NEW.ts, 'status', NEW.status))::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_ping AFTER INSERT ON pings FOR EACH ROW EXECUTE FUNCTION notify_ping();
