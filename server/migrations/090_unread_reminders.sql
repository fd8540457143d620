ALTER TABLE threads
  -- The time of the oldest message that the sweep for unread messages has yet to examine.
  ADD unexamined_since timestamptz(3),
  -- The last message that a reminder covered. No other follows until the member has read that far.
  ADD reminded_sequence_a integer NOT NULL DEFAULT 0,
  ADD reminded_sequence_b integer NOT NULL DEFAULT 0;
CREATE INDEX ON threads (unexamined_since) WHERE unexamined_since IS NOT NULL;
