-- +goose Up

CREATE DOMAIN training_group AS text
  CHECK (VALUE IN ('sprints', 'hurdles', 'distance', 'jumps', 'throws', 'relays'));

CREATE TABLE seasons (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  name text NOT NULL,
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  PRIMARY KEY (club_id, id)
);
CALL enable_club_isolation('seasons');
CALL enable_change_tracking('seasons', 'seasons');

CREATE TABLE visibility_rules (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  resource text NOT NULL CHECK (resource IN ('marks', 'attendance', 'clips', 'leaderboards')),
  roles jsonb NOT NULL CHECK (jsonb_typeof(roles) = 'array'),
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, resource)
);
CALL enable_club_isolation('visibility_rules');
CALL enable_change_tracking('visibility_rules', 'visibility');

CREATE TABLE users (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'coach', 'athlete', 'guardian')),
  name text NOT NULL,
  -- Stored in lower case: under row-level security, lower(email) cannot use an index.
  email text,
  locale text NOT NULL CHECK (locale IN ('en', 'es')),
  training_group training_group,
  password_hash text,
  archived_at timestamptz,
  -- Set when a guardian has deleted the child's data. Such a row can never be restored.
  erased_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (club_id, id),
  CONSTRAINT users_erased_check CHECK (
    erased_at IS NULL
    OR (archived_at IS NOT NULL AND name = '' AND email IS NULL AND password_hash IS NULL))
);
-- A partial index cannot be chosen for a foreign key check, which would scan the whole club in it.
CREATE UNIQUE INDEX users_email_key ON users (club_id, email) WHERE email IS NOT NULL;
CREATE INDEX ON users (email);
CALL enable_club_isolation('users');
CALL enable_change_tracking('users', 'members');

CREATE POLICY directory_lookup ON users FOR SELECT TO splitline_directory
  USING (current_user = 'splitline_directory');
GRANT SELECT (club_id, email) ON users TO splitline_directory;

CREATE FUNCTION find_club_ids_by_email(user_email text) RETURNS SETOF uuid
  LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
  AS 'SELECT club_id FROM users WHERE email = user_email ORDER BY club_id';
REVOKE ALL ON FUNCTION find_club_ids_by_email FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_club_ids_by_email TO splitline_app;
ALTER FUNCTION find_club_ids_by_email OWNER TO splitline_directory;

CREATE TABLE guardian_links (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  guardian_id uuid NOT NULL,
  athlete_id uuid NOT NULL CHECK (athlete_id <> guardian_id),
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, guardian_id, athlete_id),
  FOREIGN KEY (club_id, guardian_id) REFERENCES users,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users
);
CREATE INDEX ON guardian_links (club_id, athlete_id);
CALL enable_club_isolation('guardian_links');
CALL enable_change_tracking('guardian_links', 'guardianLinks');
