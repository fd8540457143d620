-- Support staff work in the database console, through the views and functions of this schema.
CREATE SCHEMA support;

-- Roles belong to the whole cluster, so another database may have created this one.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'semestay_support') THEN
    CREATE ROLE semestay_support NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

GRANT USAGE ON SCHEMA support TO semestay_support;
ALTER DEFAULT PRIVILEGES IN SCHEMA support GRANT SELECT ON TABLES TO semestay_support;

-- Who did what, and why. Every support function writes one row.
CREATE TABLE support.audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  subject_id uuid NOT NULL,
  reason text NOT NULL CONSTRAINT reason_is_required CHECK (btrim(reason) <> ''),
  actor text NOT NULL DEFAULT session_user,
  created_at timestamptz NOT NULL DEFAULT now()
);
