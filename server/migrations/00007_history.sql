-- +goose Up
CREATE TABLE away_weeks (
    league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
    week_key  text COLLATE "C" NOT NULL,
    user_id   uuid NOT NULL REFERENCES users,
    PRIMARY KEY (league_id, week_key, user_id)
);

-- Each member's totals over the weeks before week_key. A row is derived from the
-- other tables, so deleting it changes the cost of a read and not its result.
CREATE TABLE history_checkpoints (
    league_id      uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
    week_key       text COLLATE "C" NOT NULL,
    totals_by_user jsonb NOT NULL
);

CREATE INDEX league_events_joins ON league_events (league_id, sequence) WHERE type = 'member.joined';
