import pg from 'pg';
import { expect, test } from 'vitest';
import { explainDatabaseErrors } from './explain-database-errors';

test('a deadlock is reported as a lock conflict, not as an unreachable server', async () => {
  const deadlock = new pg.DatabaseError('deadlock detected', 0, 'error');
  deadlock.code = '40P01';
  await expect(
    explainDatabaseErrors('postgres://127.0.0.1/semestay', () => Promise.reject(deadlock)),
  ).rejects.toThrow("another connection's locks (deadlock detected)");
});
