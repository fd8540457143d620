import type { Queryable } from '../../server/src/database/queryable';

/** `approval` waits for the user on the stand-in's page, and `processing` for the console. */
export const outcomesByCallKind = {
  charge: ['failure', 'approval', 'processing', 'reversal'],
  transfer: ['failure', 'processing', 'reversal'],
  refund: ['failure', 'processing', 'reversal'],
  identity: ['failure', 'approval'],
} as const;

export type CallKind = keyof typeof outcomesByCallKind;
export type PlannedOutcome = (typeof outcomesByCallKind)[CallKind][number];

export const callKinds = Object.keys(outcomesByCallKind) as CallKind[];

/** Gives the next call of this `kind` that `outcome`, once. */
export async function planOutcome(
  database: Queryable,
  kind: CallKind,
  outcome: PlannedOutcome,
): Promise<void> {
  await database.execute('INSERT INTO stand_ins.planned_outcomes (kind, outcome) VALUES ($1, $2)', [
    kind,
    outcome,
  ]);
}

export async function consumePlannedOutcome(
  database: Queryable,
  kind: CallKind,
): Promise<PlannedOutcome | undefined> {
  const plan = await database.queryOptionalRow<{ outcome: PlannedOutcome }>(
    `DELETE FROM stand_ins.planned_outcomes WHERE id = (
       SELECT id FROM stand_ins.planned_outcomes WHERE kind = $1
       ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED
     ) RETURNING outcome`,
    [kind],
  );
  return plan?.outcome;
}
