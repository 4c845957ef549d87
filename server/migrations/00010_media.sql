-- +goose Up

CREATE TABLE media_files (
  club_id uuid NOT NULL,
  -- The storageKey of the API. The objects are stored under "<club_id>/<id>/".
  id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  state text NOT NULL CHECK (state IN ('processing', 'ready', 'failed')),
  -- Set once a post or a clip refers to the row. From then on that item decides who may read it.
  is_attached boolean NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  duration_ms integer NOT NULL,
  frame_rate integer NOT NULL,
  frame_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, uploader_id) REFERENCES users
);
CALL enable_club_isolation('media_files');
