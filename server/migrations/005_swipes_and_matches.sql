CREATE TYPE swipe_target_type AS ENUM ('listing', 'user');
CREATE TYPE swipe_direction AS ENUM ('like', 'pass');

-- A user's current decision on a listing or a person. A liked listing is a saved listing.
CREATE TABLE swipes (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  target_id uuid NOT NULL,
  target_type swipe_target_type NOT NULL,
  direction swipe_direction NOT NULL,
  created_at timestamptz NOT NULL,
  -- The listing's price at the time of the swipe.
  price_cents integer,
  PRIMARY KEY (user_id, target_id),
  UNIQUE (client_id, user_id)
);
CREATE INDEX saved_listings ON swipes (user_id, created_at DESC, target_id DESC)
  INCLUDE (price_cents) WHERE target_type = 'listing' AND direction = 'like';
CREATE INDEX swiped_people ON swipes (user_id) INCLUDE (target_id) WHERE target_type = 'user';

-- Swipes that were undone or replaced, kept so that a repeated client_id cannot restore one.
CREATE TABLE retracted_swipes (
  LIKE swipes,
  PRIMARY KEY (user_id, client_id),
  FOREIGN KEY (user_id) REFERENCES users
);

CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users CHECK (user_a < user_b),
  thread_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_a, user_b)
);
CREATE INDEX ON matches (user_b);
