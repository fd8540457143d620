-- Two matched users who look for a place together. Leaving deletes the row.
CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  inviter_id uuid NOT NULL REFERENCES users,
  invitee_id uuid NOT NULL REFERENCES users CHECK (invitee_id <> inviter_id),
  accepted_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_team_per_pair
  ON teams (least(inviter_id, invitee_id), greatest(inviter_id, invitee_id));
CREATE INDEX ON teams (inviter_id, created_at DESC, id DESC);
CREATE INDEX ON teams (invitee_id, created_at DESC, id DESC);

-- A team as each member sees it. A block, suspension or deletion hides it.
CREATE VIEW team_memberships AS
  SELECT membership.*
  FROM (
    SELECT id, inviter_id AS user_id, invitee_id AS teammate_id, created_at,
           CASE WHEN accepted_at IS NULL THEN 'invite_sent' ELSE 'active' END AS status
    FROM teams
    UNION ALL
    SELECT id, invitee_id, inviter_id, created_at,
           CASE WHEN accepted_at IS NULL THEN 'invite_received' ELSE 'active' END
    FROM teams
  ) membership
  JOIN users teammate ON teammate.id = membership.teammate_id
  WHERE teammate.deleted_at IS NULL AND teammate.suspended_at IS NULL
    AND NOT EXISTS (
      SELECT FROM blocked_pairs
      WHERE user_id = membership.user_id AND other_user_id = membership.teammate_id
    );

CREATE FUNCTION erase_user_teams() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM teams WHERE NEW.id IN (inviter_id, invitee_id);
  RETURN NULL;
END $$;

CREATE TRIGGER erase_teams AFTER UPDATE OF deleted_at ON users
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION erase_user_teams();
