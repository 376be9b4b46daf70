-- +goose Up
-- The status follows from published_at, ends_at, ended_at and the clock.
CREATE TABLE campaigns (
    id                  uuid PRIMARY KEY,
    owner_id            uuid NOT NULL REFERENCES users,
    slug                text NOT NULL UNIQUE CHECK (slug ~ '^[a-z0-9-]{3,40}$'),
    name                text NOT NULL,
    description         text NOT NULL,
    organizer_name      text NOT NULL,
    organizer_type      text NOT NULL CHECK (organizer_type IN ('brand', 'federation', 'venue')),
    cover_image_key     text REFERENCES media,
    pickup_instructions text NOT NULL,
    rules_text          text NOT NULL,
    time_zone           text NOT NULL,
    starts_at           timestamptz NOT NULL,
    ends_at             timestamptz NOT NULL,
    center_lat          double precision NOT NULL CHECK (center_lat BETWEEN -90 AND 90),
    center_lng          double precision NOT NULL CHECK (center_lng BETWEEN -180 AND 180),
    radius_km           double precision NOT NULL CHECK (radius_km > 0),
    area_name           text NOT NULL,
    is_demo             boolean NOT NULL,
    -- Totals of the active drops, stored so that reading a campaign does not scan its drops.
    active_drop_count   integer NOT NULL DEFAULT 0,
    total_coins         integer NOT NULL DEFAULT 0,
    -- Rises with every change of a drop or question, which invalidates cached drop lists.
    drops_version       integer NOT NULL DEFAULT 0,
    published_at        timestamptz,
    ended_at            timestamptz,
    created_at          timestamptz NOT NULL,
    CHECK (ends_at > starts_at)
);
CREATE INDEX ON campaigns (owner_id, created_at);
CREATE UNIQUE INDEX campaigns_single_demo ON campaigns (is_demo) WHERE is_demo;

CREATE TABLE drops (
    id               uuid PRIMARY KEY,
    campaign_id      uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    -- Set on demo drops, which exist for one player only.
    assigned_user_id uuid REFERENCES users,
    kind             text NOT NULL CHECK (kind IN ('collectible', 'quiz', 'showcase', 'moment')),
    title            text NOT NULL,
    lat              double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng              double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radius_m         integer NOT NULL CHECK (radius_m BETWEEN 10 AND 200),
    coins            integer NOT NULL CHECK (coins BETWEEN 1 AND 1000),
    asset_key        text REFERENCES media,
    overlay_key      text REFERENCES media,
    -- Null while the drop is active.
    deactivated_at   timestamptz,
    -- A deleted drop of a published campaign keeps its row, to pay the completions queued on phones.
    deleted_at       timestamptz CHECK (deleted_at IS NULL OR deactivated_at IS NOT NULL),
    created_at       timestamptz NOT NULL
);
CREATE INDEX ON drops (campaign_id, assigned_user_id);
CREATE INDEX ON drops (assigned_user_id) WHERE assigned_user_id IS NOT NULL;

-- What a drop of a published campaign was until an edit, for the completions queued before it.
CREATE TABLE drop_revisions (
    id          uuid PRIMARY KEY,
    drop_id     uuid NOT NULL REFERENCES drops ON DELETE CASCADE,
    kind        text NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    radius_m    integer NOT NULL,
    coins       integer NOT NULL,
    replaced_at timestamptz NOT NULL
);

CREATE INDEX ON drop_revisions (drop_id, replaced_at);

CREATE TABLE quiz_questions (
    id                uuid PRIMARY KEY,
    drop_id           uuid NOT NULL REFERENCES drops ON DELETE CASCADE,
    position          integer NOT NULL CHECK (position BETWEEN 0 AND 9),
    type              text NOT NULL CHECK (type IN ('image_choice', 'hearts', 'stars', 'slider')),
    prompt            text NOT NULL,
    -- [{id, imageKey, label}] for an image choice.
    options           jsonb,
    correct_option_id text,
    slider_min        integer,
    slider_max        integer,
    UNIQUE (drop_id, position),
    CHECK (type <> 'slider' OR slider_min < slider_max)
);

CREATE TABLE rewards (
    id               uuid PRIMARY KEY,
    campaign_id      uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    title            text NOT NULL,
    image_key        text NOT NULL REFERENCES media,
    cost             integer NOT NULL CHECK (cost > 0),
    stock            integer NOT NULL,
    claimed          integer NOT NULL,
    -- Zero means no limit.
    per_player_limit integer NOT NULL CHECK (per_player_limit >= 0),
    expires_at       timestamptz NOT NULL,
    created_at       timestamptz NOT NULL,
    CONSTRAINT rewards_claimed_within_stock CHECK (claimed BETWEEN 0 AND stock)
);
CREATE INDEX ON rewards (campaign_id);

-- The campaign, drop or reward that each Idempotency-Key created.
CREATE TABLE creation_keys (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collection      text NOT NULL,
    idempotency_key text NOT NULL,
    record_id       uuid NOT NULL,
    PRIMARY KEY (user_id, collection, idempotency_key)
);

-- +goose Down
DROP TABLE creation_keys, rewards, quiz_questions, drop_revisions, drops, campaigns;
