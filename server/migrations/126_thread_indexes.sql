-- Every message and read mark changed an indexed column, so each one wrote to all the indexes of
-- `threads`. These indexes change once an hour at most, and the other updates are heap-only.
DROP INDEX threads_user_a_last_message_at_id_unread_count_a_idx,
           threads_user_b_last_message_at_id_unread_count_b_idx;

ALTER TABLE threads
  SET (fillfactor = 85),
  ADD last_message_hour timestamptz NOT NULL
    GENERATED ALWAYS AS (date_bin('1 hour', last_message_at, 'epoch')) STORED;

CREATE INDEX ON threads (user_a, last_message_hour);
CREATE INDEX ON threads (user_b, last_message_hour);

CREATE OR REPLACE VIEW thread_members (
  thread_id, user_id, counterpart_id, listing_id, last_sequence, last_message_at,
  unread_count, read_sequence, counterpart_read_sequence, last_message_hour
) AS
  SELECT id, user_a, user_b, listing_id, last_sequence, last_message_at,
         unread_count_a, read_sequence_a, read_sequence_b, last_message_hour
  FROM threads
  UNION ALL
  SELECT id, user_b, user_a, listing_id, last_sequence, last_message_at,
         unread_count_b, read_sequence_b, read_sequence_a, last_message_hour
  FROM threads;
