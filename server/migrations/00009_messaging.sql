-- +goose Up

CREATE TABLE messages (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  author_id uuid NOT NULL,
  -- NULL addresses the whole club.
  recipient_id uuid,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  reminded_at timestamptz,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, author_id) REFERENCES users,
  FOREIGN KEY (club_id, recipient_id) REFERENCES users
);
CREATE INDEX ON messages (club_id, created_at, id);
CREATE INDEX ON messages (club_id, recipient_id);
CALL enable_club_isolation('messages');

CREATE TABLE polls (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  message_id uuid NOT NULL,
  options jsonb NOT NULL CHECK (jsonb_array_length(options) BETWEEN 2 AND 6),
  closes_at timestamptz,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, message_id),
  FOREIGN KEY (club_id, message_id) REFERENCES messages ON DELETE CASCADE
);
CALL enable_club_isolation('polls');

-- A vote or a receipt belongs to athlete_id. actor_id is the athlete or the guardian who made it.
CREATE TABLE votes (
  club_id uuid NOT NULL,
  poll_id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  option_index integer NOT NULL CHECK (option_index BETWEEN 0 AND 5),
  voted_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, poll_id, athlete_id),
  FOREIGN KEY (club_id, poll_id) REFERENCES polls ON DELETE CASCADE,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users,
  FOREIGN KEY (club_id, actor_id) REFERENCES users
);
CALL enable_club_isolation('votes');

CREATE TABLE read_receipts (
  club_id uuid NOT NULL,
  message_id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, message_id, athlete_id),
  FOREIGN KEY (club_id, message_id) REFERENCES messages ON DELETE CASCADE,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users,
  FOREIGN KEY (club_id, actor_id) REFERENCES users
);
CALL enable_club_isolation('read_receipts');

-- The athletes in whose Locker a message appears. A new athlete also gets the club messages of the
-- 14 days before joining and the polls that were open then, but not the club's whole history.
-- The planner inlines the function, so a caller's conditions use the indexes.
CREATE FUNCTION list_message_recipients() RETURNS TABLE (message_id uuid, athlete_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT id, recipient_id FROM messages WHERE recipient_id IS NOT NULL
  UNION ALL
  SELECT m.id, u.id
  FROM messages m JOIN users u ON u.role = 'athlete' AND u.archived_at IS NULL
  WHERE m.recipient_id IS NULL AND (
    u.created_at < m.created_at + interval '14 days'
    OR u.created_at < (SELECT coalesce(p.closes_at, 'infinity') FROM polls p WHERE p.message_id = m.id))
$$;

-- Removes case and accents for searching.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g'));
