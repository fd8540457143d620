-- A word with a hyphen counts both as its parts and as one word, so "wifi" and "Wi-Fi" find each other.
CREATE FUNCTION extract_listing_words() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  content CONSTANT text := concat_ws(' ', NEW.title, NEW.description, NEW.neighborhood);
BEGIN
  NEW.words := strip(to_tsvector('listing_text', replace(content, '-', ' ') || ' ' || replace(content, '-', '')));
  RETURN NEW;
END $$;

CREATE FUNCTION to_listing_query(typed_words text) RETURNS tsquery LANGUAGE sql IMMUTABLE RETURN
  plainto_tsquery('listing_text', replace(typed_words, '-', ' '))
    || plainto_tsquery('listing_text', replace(typed_words, '-', ''));

ALTER TABLE listings ALTER COLUMN words DROP EXPRESSION;
CREATE TRIGGER extract_words BEFORE INSERT OR UPDATE OF title, description, neighborhood ON listings
  FOR EACH ROW EXECUTE FUNCTION extract_listing_words();

ALTER TABLE listings DISABLE TRIGGER queue_search_alerts;
UPDATE listings SET title = title WHERE concat(title, description, neighborhood) LIKE '%-%';
ALTER TABLE listings ENABLE TRIGGER queue_search_alerts;
