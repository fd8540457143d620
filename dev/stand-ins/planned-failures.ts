import type { Queryable } from '../../server/src/database/queryable';

export const failureKinds = ['charge', 'transfer', 'refund', 'identity'] as const;
export type FailureKind = (typeof failureKinds)[number];

/** Makes the next call of this `kind` fail once. */
export async function planFailure(database: Queryable, kind: FailureKind): Promise<void> {
  await database.execute('INSERT INTO stand_ins.planned_failures (kind) VALUES ($1)', [kind]);
}

export async function consumePlannedFailure(
  database: Queryable,
  kind: FailureKind,
): Promise<boolean> {
  const deletedCount = await database.execute(
    `DELETE FROM stand_ins.planned_failures WHERE id = (
       SELECT id FROM stand_ins.planned_failures WHERE kind = $1 LIMIT 1 FOR UPDATE SKIP LOCKED
     )`,
    [kind],
  );
  return deletedCount > 0;
}
