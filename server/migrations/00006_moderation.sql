-- +goose Up
-- A report outlives its league, so that emptying the league does not escape it.
ALTER TABLE reports
    ADD author_id uuid NOT NULL REFERENCES users,
    ADD text_copy text NOT NULL,
    ALTER league_id DROP NOT NULL,
    DROP CONSTRAINT reports_league_id_fkey,
    ADD FOREIGN KEY (league_id) REFERENCES leagues ON DELETE SET NULL;
CREATE INDEX ON reports (created_at, id);
CREATE INDEX ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX ON reports (author_id);

CREATE TABLE audit_entries (
    id              uuid PRIMARY KEY,
    moderator_email text NOT NULL,
    action          text NOT NULL CHECK (action IN ('hide', 'restore', 'suspend', 'reinstate', 'dismiss', 'delete')),
    user_id         uuid NOT NULL REFERENCES users,
    report_id       uuid REFERENCES reports,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (created_at, id);
CREATE INDEX ON audit_entries (report_id);

CREATE TABLE console_sessions (
    token_hash bytea PRIMARY KEY,
    email      text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE outbox_jobs (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL,
    payload       jsonb NOT NULL,
    attempt_count integer NOT NULL,
    due_at        timestamptz NOT NULL
);
CREATE INDEX ON outbox_jobs (kind, due_at);

ALTER TABLE identities ADD apple_grant jsonb;
CREATE INDEX ON users (id) WHERE suspended;
