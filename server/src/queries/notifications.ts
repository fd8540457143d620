import type { Queryable } from '../database/queryable';

/** PostgreSQL delivers `payloads` at commit, in order and with no other payload between them. */
export async function sendNotifications(
  database: Queryable,
  channel: string,
  payloads: string[],
): Promise<void> {
  await database.submitStatement(
    'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    [channel, payloads],
  );
}
