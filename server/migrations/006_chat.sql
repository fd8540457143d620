-- Both members' state shares one row, so storing a message updates one row under one lock.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users CHECK (user_a < user_b),
  listing_id uuid REFERENCES listings,
  last_sequence integer NOT NULL DEFAULT 0,
  read_sequence_a integer NOT NULL DEFAULT 0,
  read_sequence_b integer NOT NULL DEFAULT 0,
  unread_count_a integer NOT NULL DEFAULT 0,
  unread_count_b integer NOT NULL DEFAULT 0,
  -- The creation time until the first message is stored.
  last_message_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON threads (
  user_a, user_b, coalesce(listing_id, '00000000-0000-0000-0000-000000000000')
);
-- The trailing column lets the badge query skip read threads inside the index.
CREATE INDEX ON threads (user_a, last_message_at, id, unread_count_a);
CREATE INDEX ON threads (user_b, last_message_at, id, unread_count_b);

-- Each thread from the point of view of each member.
CREATE VIEW thread_members (
  thread_id, user_id, counterpart_id, listing_id, last_sequence, last_message_at,
  unread_count, read_sequence, counterpart_read_sequence
) AS
  SELECT id, user_a, user_b, listing_id, last_sequence, last_message_at,
         unread_count_a, read_sequence_a, read_sequence_b
  FROM threads
  UNION ALL
  SELECT id, user_b, user_a, listing_id, last_sequence, last_message_at,
         unread_count_b, read_sequence_b, read_sequence_a
  FROM threads;

-- Only thread_id is a foreign key. Checking the others would make a whole batch of messages wait
-- for any transaction that has locked one user, listing or booking.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads,
  -- 1, 2, 3... without gaps. Assigned under the thread's row lock, so it is also the commit order.
  sequence integer NOT NULL,
  kind text NOT NULL DEFAULT 'text' CHECK (kind IN ('text', 'photo', 'listing', 'booking', 'erased')),
  -- NULL on a booking card that a deadline or support caused.
  sender_id uuid,
  client_id uuid,
  body text NOT NULL,
  photo_id uuid,
  listing_id uuid,
  booking_id uuid,
  safety_notice text CHECK (safety_notice IN ('outside_payment', 'sign_in_code')),
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (thread_id, sequence),
  UNIQUE (sender_id, client_id)
);
