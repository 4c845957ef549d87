-- +goose Up

CREATE TABLE sessions (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, user_id) REFERENCES users
);
CREATE INDEX ON sessions (club_id, user_id);
CALL enable_club_isolation('sessions');

-- A new code replaces the user's earlier code of the same purpose only, so a reset
-- request, which needs no session, cannot cancel an invitation.
CREATE TABLE account_codes (
  club_id uuid NOT NULL,
  user_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('shown', 'invitation', 'reset')),
  code_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, user_id, purpose),
  FOREIGN KEY (club_id, user_id) REFERENCES users
);
CALL enable_club_isolation('account_codes');

CREATE TABLE auth_attempts (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('credential', 'reset_mail')),
  attempted_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, user_id) REFERENCES users
);
CREATE INDEX ON auth_attempts (club_id, user_id);
CALL enable_club_isolation('auth_attempts');
