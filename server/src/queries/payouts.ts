import type { PayoutState, RentInstallment } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

export interface UnpaidPayout {
  id: string;
  periodIndex: number;
  state: Exclude<PayoutState, 'paid'>;
  amountCents: number;
  depositCents: number;
  rentDueDate: CalendarDate;
  chargeFailedAt: string | null;
  /** Null until the period's rent is charged. */
  payableAt: string | null;
  escalateAt: string | null;
  failureCount: number;
}

export interface PayoutTiming {
  payableAt: Date;
  dueDate: CalendarDate;
}

/** One payout for each installment above zero. The first includes the deposit and is funded. */
export async function insertPayouts(
  transaction: Queryable,
  bookingId: string,
  plan: { schedule: RentInstallment[]; first: PayoutTiming; delayDays: number },
): Promise<void> {
  await transaction.execute(
    `INSERT INTO payouts (booking_id, provider_id, period_index, rent_due_date, rent_cents,
                          deposit_cents, due_date, payable_at)
     SELECT booking.id, booking.provider_id, rent.number - 1, rent.due_date, rent.cents,
            CASE rent.number WHEN 1 THEN booking.deposit_cents ELSE 0 END,
            CASE rent.number WHEN 1 THEN $4 ELSE rent.due_date + $6::integer END,
            CASE rent.number WHEN 1 THEN $5::timestamptz END
     FROM bookings booking,
          unnest($2::date[], $3::integer[]) WITH ORDINALITY AS rent (due_date, cents, number)
     WHERE booking.id = $1 AND rent.cents > 0`,
    [
      bookingId,
      plan.schedule.map((installment) => installment.dueDate),
      plan.schedule.map((installment) => installment.amountCents),
      plan.first.dueDate,
      plan.first.payableAt,
      plan.delayDays,
    ],
  );
}

export async function markPayoutFunded(
  transaction: Queryable,
  payoutId: string,
  { payableAt, dueDate }: PayoutTiming,
): Promise<void> {
  await transaction.execute('UPDATE payouts SET payable_at = $2, due_date = $3 WHERE id = $1', [
    payoutId,
    payableAt,
    dueDate,
  ]);
}

export async function markRentChargeFailed(
  transaction: Queryable,
  payoutId: string,
  failedAt: Date,
): Promise<void> {
  await transaction.execute('UPDATE payouts SET charge_failed_at = $2 WHERE id = $1', [
    payoutId,
    failedAt,
  ]);
}

/** `escalateAt` is when the payout goes to support, or null when it has. */
export async function markPayoutHeld(
  transaction: Queryable,
  payoutId: string,
  escalateAt: Date | null,
): Promise<void> {
  await transaction.execute("UPDATE payouts SET state = 'held', escalate_at = $2 WHERE id = $1", [
    payoutId,
    escalateAt,
  ]);
}

export async function markPayoutFailed(
  transaction: Queryable,
  payoutId: string,
  retryAt: Date,
): Promise<void> {
  await transaction.execute(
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
  await transaction.execute(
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
    await transaction.execute('DELETE FROM payouts WHERE id = $1', [payout.id]);
    return;
  }
  await transaction.execute(
    'UPDATE payouts SET withheld_cents = withheld_cents + $2 WHERE id = $1',
    [payout.id, amountCents],
  );
}

export async function deleteUnchargedPayouts(
  transaction: Queryable,
  bookingId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM payouts WHERE booking_id = $1 AND payable_at IS NULL', [
    bookingId,
  ]);
}
