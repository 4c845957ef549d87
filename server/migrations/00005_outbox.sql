-- +goose Up

CREATE TABLE outbox_jobs (
  club_id uuid NOT NULL REFERENCES clubs,
  id uuid NOT NULL,
  kind text NOT NULL,
  queue text NOT NULL,
  payload jsonb NOT NULL,
  -- Incremented each time the row is enqueued. A task with an older value is stale.
  lease_number integer NOT NULL DEFAULT 0,
  failure_count integer NOT NULL DEFAULT 0,
  -- The time of the next delivery: the start time, a retry time or the end of a lease.
  due_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (club_id, id)
);
CREATE INDEX ON outbox_jobs (due_at);
CALL enable_club_isolation('outbox_jobs');

CREATE POLICY directory_lookup ON outbox_jobs FOR SELECT TO splitline_directory
  USING (current_user = 'splitline_directory');
GRANT SELECT (club_id, due_at) ON outbox_jobs TO splitline_directory;

CREATE FUNCTION find_club_ids_with_due_jobs() RETURNS SETOF uuid
  LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
  AS 'SELECT DISTINCT club_id FROM outbox_jobs WHERE due_at <= now()';
REVOKE ALL ON FUNCTION find_club_ids_with_due_jobs FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_club_ids_with_due_jobs TO splitline_app;
ALTER FUNCTION find_club_ids_with_due_jobs OWNER TO splitline_directory;
