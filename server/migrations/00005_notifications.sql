-- +goose Up
-- Sign-out, suspension and account deletion remove a device with its session.
CREATE TABLE devices (
    auth_session_id uuid PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users,
    token           text NOT NULL UNIQUE,
    registered_at   timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);

-- The sequence of the last event whose notifications have been dispatched.
CREATE TABLE notification_cursors (
    league_id uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
    sequence  bigint NOT NULL
);

-- Pushes that the push service has not accepted yet. Targets hold ids only.
CREATE TABLE push_batches (
    id            uuid PRIMARY KEY,
    league_id     uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    targets       jsonb NOT NULL,
    failure_count integer NOT NULL,
    leased        boolean NOT NULL,
    due_at        timestamptz NOT NULL
);
CREATE INDEX ON push_batches (due_at);

CREATE INDEX league_events_workout_notifications ON league_events (league_id, created_at)
    WHERE type IN ('session.started', 'request.created', 'request.reminder',
        'selfie.submitted', 'selfie.approved', 'selfie.rejected', 'comment.created');
