-- +goose Up
-- A row sets the goal from its week until the league's next row.
CREATE TABLE league_goals (
    league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    week_key  text COLLATE "C" NOT NULL,
    goal      integer NOT NULL,
    PRIMARY KEY (league_id, week_key)
);

CREATE TABLE goal_announcements (
    league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users,
    week_key  text COLLATE "C" NOT NULL,
    PRIMARY KEY (league_id, user_id, week_key)
);

CREATE TABLE sessions (
    id                     uuid PRIMARY KEY,
    league_id              uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    user_id                uuid NOT NULL REFERENCES users,
    client_id              uuid NOT NULL,
    kind                   text,
    state                  text NOT NULL CHECK (state IN
        ('open', 'requested', 'submitted', 'approved', 'rejected', 'missed', 'unchallenged')),
    week_key               text COLLATE "C" NOT NULL,
    is_extra               boolean NOT NULL,
    reminded               boolean NOT NULL,
    abandoned              boolean NOT NULL,
    started_at             timestamptz NOT NULL,
    request_window_ends_at timestamptz NOT NULL,
    due_at                 timestamptz,
    UNIQUE (user_id, league_id, client_id)
);
CREATE UNIQUE INDEX sessions_one_active_per_user ON sessions (user_id) WHERE state IN ('open', 'requested');
CREATE INDEX ON sessions (league_id, week_key);
CREATE INDEX ON sessions (league_id, due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON sessions (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE selfie_requests (
    id            uuid PRIMARY KEY,
    session_id    uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    requester_ids jsonb NOT NULL,
    created_at    timestamptz NOT NULL,
    deadline_at   timestamptz NOT NULL
);

CREATE TABLE selfies (
    id               uuid PRIMARY KEY,
    session_id       uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    user_id          uuid NOT NULL REFERENCES users,
    image_id         uuid NOT NULL UNIQUE REFERENCES images ON DELETE CASCADE,
    camera           text NOT NULL CHECK (camera IN ('front', 'rear')),
    reviewed_by      uuid REFERENCES users,
    rejection_reason text CHECK (char_length(rejection_reason) <= 200),
    hidden           boolean NOT NULL,
    captured_at      timestamptz NOT NULL,
    uploaded_at      timestamptz NOT NULL
);
CREATE INDEX ON selfies (user_id, uploaded_at, id);

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    selfie_id  uuid NOT NULL REFERENCES selfies ON DELETE CASCADE,
    league_id  uuid NOT NULL,
    user_id    uuid NOT NULL REFERENCES users,
    client_id  uuid NOT NULL,
    text       text NOT NULL CHECK (char_length(text) <= 500),
    deleted    boolean NOT NULL,
    hidden     boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (selfie_id, user_id, client_id)
);
CREATE INDEX ON comments (selfie_id, created_at, id);
