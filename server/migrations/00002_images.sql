-- +goose Up
CREATE TABLE images (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    league_id  uuid REFERENCES leagues ON DELETE CASCADE,
    purpose    text NOT NULL CHECK (purpose IN ('avatar', 'selfie', 'chat')),
    width      integer NOT NULL,
    height     integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON images (owner_id);
CREATE INDEX ON images (league_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_image_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id);

CREATE TABLE file_deletions (
    image_id uuid PRIMARY KEY,
    due_at   timestamptz NOT NULL
);
CREATE INDEX ON file_deletions (due_at);

-- Deleting an image row, directly or by cascade, queues its files for deletion
-- in the same transaction, so a crash cannot leave them behind.
-- +goose StatementBegin
CREATE FUNCTION queue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_deletions (image_id, due_at) VALUES (OLD.id, 'epoch');
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER queue_file_deletion AFTER DELETE ON images
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion();
