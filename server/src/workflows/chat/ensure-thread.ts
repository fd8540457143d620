import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { upsertThread, type ThreadKey } from '../../queries/thread-writes';

/** Returns the id of the one thread with this key, also when several callers race to create it. */
export async function ensureThread(
  context: Context,
  database: Queryable,
  key: ThreadKey,
): Promise<string> {
  const thread = await upsertThread(database, key, context.clock.now());
  return thread.id;
}
