import type { Queryable } from '../database/queryable';

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute('SELECT 1');
}
