-- +goose Up
-- One row: the time up to which play has been examined for player flags.
CREATE TABLE flag_scans (
    scanned_until timestamptz NOT NULL
);
INSERT INTO flag_scans VALUES ('epoch');

-- Finds who played since the last scan. Entries arrive in time order, so a block-range index
-- suffices, and an insert rarely touches it.
CREATE INDEX coin_entries_by_time ON coin_entries USING brin (created_at) WITH (autosummarize = on);

-- +goose Down
DROP INDEX coin_entries_by_time;
DROP TABLE flag_scans;
