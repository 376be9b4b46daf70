-- +goose Up
CREATE TABLE media (
    key          text PRIMARY KEY,
    -- Null for bundled pictures and for the files of a deleted account.
    owner_id     uuid REFERENCES users ON DELETE SET NULL,
    purpose      text NOT NULL CHECK (purpose IN ('model', 'image', 'moment')),
    content_type text NOT NULL,
    byte_count   integer NOT NULL CHECK (byte_count > 0),
    bounding_box jsonb CHECK ((bounding_box IS NOT NULL) = (purpose = 'model')),
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);

-- +goose Down
DROP TABLE media;
