-- Fills the database's one league, which has UTC Monday weeks, with weekCount weeks
-- from firstDay: four workouts per member and week, one with an approved selfie
-- and a comment, and a goal that is set anew every fourth week.
WITH workouts AS MATERIALIZED (
    SELECT league_id, user_id, day_index = 0 AS has_selfie, started_at, to_char(started_at AT TIME ZONE 'UTC', 'IYYY-"W"IW') AS week_key,
        gen_random_uuid() AS session_id, gen_random_uuid() AS request_id, gen_random_uuid() AS selfie_id, week_index
    FROM memberships, generate_series(0, CAST(@weekCount AS integer) - 1) week_index, generate_series(0, 3) day_index,
        LATERAL (SELECT CAST(@firstDay AS timestamptz) + (week_index * 7 + day_index) * interval '24 hours' AS started_at) times
    ORDER BY started_at
), checked AS (
    SELECT * FROM workouts WHERE has_selfie
), inserted_sessions AS (
    INSERT INTO sessions (id, league_id, user_id, client_id, state, week_key, is_extra, reminded, abandoned, started_at, request_window_ends_at)
    SELECT session_id, league_id, user_id, session_id, CASE WHEN has_selfie THEN 'approved' ELSE 'unchallenged' END,
        week_key, false, false, false, started_at, started_at + interval '30 minutes'
    FROM workouts
), inserted_requests AS (
    INSERT INTO selfie_requests (id, session_id, requester_ids, created_at, deadline_at)
    SELECT request_id, session_id, (SELECT jsonb_build_array(owner_id) FROM leagues), started_at, started_at + interval '15 minutes'
    FROM checked
), inserted_images AS (
    INSERT INTO images (id, owner_id, league_id, purpose, width, height, created_at)
    SELECT selfie_id, user_id, league_id, 'selfie', 1200, 1600, started_at FROM checked
), inserted_selfies AS (
    INSERT INTO selfies (id, session_id, user_id, image_id, camera, hidden, captured_at, uploaded_at)
    SELECT selfie_id, session_id, user_id, selfie_id, 'front', false, started_at, started_at FROM checked
), inserted_comments AS (
    INSERT INTO comments (id, selfie_id, league_id, user_id, client_id, text, deleted, hidden, created_at)
    SELECT selfie_id, selfie_id, league_id, user_id, selfie_id, 'Done', false, false, started_at FROM checked
), inserted_goals AS (
    INSERT INTO league_goals (league_id, week_key, goal)
    SELECT DISTINCT league_id, week_key, 3 + week_index / 4 % 2 FROM checked WHERE week_index % 4 = 1
), inserted_events AS (
    INSERT INTO league_events (league_id, sequence, type, actor_id, ref_id, created_at)
    SELECT league_id, (SELECT last_sequence FROM leagues) + row_number() OVER (ORDER BY started_at), type, user_id, ref_id, started_at
    FROM (
        SELECT league_id, user_id, started_at, 'session.started' AS type, session_id AS ref_id FROM workouts
        UNION ALL SELECT league_id, user_id, started_at, 'selfie.approved', selfie_id FROM checked
    ) events
    RETURNING sequence
)
UPDATE leagues SET last_sequence = (SELECT max(sequence) FROM inserted_events)
