-- The first five answers. Two quizzes are at least as far apart as their prefixes.
CREATE FUNCTION get_quiz_prefix(quiz smallint[]) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  encode_quiz(quiz)::bit(20)::integer;

CREATE TABLE quiz_prefixes AS
  SELECT get_quiz_prefix(ARRAY[a, b, c, d, e, 1, 1, 1]::smallint[]) AS prefix
  FROM generate_series(1, 5) a, generate_series(1, 5) b, generate_series(1, 5) c,
    generate_series(1, 5) d, generate_series(1, 5) e;

-- For each prefix in use, the prefixes within a radius of it. Everyone whose whole quiz is within
-- that radius has one of them, so the best matches are found without reading anyone else.
CREATE TABLE quiz_neighborhoods (
  prefix integer NOT NULL,
  radius integer NOT NULL,
  nearby_prefixes integer[] NOT NULL,
  PRIMARY KEY (prefix, radius)
);

CREATE FUNCTION ensure_quiz_neighborhoods(center_prefix integer) RETURNS void
LANGUAGE plpgsql STRICT AS $$
BEGIN
  IF EXISTS (SELECT FROM quiz_neighborhoods WHERE prefix = center_prefix) THEN RETURN; END IF;
  INSERT INTO quiz_neighborhoods
  SELECT center_prefix, radius, array_agg(prefix ORDER BY prefix)
  FROM generate_series(2, 6) radius
  JOIN quiz_prefixes ON bit_count((prefix # center_prefix)::bit(20)) <= radius
  GROUP BY radius
  ORDER BY radius
  ON CONFLICT DO NOTHING;
END $$;

-- The fields of PersonCard that are the same for every viewer, apart from the photo's URL.
CREATE FUNCTION render_person_card(person users) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT row_to_json(card) FROM (
      SELECT person.id, person.name, user_summary(person) -> 'badges' AS badges, person.school,
        person.bio, (SELECT label FROM cities WHERE id = person.roommate_city_id) AS "roommateCity",
        person.roommate_from AS "roommateFrom", person.roommate_to AS "roommateTo",
        person.roommate_budget_cents AS "roommateBudgetCents"
    ) card
  );
END $$;

-- The people whom People may show. Each has two rows: one in the area -1, which holds everyone,
-- and one in the area of their city's id, or in the area 0 when they named no city.
CREATE TABLE roommate_seekers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  area_id integer NOT NULL,
  quiz_prefix integer,
  available_from date,
  available_to date,
  budget_cents integer,
  is_verified boolean NOT NULL,
  quiz_bits bit(32),
  quiz json NOT NULL,
  photo_id uuid,
  card_json text NOT NULL,
  PRIMARY KEY (area_id, user_id)
);
CREATE INDEX roommate_seekers_by_quiz ON roommate_seekers (area_id, quiz_prefix)
  INCLUDE (user_id, available_from, available_to, budget_cents, is_verified, quiz_bits);

CREATE FUNCTION index_roommate_seeker() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM ensure_quiz_neighborhoods(get_quiz_prefix(NEW.quiz));
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM roommate_seekers
    WHERE area_id IN (-1, coalesce(OLD.roommate_city_id, 0)) AND user_id = OLD.id;
  END IF;
  IF NEW.looking_for_roommates AND NEW.suspended_at IS NULL AND NEW.deleted_at IS NULL THEN
    INSERT INTO roommate_seekers
    SELECT NEW.id, area_id, get_quiz_prefix(NEW.quiz), NEW.roommate_from, NEW.roommate_to,
      NEW.roommate_budget_cents, is_verified_user(NEW), encode_quiz(NEW.quiz), to_json(NEW.quiz),
      NEW.photo_id, card_json
    FROM render_person_card(NEW) card_json,
      unnest(ARRAY[-1, coalesce(NEW.roommate_city_id, 0)]) area_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER index_roommate_seeker AFTER INSERT OR UPDATE ON users
  FOR EACH ROW EXECUTE FUNCTION index_roommate_seeker();
