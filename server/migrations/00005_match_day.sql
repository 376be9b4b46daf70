-- +goose Up
CREATE TABLE staff_members (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    campaign_id uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, campaign_id)
);
CREATE INDEX ON staff_members (campaign_id);

CREATE TABLE staff_invitations (
    id          uuid PRIMARY KEY,
    campaign_id uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    token_hash  bytea NOT NULL UNIQUE,
    accepted_by uuid REFERENCES users ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX ON staff_invitations (campaign_id);

CREATE TABLE drop_imports (
    campaign_id     uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    idempotency_key text NOT NULL,
    imported_count  integer NOT NULL,
    skipped_count   integer NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (campaign_id, idempotency_key)
);

-- The evidence holds no position.
CREATE TABLE player_flags (
    id                 uuid PRIMARY KEY,
    membership_id      uuid NOT NULL REFERENCES memberships,
    kind               text NOT NULL CHECK (kind IN ('impossible_travel', 'referral_burst')),
    distance_m         double precision,
    duration_s         double precision,
    idle_invitee_count integer,
    created_at         timestamptz NOT NULL,
    dismissed_at       timestamptz,
    UNIQUE (membership_id, kind)
);
CREATE INDEX ON player_flags (created_at, id) WHERE dismissed_at IS NULL;

-- +goose Down
DROP TABLE player_flags, drop_imports, staff_invitations, staff_members;
