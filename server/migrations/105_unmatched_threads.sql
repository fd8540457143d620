-- The thread of a match that was ended takes no messages, until its members match again.
ALTER TABLE threads ADD COLUMN is_unmatched boolean NOT NULL DEFAULT false;
