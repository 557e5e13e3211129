-- +goose Up
CREATE TABLE users (
    id                      uuid PRIMARY KEY,
    display_name            text NOT NULL CHECK (char_length(display_name) <= 30),
    avatar_image_id         uuid,
    last_seen_intro_version text NOT NULL,
    workout_notif           boolean NOT NULL,
    visibility_version      bigint NOT NULL,
    suspended               boolean NOT NULL,
    deleted                 boolean NOT NULL,
    created_at              timestamptz NOT NULL
);

CREATE TABLE identities (
    provider_id text NOT NULL,
    subject     text NOT NULL,
    user_id     uuid NOT NULL UNIQUE REFERENCES users,
    PRIMARY KEY (provider_id, subject)
);

CREATE TABLE auth_sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);
CREATE INDEX ON auth_sessions (expires_at);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (blocker_id, blocked_id)
);

CREATE TABLE leagues (
    id                uuid PRIMARY KEY,
    name              text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    owner_id          uuid NOT NULL REFERENCES users,
    weekly_goal       integer NOT NULL CHECK (weekly_goal BETWEEN 1 AND 7),
    allow_extra       boolean NOT NULL,
    week_start_day    integer NOT NULL CHECK (week_start_day BETWEEN 0 AND 6),
    timezone          text NOT NULL,
    invite_code       text NOT NULL UNIQUE,
    invite_expires_at timestamptz NOT NULL,
    member_limit      integer NOT NULL,
    last_sequence     bigint NOT NULL,
    created_at        timestamptz NOT NULL
);

CREATE TABLE memberships (
    league_id            uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    user_id              uuid NOT NULL REFERENCES users,
    status               text NOT NULL CHECK (status IN ('active', 'left', 'removed')),
    joined_at            timestamptz NOT NULL,
    chat_alert_mode      text NOT NULL CHECK (chat_alert_mode IN ('all', 'mentions', 'muted')),
    last_read_sequence   bigint NOT NULL,
    last_read_message_at timestamptz,
    PRIMARY KEY (league_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE invite_failures (
    user_id    uuid NOT NULL REFERENCES users,
    address    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON invite_failures (user_id);
CREATE INDEX ON invite_failures (address);

CREATE TABLE league_events (
    league_id  uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    sequence   bigint NOT NULL,
    type       text NOT NULL,
    actor_id   uuid,
    ref_id     uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (league_id, sequence)
);
CREATE INDEX league_events_activity ON league_events (league_id, created_at, sequence)
    WHERE type IN ('session.started', 'request.created', 'selfie.approved', 'member.joined', 'goal.met');

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    league_id   uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    target_type text NOT NULL CHECK (target_type IN ('selfie', 'comment', 'message', 'member')),
    target_id   uuid NOT NULL,
    reason      text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'other')),
    note        text CHECK (char_length(note) <= 500),
    status      text NOT NULL CHECK (status IN ('open', 'actioned', 'dismissed')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON reports (reporter_id, target_id);
CREATE INDEX ON reports (league_id);
