-- +goose Up

CREATE TABLE tombstones (
  club_id uuid NOT NULL REFERENCES clubs,
  -- The table's name in the sync protocol.
  table_name text NOT NULL,
  row_id uuid NOT NULL,
  change_seq bigint NOT NULL DEFAULT current_change_seq(),
  -- The next three columns describe the delete, and decide its conflict with a late edit.
  changed_at timestamptz NOT NULL DEFAULT now(),
  client_id uuid NOT NULL DEFAULT gen_random_uuid(),
  is_bulk_fill boolean NOT NULL DEFAULT false,
  PRIMARY KEY (club_id, table_name, row_id)
);
-- The predicate, which is always true, limits the index to queries on change_seq. The planner would
-- otherwise use it for lookups by id and foreign key checks, each of which then scans the whole club.
CREATE INDEX ON tombstones (club_id, change_seq, row_id) WHERE change_seq IS NOT NULL;
CALL enable_club_isolation('tombstones');

-- +goose StatementBegin
CREATE FUNCTION set_change_seq() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_seq = current_change_seq();
  RETURN NEW;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION insert_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tombstones (club_id, table_name, row_id)
  SELECT club_id, TG_ARGV[0], id FROM deleted_rows
  ON CONFLICT (club_id, table_name, row_id)
  DO UPDATE SET change_seq = excluded.change_seq, changed_at = excluded.changed_at;
  RETURN NULL;
END $$;
-- +goose StatementEnd

-- Makes every insert, update and delete on target visible to the pull. A write outside
-- RunInClubWriteTx has no change counter and fails the NOT NULL constraint of change_seq.
-- +goose StatementBegin
CREATE PROCEDURE enable_change_tracking(target regclass, sync_table_name text)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ADD change_seq bigint NOT NULL DEFAULT current_change_seq()', target);
  EXECUTE format('CREATE INDEX ON %s (club_id, change_seq, id) WHERE change_seq IS NOT NULL', target);
  EXECUTE format(
    'CREATE TRIGGER set_change_seq BEFORE UPDATE ON %s FOR EACH ROW EXECUTE FUNCTION set_change_seq()',
    target);
  EXECUTE format(
    'CREATE TRIGGER insert_tombstones AFTER DELETE ON %s REFERENCING OLD TABLE AS deleted_rows
       FOR EACH STATEMENT EXECUTE FUNCTION insert_tombstones(%L)',
    target, sync_table_name);
END $$;
-- +goose StatementEnd
