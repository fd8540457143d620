import type { Queryable } from '../database/queryable';

/**
 * PostgreSQL delivers `payloads` at commit, in order and with no other payload between them.
 * Each must be one line. An array parameter would be escaped and parsed character by character.
 */
export async function sendNotifications(
  database: Queryable,
  channel: string,
  payloads: string[],
): Promise<void> {
  await database.submitStatement(
    'SELECT pg_notify($1, payload) FROM string_to_table($2, $3) AS payload',
    [channel, payloads.join('\n'), '\n'],
  );
}
