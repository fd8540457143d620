import { waitForJobs } from '../../../dev/run-due-work';
import type { TestServer } from '../../support/test-server';

// Visits are stored some time after the read that made them. The others count refused attempts.
const IGNORED_TABLES = ['listing_viewers', 'listing_link_visits', 'rate_limits', 'challenges'];

/** Logs every committed write to user data, by trigger. */
export async function createWriteLog({ database, runDueWork }: TestServer) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)",
    [IGNORED_TABLES],
  );
  await database.pool.query(`
    CREATE TABLE write_log (description text NOT NULL);
    CREATE FUNCTION log_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO write_log VALUES (TG_OP || ' ' || TG_TABLE_NAME);
      RETURN NULL;
    END $$`);
  for (const { name } of tables) {
    // Any request may update a session's last_used_at.
    const events = name === 'sessions' ? 'INSERT OR DELETE' : 'INSERT OR UPDATE OR DELETE';
    await database.execute(
      `CREATE TRIGGER log_write AFTER ${events} ON ${name} FOR EACH ROW EXECUTE FUNCTION log_write()`,
    );
  }

  /** The writes since the previous call, including those of queued jobs. */
  async function takeWrites() {
    await waitForJobs(database);
    return database.queryRows('DELETE FROM write_log RETURNING description');
  }

  return {
    takeWrites,
    async discardWrites() {
      if ((await takeWrites()).length === 0) return;
      // New data can make a sweep due, whose writes would otherwise be blamed on the next request.
      await runDueWork();
      await takeWrites();
    },
  };
}
