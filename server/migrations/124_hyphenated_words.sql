-- Removes accents, writes the punctuation inside a word as a hyphen, and joins initials:
-- "Wi–Fi, washer/dryer, A/C" becomes "Wi-Fi, washer-dryer, AC".
CREATE FUNCTION normalize_words(words text) RETURNS text LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  no_break_spaces CONSTANT text := U&'\00A0\202F';
  zero_width_characters CONSTANT text := U&'\200B\200E\200F\2060\FEFF';
BEGIN
  -- unaccent also turns typographic dashes and quotes into ASCII.
  words := translate(unaccent(words), no_break_spaces || zero_width_characters, '  ');
  words := regexp_replace(words, '[/'']|\.(?=[a-z])', '-', 'gi');
  RETURN regexp_replace(words, '\m([a-z])-(?=[a-z]\M)', '\1', 'gi');
END $$;

-- A word with a hyphen counts both as its parts and as one word, so "wifi" finds "Wi-Fi".
CREATE FUNCTION extract_listing_words() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  content CONSTANT text := normalize_words(concat_ws(' ', NEW.title, NEW.description, NEW.neighborhood));
BEGIN
  NEW.words := strip(to_tsvector('listing_text', replace(content, '-', ' ') || ' ' || replace(content, '-', '')));
  RETURN NEW;
END $$;

-- Each part but a stop word must occur, alone or joined to an adjacent one, so "wi fi" finds "wifi".
-- It returns NULL, which turns the filter off, when typed_words holds only stop words.
CREATE FUNCTION to_listing_query(typed_words text) RETURNS tsquery LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  parts CONSTANT text[] := regexp_split_to_array(normalize_words(typed_words), '[\s-]+');
  part_query tsquery;
  full_query tsquery;
BEGIN
  FOR index IN 1..cardinality(parts) LOOP
    CONTINUE WHEN length(to_tsvector('listing_text', parts[index])) = 0;
    part_query := plainto_tsquery('listing_text', parts[index])
      || plainto_tsquery('listing_text', concat(parts[index - 1], parts[index]))
      || plainto_tsquery('listing_text', concat(parts[index], parts[index + 1]));
    full_query := coalesce(full_query && part_query, part_query);
  END LOOP;
  RETURN full_query;
END $$;

ALTER TABLE listings ALTER COLUMN words DROP EXPRESSION;
CREATE TRIGGER extract_words BEFORE INSERT OR UPDATE OF title, description, neighborhood ON listings
  FOR EACH ROW EXECUTE FUNCTION extract_listing_words();

ALTER TABLE listings DISABLE TRIGGER queue_search_alerts;
UPDATE listings SET title = title;
ALTER TABLE listings ENABLE TRIGGER queue_search_alerts;
