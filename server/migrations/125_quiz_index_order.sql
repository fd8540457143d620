-- The answers as the digits of one number.
CREATE FUNCTION to_quiz_number(quiz smallint[]) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  nullif(array_to_string(quiz, ''), '')::integer;

-- No query names the first column. It keeps similar quizzes on one page, which GiST fails to do by
-- itself in nine dimensions, so that a search for the nearest can skip most pages.
DROP INDEX roommate_seekers_by_quiz;
CREATE INDEX roommate_seekers_by_quiz ON users USING gist (to_quiz_number(quiz), quiz_point)
  WHERE looking_for_roommates;
