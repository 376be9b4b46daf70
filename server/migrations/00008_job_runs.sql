-- +goose Up
-- When the last successful run of each job started, on any instance.
CREATE TABLE job_runs (
    name       text PRIMARY KEY,
    started_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE job_runs;
