-- A request that was authenticated before a deletion must store nothing after it. The arguments
-- name the columns that hold user ids. The lock makes a deletion wait and then erase the new row.
CREATE FUNCTION refuse_deleted_users() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  column_name text;
  account_id uuid;
BEGIN
  FOREACH column_name IN ARRAY TG_ARGV LOOP
    account_id := to_jsonb(NEW) ->> column_name;
    PERFORM FROM users WHERE id = account_id AND deleted_at IS NULL FOR KEY SHARE;
    IF NOT FOUND AND account_id IS NOT NULL THEN
      RAISE foreign_key_violation USING CONSTRAINT = 'user_is_not_deleted',
        MESSAGE = format('%s.%s is the deleted user %s', TG_TABLE_NAME, column_name, account_id);
    END IF;
  END LOOP;
  RETURN NEW;
END $$;

-- The workflows that write the other personal tables lock their users first.
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON media
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('owner_id');
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON teams
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('inviter_id', 'invitee_id');
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON reviews
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('author_id');
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON challenges
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('user_id');
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON identity_checks
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('user_id');
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON notification_settings
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('user_id');
CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON search_digests
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('user_id');

-- What has already outlived a deletion.
DELETE FROM blocks USING users WHERE deleted_at IS NOT NULL AND users.id IN (blocker_id, blocked_id);
WITH deleted AS (
  DELETE FROM media USING users WHERE deleted_at IS NOT NULL AND users.id = owner_id RETURNING media.id
)
SELECT graphile_worker.add_job('delete_photo_files', json_build_object('mediaIds', array_agg(id)))
FROM deleted HAVING count(*) > 0;
