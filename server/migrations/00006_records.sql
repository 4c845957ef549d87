-- +goose Up

CREATE TABLE disciplines (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  key text NOT NULL,
  name text NOT NULL,
  name_es text NOT NULL,
  unit text NOT NULL CHECK (unit IN ('seconds', 'meters')),
  lower_is_better boolean NOT NULL,
  training_group training_group NOT NULL,
  has_wind boolean NOT NULL,
  distance_meters double precision,
  plausible_min double precision,
  plausible_max double precision,
  sort_order integer NOT NULL,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, key)
);
CALL enable_club_isolation('disciplines');
CALL enable_change_tracking('disciplines', 'disciplines');

-- In the tables below, changed_at and client_id identify the change that last won the row.
CREATE TABLE events (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('practice', 'meet')),
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at),
  location text NOT NULL,
  miles_from_home numeric(7, 2) CHECK (miles_from_home BETWEEN 0 AND 25000),
  series_id uuid,
  is_cancelled boolean NOT NULL,
  is_hidden boolean NOT NULL,
  changed_at timestamptz NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (club_id, id)
);
-- The predicate keeps foreign key checks on the primary key.
CREATE INDEX ON events (club_id, starts_at) WHERE starts_at IS NOT NULL;
CALL enable_club_isolation('events');
CALL enable_change_tracking('events', 'events');

CREATE TABLE attendance (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  event_id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('present', 'absent', 'late')),
  is_bulk_fill boolean NOT NULL,
  recorded_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, event_id, athlete_id),
  FOREIGN KEY (club_id, event_id) REFERENCES events,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users
);
CREATE INDEX ON attendance (club_id, athlete_id);
CALL enable_club_isolation('attendance');
CALL enable_change_tracking('attendance', 'attendance');

CREATE TABLE marks (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  discipline_id uuid NOT NULL,
  event_id uuid NOT NULL,
  -- Five decimals hold any multiple of a quarter inch exactly.
  value numeric(10, 5) NOT NULL CHECK (value > 0 AND value < 36000),
  wind numeric(3, 1) CHECK (wind BETWEEN -20 AND 20),
  is_hand_timed boolean NOT NULL,
  is_imperial boolean NOT NULL,
  is_pr boolean NOT NULL,
  created_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, athlete_id) REFERENCES users,
  FOREIGN KEY (club_id, discipline_id) REFERENCES disciplines,
  FOREIGN KEY (club_id, event_id) REFERENCES events
);
CREATE INDEX ON marks (club_id, athlete_id, discipline_id);
CREATE UNIQUE INDEX marks_one_pr ON marks (club_id, athlete_id, discipline_id) WHERE is_pr;
CALL enable_club_isolation('marks');
CALL enable_change_tracking('marks', 'marks');

CREATE TABLE practice_notes (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  event_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  changed_at timestamptz NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, event_id, author_id),
  FOREIGN KEY (club_id, event_id) REFERENCES events,
  FOREIGN KEY (club_id, author_id) REFERENCES users
);
CALL enable_club_isolation('practice_notes');
CALL enable_change_tracking('practice_notes', 'notes');

CREATE TABLE stopwatch_sessions (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  coach_id uuid NOT NULL,
  event_id uuid,
  discipline_id uuid,
  title text,
  distance_meters integer,
  mode text NOT NULL CHECK (mode IN ('reps', 'relay')),
  started_at_ms bigint NOT NULL,
  laps jsonb NOT NULL CHECK (jsonb_typeof(laps) = 'array'),
  state text NOT NULL CHECK (state IN ('running', 'stopped', 'saved')),
  changed_at timestamptz NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, coach_id) REFERENCES users,
  FOREIGN KEY (club_id, event_id) REFERENCES events,
  FOREIGN KEY (club_id, discipline_id) REFERENCES disciplines
);
CALL enable_club_isolation('stopwatch_sessions');
CALL enable_change_tracking('stopwatch_sessions', 'stopwatchSessions');

-- The clientId of every change that was not rejected, which makes a replay harmless.
CREATE TABLE applied_changes (
  club_id uuid NOT NULL,
  client_id uuid NOT NULL,
  PRIMARY KEY (club_id, client_id)
);
CALL enable_club_isolation('applied_changes');
