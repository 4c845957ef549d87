-- +goose Up

CREATE TABLE signup_slots (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  event_id uuid NOT NULL,
  label text NOT NULL,
  sort_order integer NOT NULL,
  -- NULL while the slot is open.
  user_id uuid,
  PRIMARY KEY (club_id, id),
  FOREIGN KEY (club_id, event_id) REFERENCES events,
  FOREIGN KEY (club_id, user_id) REFERENCES users
);
CREATE INDEX ON signup_slots (club_id, event_id);
CREATE INDEX ON signup_slots (club_id, user_id);
CALL enable_club_isolation('signup_slots');
