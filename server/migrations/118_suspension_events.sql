-- Support suspends and reinstates in SQL, where no socket event can be sent.
CREATE FUNCTION queue_account_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_job('publish_account_change', json_build_object('userId', NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER queue_account_change AFTER UPDATE OF suspended_at ON users
  FOR EACH ROW EXECUTE FUNCTION queue_account_change();
