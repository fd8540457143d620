import type { Queryable } from '../database/queryable';
import type { Holder, InstrumentType } from '../ports/payment-processor';

const columnsByType: Record<InstrumentType, string> = {
  payment_method: 'payment_customer_id',
  payout_account: 'payout_account_id',
};

export function getUserHolder(
  database: Queryable,
  userId: string,
  type: InstrumentType,
): Promise<Holder> {
  return database.queryRow(
    `SELECT id, 'user' AS type, ${columnsByType[type]} AS processor_id FROM users WHERE id = $1`,
    [userId],
  );
}

/** Returns false when a simultaneous setup has stored another id since `holder` was read. */
export async function saveUserProcessorId(
  database: Queryable,
  holder: Holder,
  type: InstrumentType,
  processorId: string,
): Promise<boolean> {
  const column = columnsByType[type];
  const updatedCount = await database.execute(
    `UPDATE users SET ${column} = $3 WHERE id = $1 AND ${column} IS NOT DISTINCT FROM $2`,
    [holder.id, holder.processorId, processorId],
  );
  return updatedCount > 0;
}

export async function markPayoutAccountMissing(
  transaction: Queryable,
  userId: string,
  nextPollAt: Date,
): Promise<void> {
  await transaction.execute(
    'INSERT INTO missing_payout_accounts (user_id, next_poll_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, nextPollAt],
  );
}

/** If the account was missing, makes the provider's active bookings due and returns them. */
export function clearMissingPayoutAccount(
  transaction: Queryable,
  userId: string,
): Promise<{ id: string }[]> {
  return transaction.queryRows(
    `WITH cleared AS (DELETE FROM missing_payout_accounts WHERE user_id = $1 RETURNING user_id)
     UPDATE bookings SET next_due_at = processed_at
     WHERE id IN (SELECT id FROM bookings WHERE provider_id = (TABLE cleared) AND is_active
                  ORDER BY id FOR NO KEY UPDATE)
     RETURNING id`,
    [userId],
  );
}

/** Postpones the polls that are due, and returns the providers among them who have a held payout. */
export function claimPayoutAccountPolls(
  database: Queryable,
  now: Date,
  nextPollAt: Date,
): Promise<{ userId: string }[]> {
  return database.queryRows(
    `WITH due AS (
       UPDATE missing_payout_accounts SET next_poll_at = $2 WHERE next_poll_at <= $1 RETURNING user_id
     )
     SELECT user_id FROM due
     WHERE EXISTS (SELECT FROM payouts WHERE provider_id = due.user_id AND state = 'held')`,
    [now, nextPollAt],
  );
}

/** The user and the payers of their bookings, as far as they have set up a card. */
export function listCardHolders(database: Queryable, userId: string): Promise<Holder[]> {
  return database.queryRows(
    `SELECT id, 'user' AS type, payment_customer_id AS processor_id FROM users
     WHERE id = $1 AND payment_customer_id IS NOT NULL
     UNION ALL
     SELECT id, 'guest', payment_customer_id FROM payers
     WHERE booking_id IN (SELECT id FROM bookings WHERE tenant_id = $1) AND payment_customer_id IS NOT NULL`,
    [userId],
  );
}
