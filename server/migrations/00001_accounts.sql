-- +goose Up
CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    -- Trimmed and lower-cased. Only the built-in admin has none.
    email                text UNIQUE,
    display_name         text NOT NULL,
    locale               text NOT NULL CHECK (locale IN ('en', 'pt')),
    theme                text NOT NULL CHECK (theme IN ('dark', 'light')),
    role                 text NOT NULL CHECK (role IN ('player', 'organizer', 'admin')),
    notify_friend_joined boolean NOT NULL,
    notify_prize_updates boolean NOT NULL,
    notify_reminders     boolean NOT NULL,
    created_at           timestamptz NOT NULL
);

-- The built-in admin owns the demo and the campaigns of deleted accounts.
-- It has no address and no identity, so it cannot sign in.
INSERT INTO users
VALUES ('00000000-0000-4000-8000-000000000001', NULL, 'Perambo', 'en', 'dark', 'admin',
        false, false, false, now());

CREATE TABLE identities (
    provider   text NOT NULL CHECK (provider IN ('email', 'google', 'apple')),
    subject    text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE organizer_applications (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    organization_name text NOT NULL,
    organizer_type    text NOT NULL CHECK (organizer_type IN ('brand', 'federation', 'venue')),
    status            text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'revoked')),
    created_at        timestamptz NOT NULL,
    decided_at        timestamptz
);

CREATE TABLE sign_in_challenges (
    token_hash       bytea PRIMARY KEY,
    code_hash        bytea NOT NULL,
    email            text NOT NULL,
    locale           text NOT NULL CHECK (locale IN ('en', 'pt')),
    wrong_code_count integer NOT NULL,
    expires_at       timestamptz NOT NULL
);
CREATE INDEX ON sign_in_challenges (email);

CREATE TABLE sign_in_nonces (
    nonce_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- A row without a user belongs to a deleted account and waits to be revoked with Apple.
CREATE TABLE apple_grants (
    id                      uuid PRIMARY KEY,
    user_id                 uuid REFERENCES users ON DELETE SET NULL,
    client_id               text NOT NULL,
    encrypted_refresh_token bytea NOT NULL,
    UNIQUE (user_id, client_id)
);

-- Unlogged, so that a stadium counting on one row does not wait for a disk flush per request.
-- A crash of PostgreSQL only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
    key_hash   bytea PRIMARY KEY,
    use_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limits, apple_grants, sign_in_nonces, sign_in_challenges, organizer_applications,
    sessions, identities, users;
