-- +goose Up

CREATE TABLE deletion_receipts (
  club_id uuid NOT NULL,
  id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  requester_id uuid NOT NULL,
  counts jsonb NOT NULL CHECK (jsonb_typeof(counts) = 'array'),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, id),
  UNIQUE (club_id, athlete_id),
  FOREIGN KEY (club_id, athlete_id) REFERENCES users,
  FOREIGN KEY (club_id, requester_id) REFERENCES users
);
CALL enable_club_isolation('deletion_receipts');

-- The guardians who were linked to the child. They may read the receipt.
CREATE TABLE deletion_receipt_guardians (
  club_id uuid NOT NULL,
  guardian_id uuid NOT NULL,
  receipt_id uuid NOT NULL,
  PRIMARY KEY (club_id, guardian_id, receipt_id),
  FOREIGN KEY (club_id, guardian_id) REFERENCES users,
  FOREIGN KEY (club_id, receipt_id) REFERENCES deletion_receipts
);
CALL enable_club_isolation('deletion_receipt_guardians');

-- Keyed hashes of the names and emails of deleted children, by which a roster import flags them.
CREATE TABLE erased_identities (
  club_id uuid NOT NULL REFERENCES clubs,
  identity_hash text NOT NULL,
  PRIMARY KEY (club_id, identity_hash)
);
CALL enable_club_isolation('erased_identities');
