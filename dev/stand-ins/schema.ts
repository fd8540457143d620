import type { Database } from '../../server/src/database/database';

/** The stand-ins keep their state here, so it survives a restart and all processes share it. */
export async function createStandInSchema(database: Database): Promise<void> {
  await database.pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('stand_ins'));
    CREATE SCHEMA IF NOT EXISTS stand_ins;
    CREATE TABLE IF NOT EXISTS stand_ins.clock AS SELECT 0::bigint AS offset_ms;
    CREATE TABLE IF NOT EXISTS stand_ins.messages (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      recipient text NOT NULL,
      subject text,
      text text NOT NULL
    );
    CREATE TABLE IF NOT EXISTS stand_ins.pushes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      push_id text NOT NULL,
      alert json NOT NULL
    );
    CREATE TABLE IF NOT EXISTS stand_ins.payments (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      idempotency_key text NOT NULL UNIQUE,
      kind text NOT NULL,
      booking_id uuid NOT NULL,
      user_id uuid,
      amount_cents bigint NOT NULL,
      has_succeeded boolean NOT NULL
    );
    CREATE TABLE IF NOT EXISTS stand_ins.planned_outcomes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      kind text NOT NULL,
      outcome text NOT NULL
    );
    CREATE TABLE IF NOT EXISTS stand_ins.identity_checks (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      outcome text NOT NULL
    );
    CREATE TABLE IF NOT EXISTS stand_ins.instruments (
      holder_id uuid,
      type text,
      instrument_id text,
      PRIMARY KEY (holder_id, type)
    );
    CREATE TABLE IF NOT EXISTS stand_ins.setups (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      holder_id uuid NOT NULL,
      type text NOT NULL,
      return_url text NOT NULL
    );
    ALTER TABLE stand_ins.payments
      ALTER COLUMN user_id DROP NOT NULL,
      ADD COLUMN IF NOT EXISTS reference text GENERATED ALWAYS AS ('test_' || kind || '_' || id::text) STORED,
      ADD COLUMN IF NOT EXISTS source_reference text,
      ADD COLUMN IF NOT EXISTS open_status text,
      ADD COLUMN IF NOT EXISTS failure_reason text,
      ADD COLUMN IF NOT EXISTS return_url text,
      ADD COLUMN IF NOT EXISTS is_reversed boolean NOT NULL DEFAULT false;
    CREATE INDEX IF NOT EXISTS payments_by_booking ON stand_ins.payments (booking_id);
    CREATE INDEX IF NOT EXISTS payments_by_reference ON stand_ins.payments (reference);
    ALTER TABLE stand_ins.identity_checks ADD COLUMN IF NOT EXISTS return_url text;
  `);
}
