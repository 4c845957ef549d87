-- +goose Up

-- One row per signed-in device that accepts pushes. It ends with its session.
CREATE TABLE push_registrations (
  club_id uuid NOT NULL,
  session_id uuid NOT NULL,
  token text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  categories jsonb NOT NULL CHECK (jsonb_typeof(categories) = 'array'),
  PRIMARY KEY (club_id, session_id),
  FOREIGN KEY (club_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CALL enable_club_isolation('push_registrations');

-- A push that the gateway has not accepted yet. Deleting the row cancels it.
CREATE TABLE queued_pushes (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  category text NOT NULL CHECK (category IN ('announcements', 'results', 'messages')),
  screen text NOT NULL,
  item_id uuid NOT NULL,
  -- The athlete whom the push is about.
  athlete_id uuid,
  -- The visibility resource that a recipient must be able to see, or ''.
  resource text NOT NULL,
  texts jsonb NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, athlete_id) REFERENCES users
);
CALL enable_club_isolation('queued_pushes');

CREATE TABLE queued_push_recipients (
  club_id uuid NOT NULL,
  push_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (club_id, push_id, user_id),
  FOREIGN KEY (club_id, push_id) REFERENCES queued_pushes ON DELETE CASCADE,
  FOREIGN KEY (club_id, user_id) REFERENCES users
);
CALL enable_club_isolation('queued_push_recipients');

-- The two tables below collect changes for a few seconds, so that one push covers many of them and
-- an undone change sends none. batch_id names the job that takes the row.
CREATE TABLE pending_results (
  club_id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  -- May name marks that have been deleted since.
  mark_ids uuid[] NOT NULL,
  PRIMARY KEY (club_id, athlete_id),
  FOREIGN KEY (club_id, athlete_id) REFERENCES users
);
CALL enable_club_isolation('pending_results');

CREATE TABLE pending_event_changes (
  club_id uuid NOT NULL,
  event_id uuid NOT NULL,
  editor_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  -- The event as members last knew it, or NULL for a new event.
  previous jsonb,
  PRIMARY KEY (club_id, event_id),
  FOREIGN KEY (club_id, event_id) REFERENCES events,
  FOREIGN KEY (club_id, editor_id) REFERENCES users
);
CALL enable_club_isolation('pending_event_changes');
