import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { migrationsDirectory } from '../paths';
import { ensurePlaceData } from './place-data/ensure-place-data';
import { ensureSchoolData } from './school-data/ensure-school-data';

const MIGRATION_LOCK_ID = 7_240_001;

/** Brings the schema up to date. Processes that start together take turns under one lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrateJobQueue({ connectionString: databaseUrl });
    await runSqlMigrations({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    await ensurePlaceData(client, databaseUrl);
    await ensureSchoolData(client);
  } finally {
    await client.end();
  }
}
