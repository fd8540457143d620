import { PAYOUT_DELAY_DAYS, type PayoutState, type RentCharge } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

export interface UnpaidPayout {
  id: string;
  periodIndex: number;
  state: Exclude<PayoutState, 'paid'>;
  amountCents: number;
  rentCents: number;
  depositCents: number;
  payableAt: string;
  escalateAt: string | null;
  failureCount: number;
}

export interface PayoutTiming {
  payableAt: Date;
  dueDate: CalendarDate;
}

/** The payout of the first period, which includes the deposit. */
export async function insertFirstPayout(
  transaction: Queryable,
  bookingId: string,
  { payableAt, dueDate }: PayoutTiming,
): Promise<void> {
  await transaction.submitStatement(
    `INSERT INTO payouts (booking_id, provider_id, period_index, rent_cents, deposit_cents, due_date, payable_at)
     SELECT id, provider_id, 0, rent_cents + joined_rent_cents, deposit_cents, $2, $3 FROM bookings WHERE id = $1`,
    [bookingId, dueDate, payableAt],
  );
}

/** Leaves one unfunded payout for each of `charges`, and no other. */
export async function syncScheduledPayouts(
  transaction: Queryable,
  bookingId: string,
  charges: RentCharge[],
): Promise<void> {
  await transaction.submitStatement(
    `WITH deletion AS (
       DELETE FROM payouts WHERE booking_id = $1 AND payable_at IS NULL AND period_index <> ALL ($2)
     )
     INSERT INTO payouts (booking_id, provider_id, period_index, rent_cents, deposit_cents, due_date)
     SELECT $1, (SELECT provider_id FROM bookings WHERE id = $1), period_index, amount_cents, 0,
            due_date + $5::integer
     FROM unnest($2::integer[], $3::integer[], $4::date[]) AS charge (period_index, amount_cents, due_date)
     ON CONFLICT (booking_id, period_index) DO UPDATE SET rent_cents = excluded.rent_cents
       WHERE payouts.rent_cents <> excluded.rent_cents`,
    [
      bookingId,
      charges.map(({ periodIndex }) => periodIndex),
      charges.map(({ amountCents }) => amountCents),
      charges.map(({ dueDate }) => dueDate),
      PAYOUT_DELAY_DAYS,
    ],
  );
}

/** `charge.amountCents` includes any rent that was too small for a charge of its own. */
export async function markPayoutFunded(
  transaction: Queryable,
  bookingId: string,
  charge: { periodIndex: number | null; amountCents: number },
  { payableAt, dueDate }: PayoutTiming,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE payouts SET rent_cents = $3, payable_at = $4, due_date = $5
     WHERE booking_id = $1 AND period_index = $2`,
    [bookingId, charge.periodIndex, charge.amountCents, payableAt, dueDate],
  );
}

export async function markPayoutScheduled(transaction: Queryable, payoutId: string): Promise<void> {
  await transaction.submitStatement("UPDATE payouts SET state = 'scheduled' WHERE id = $1", [
    payoutId,
  ]);
}

/** `escalateAt` is when the payout goes to support, or null when it has. */
export async function markPayoutHeld(
  transaction: Queryable,
  payoutId: string,
  escalateAt: Date | null,
): Promise<void> {
  await transaction.submitStatement(
    "UPDATE payouts SET state = 'held', escalate_at = $2 WHERE id = $1",
    [payoutId, escalateAt],
  );
}

export async function markPayoutFailed(
  transaction: Queryable,
  payoutId: string,
  retryAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE payouts SET state = 'failed', payable_at = $2, failure_count = failure_count + 1
     WHERE id = $1`,
    [payoutId, retryAt],
  );
}

export async function markPayoutPaid(
  transaction: Queryable,
  payoutId: string,
  transferId: string,
  paidAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    "UPDATE payouts SET state = 'paid', transfer_id = $2, paid_at = $3 WHERE id = $1",
    [payoutId, transferId, paidAt],
  );
}

/** Reduces the payout, and deletes it when nothing remains. */
export async function withholdFromPayout(
  transaction: Queryable,
  payout: UnpaidPayout,
  amountCents: number,
): Promise<void> {
  if (amountCents === payout.amountCents) {
    await transaction.submitStatement('DELETE FROM payouts WHERE id = $1', [payout.id]);
    return;
  }
  await transaction.submitStatement(
    'UPDATE payouts SET withheld_cents = withheld_cents + $2 WHERE id = $1',
    [payout.id, amountCents],
  );
}
