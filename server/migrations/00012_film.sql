-- +goose Up

CREATE TABLE clips (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  -- The athlete whom the clip shows. A tag gives no access; a share does.
  athlete_id uuid,
  media_id uuid NOT NULL,
  title text NOT NULL,
  is_composite boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, media_id),
  FOREIGN KEY (club_id, owner_id) REFERENCES users,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users,
  FOREIGN KEY (club_id, media_id) REFERENCES media_files
);
CREATE INDEX ON clips (club_id, created_at, id);
CREATE INDEX ON clips (club_id, athlete_id);
CALL enable_club_isolation('clips');

CREATE TABLE clip_shares (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  clip_id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  -- The athlete, or the guardian who opened the clip for the athlete.
  reader_id uuid,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, clip_id, athlete_id),
  FOREIGN KEY (club_id, clip_id) REFERENCES clips ON DELETE CASCADE,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users,
  FOREIGN KEY (club_id, reader_id) REFERENCES users
);
CREATE INDEX ON clip_shares (club_id, athlete_id);
CALL enable_club_isolation('clip_shares');

-- A row outlives its source clip, so that a child's deletion still finds the composite.
CREATE TABLE composite_sources (
  club_id uuid NOT NULL,
  composite_id uuid NOT NULL,
  source_index integer NOT NULL CHECK (source_index IN (0, 1)),
  source_clip_id uuid NOT NULL,
  source_created_at timestamptz NOT NULL,
  -- Set when the source clip is deleted: the athlete to whom it belonged at that time.
  athlete_id uuid,
  PRIMARY KEY (club_id, composite_id, source_index),
  FOREIGN KEY (club_id, composite_id) REFERENCES clips ON DELETE CASCADE,
  FOREIGN KEY (club_id, athlete_id) REFERENCES users
);
CREATE INDEX ON composite_sources (club_id, source_clip_id);
CALL enable_club_isolation('composite_sources');

CREATE TABLE annotations (
  club_id uuid NOT NULL,
  clip_id uuid NOT NULL,
  id uuid NOT NULL,
  at_ms integer NOT NULL CHECK (at_ms >= 0),
  shape text NOT NULL CHECK (shape IN ('line', 'arrow', 'circle', 'text')),
  points jsonb NOT NULL,
  color text NOT NULL,
  text text CHECK ((text IS NOT NULL) = (shape = 'text')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, clip_id, id),
  FOREIGN KEY (club_id, clip_id) REFERENCES clips ON DELETE CASCADE
);
CALL enable_club_isolation('annotations');

CREATE TABLE render_jobs (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  requester_id uuid NOT NULL,
  clip_a_id uuid NOT NULL,
  clip_b_id uuid NOT NULL,
  offset_ms integer NOT NULL,
  layout text NOT NULL CHECK (layout IN ('sideBySide', 'stacked')),
  -- The alignment and the annotations of each clip when the job was requested.
  panes jsonb NOT NULL,
  state text NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed')),
  progress double precision NOT NULL,
  failure_code text CHECK ((failure_code IS NOT NULL) = (state = 'failed')),
  -- Incremented each time a worker takes the job. A worker with an older value has lost it.
  attempt_number integer NOT NULL,
  output_clip_id uuid CHECK ((output_clip_id IS NOT NULL) = (state = 'done')),
  -- Orders the queue. A retry sets it again.
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, requester_id) REFERENCES users,
  FOREIGN KEY (club_id, clip_a_id) REFERENCES clips ON DELETE CASCADE,
  FOREIGN KEY (club_id, clip_b_id) REFERENCES clips ON DELETE CASCADE,
  FOREIGN KEY (club_id, output_clip_id) REFERENCES clips ON DELETE CASCADE
);
CREATE INDEX ON render_jobs (club_id, created_at, id);
CREATE INDEX ON render_jobs (club_id, state);
CALL enable_club_isolation('render_jobs');
