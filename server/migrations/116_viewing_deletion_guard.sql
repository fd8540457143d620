CREATE TRIGGER refuse_deleted_users BEFORE INSERT ON viewings
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_users('proposer_id', 'invitee_id');
