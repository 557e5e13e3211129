-- +goose Up
CREATE TABLE messages (
    id          uuid PRIMARY KEY,
    league_id   uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    sequence    bigint NOT NULL,
    sender_id   uuid NOT NULL REFERENCES users,
    client_id   uuid NOT NULL,
    text        text NOT NULL CHECK (char_length(text) <= 2000),
    image_id    uuid REFERENCES images ON DELETE SET NULL,
    reply_to_id uuid,
    mentions    jsonb NOT NULL,
    deleted     boolean NOT NULL,
    hidden      boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (league_id, sequence),
    UNIQUE (league_id, sender_id, client_id)
);
CREATE UNIQUE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE reactions (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    emoji      text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (message_id, emoji, user_id)
);
CREATE INDEX ON reactions (user_id);

-- Chat images that no message has claimed yet.
CREATE TABLE unattached_images (
    image_id   uuid PRIMARY KEY REFERENCES images ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON unattached_images (expires_at);

CREATE INDEX ON reports (target_id);
