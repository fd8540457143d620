-- The first four answers of an encoded quiz, and the last four.
CREATE FUNCTION get_first_half(quiz_bits bit(32)) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  substring(quiz_bits FOR 16)::integer;
CREATE FUNCTION get_second_half(quiz_bits bit(32)) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  substring(quiz_bits FROM 17)::integer;

-- When two quizzes are within a radius of each other, their first or their second halves are within
-- half of that radius. So the best matches are found by probing only these nearby halves.
-- The last radius is the greatest possible distance.
CREATE TABLE quiz_neighborhoods AS
  WITH halves AS (
    SELECT get_first_half(encode_quiz(ARRAY[a, b, c, d, 1, 1, 1, 1]::smallint[])) AS half
    FROM generate_series(1, 5) a, generate_series(1, 5) b,
      generate_series(1, 5) c, generate_series(1, 5) d
  )
  SELECT half, radius, ARRAY(
    SELECT other.half FROM halves other
    WHERE bit_count((other.half # center.half)::bit(16)) <= radius / 2
    ORDER BY 1
  ) AS nearby_halves
  FROM halves center, unnest(ARRAY[3, 5, 7, 9, 13, 32]) radius;
ALTER TABLE quiz_neighborhoods ADD PRIMARY KEY (half, radius);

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
  first_half integer,
  second_half integer,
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
CREATE INDEX roommate_seekers_by_first_half ON roommate_seekers (first_half, area_id)
  INCLUDE (user_id, quiz_bits, is_verified, budget_cents, available_from, available_to);
CREATE INDEX roommate_seekers_by_second_half ON roommate_seekers (second_half, area_id)
  INCLUDE (user_id, quiz_bits, is_verified, budget_cents, available_from, available_to);

CREATE FUNCTION index_roommate_seeker() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM roommate_seekers
    WHERE area_id IN (-1, coalesce(OLD.roommate_city_id, 0)) AND user_id = OLD.id;
  END IF;
  IF NEW.looking_for_roommates AND NEW.suspended_at IS NULL AND NEW.deleted_at IS NULL THEN
    INSERT INTO roommate_seekers
    SELECT NEW.id, area_id, get_first_half(quiz_bits), get_second_half(quiz_bits),
      NEW.roommate_from, NEW.roommate_to, NEW.roommate_budget_cents, is_verified_user(NEW),
      quiz_bits, to_json(NEW.quiz), NEW.photo_id, card_json
    FROM render_person_card(NEW) card_json, encode_quiz(NEW.quiz) quiz_bits,
      unnest(ARRAY[-1, coalesce(NEW.roommate_city_id, 0)]) area_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER index_roommate_seeker AFTER INSERT OR UPDATE ON users
  FOR EACH ROW EXECUTE FUNCTION index_roommate_seeker();
