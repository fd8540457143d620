CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  author_id uuid NOT NULL REFERENCES users,
  author_role text NOT NULL CHECK (author_role IN ('tenant', 'provider')),
  subject_id uuid NOT NULL REFERENCES users,
  rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
  body text NOT NULL,
  -- The end of the review window, or the time of the stay's second review if that is sooner.
  published_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (booking_id, author_id)
);
CREATE INDEX ON reviews (subject_id, published_at DESC, id DESC) INCLUDE (rating);
CREATE INDEX ON reviews (author_id);

-- A deleted account's ratings still count for the people it rated; its words are erased.
CREATE FUNCTION erase_user_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reviews SET body = '' WHERE author_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER erase_reviews AFTER UPDATE OF deleted_at ON users
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION erase_user_reviews();
