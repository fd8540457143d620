import { isDeepStrictEqual } from 'node:util';
import { waitForJobs } from '../../../dev/run-due-work';
import type { TestServer } from '../../support/test-server';

// Reference data is large and read-only. Visits are stored some time after the read that made them.
// The others count refused attempts by design.
const IGNORED_TABLES = [
  'cities',
  'neighborhoods',
  'campuses',
  'place_names',
  'zip_codes',
  'listing_viewers',
  'listing_link_visits',
  'rate_limits',
  'challenges',
];

/** Returns a function that hashes every table of user data, by table name. */
export async function createFingerprintReader({ database, runDueWork }: TestServer) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)",
    [IGNORED_TABLES],
  );
  const columns = tables.map(({ name }) => {
    // Every write gives a row a new ctid. Any request may update a session's last_used_at.
    const rowHash = name === 'sessions' ? 'uuid_hash(id)' : 'hashtid(ctid)';
    return `(SELECT sum(${rowHash}) FROM ${name}) AS ${name}`;
  });

  const hashTables = () => database.queryRow(`SELECT ${columns.join(', ')}`);
  let fingerprint: unknown;

  return async () => {
    await waitForJobs(database);
    if (!isDeepStrictEqual(await hashTables(), fingerprint)) {
      // New data can make a sweep due, which would otherwise run between two later fingerprints.
      await runDueWork();
      fingerprint = await hashTables();
    }
    return fingerprint;
  };
}
