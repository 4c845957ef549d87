-- +goose Up

CREATE TABLE posts (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  is_announcement boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, author_id) REFERENCES users
);
CREATE INDEX ON posts (club_id, created_at, id);
CALL enable_club_isolation('posts');

CREATE TABLE post_attachments (
  club_id uuid NOT NULL,
  post_id uuid NOT NULL,
  position integer NOT NULL,
  media_id uuid NOT NULL,
  PRIMARY KEY (club_id, post_id, position),
  UNIQUE (club_id, media_id),
  FOREIGN KEY (club_id, post_id) REFERENCES posts ON DELETE CASCADE,
  FOREIGN KEY (club_id, media_id) REFERENCES media_files
);
CALL enable_club_isolation('post_attachments');

CREATE TABLE reactions (
  club_id uuid NOT NULL,
  post_id uuid NOT NULL,
  user_id uuid NOT NULL,
  emoji text NOT NULL CHECK (emoji IN ('flame', 'clap', 'heart')),
  PRIMARY KEY (club_id, post_id, user_id, emoji),
  FOREIGN KEY (club_id, post_id) REFERENCES posts ON DELETE CASCADE,
  FOREIGN KEY (club_id, user_id) REFERENCES users
);
CALL enable_club_isolation('reactions');

CREATE TABLE replies (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  post_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, post_id) REFERENCES posts ON DELETE CASCADE,
  FOREIGN KEY (club_id, author_id) REFERENCES users
);
CREATE INDEX ON replies (club_id, post_id, created_at, id);
CALL enable_club_isolation('replies');

-- A row is an open report. Staff settle it by deleting either the row or its reply.
CREATE TABLE reply_reports (
  club_id uuid NOT NULL,
  reply_id uuid NOT NULL,
  reporter_id uuid NOT NULL,
  PRIMARY KEY (club_id, reply_id, reporter_id),
  FOREIGN KEY (club_id, reply_id) REFERENCES replies ON DELETE CASCADE,
  FOREIGN KEY (club_id, reporter_id) REFERENCES users
);
CALL enable_club_isolation('reply_reports');
