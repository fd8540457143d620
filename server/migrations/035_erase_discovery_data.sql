CREATE FUNCTION erase_discovery_data() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM swipes WHERE user_id = NEW.id;
  DELETE FROM retracted_swipes WHERE user_id = NEW.id;
  DELETE FROM matches WHERE NEW.id IN (user_a, user_b);
  DELETE FROM saved_searches WHERE user_id = NEW.id;
  DELETE FROM search_digests WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER erase_discovery_data AFTER UPDATE OF deleted_at ON users
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION erase_discovery_data();
