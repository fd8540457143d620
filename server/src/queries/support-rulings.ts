import type { Queryable } from '../database/queryable';

export type SupportRuling = { id: number; note: string | null } & (
  | { kind: 'dispute' | 'end_stay' | 'cancel_booking' | 'takedown' | 'retry_deposit' }
  | { kind: 'deposit'; amountCents: number }
  | { kind: 'refund_payout' | 'keep_holding' | 'waive_rent'; periodIndex: number }
);

export async function markRulingApplied(
  transaction: Queryable,
  rulingId: number,
  appliedAt: Date,
): Promise<void> {
  await transaction.execute('UPDATE support_rulings SET applied_at = $2 WHERE id = $1', [
    rulingId,
    appliedAt,
  ]);
}
