import {
  buildRentSchedule,
  getFirstPaymentCents,
  PAYOUT_DELAY_DAYS,
} from '@semestay/contract/bookings';
import { formatMoney, getDateInZone } from '@semestay/contract/core';
import type { PaymentResult } from '../../ports/payment-processor';
import { saveFirstChargeResult } from '../../queries/booking-writes';
import { insertPosting } from '../../queries/ledger';
import { insertPendingPayment, type PendingPayment } from '../../queries/payments';
import { insertPayouts } from '../../queries/payouts';
import { changeState, type BookingChange } from '../booking-steps/booking-change';
import { describeDeadline, recordEvent } from '../booking-steps/record-event';

export function reserveFirstCharge({ transaction, booking, at }: BookingChange): Promise<string> {
  const amountCents = getFirstPaymentCents(booking);
  return insertPendingPayment(
    transaction,
    booking.id,
    { purpose: 'first_charge', periodIndex: 0, userId: booking.tenantId, amountCents },
    at,
  );
}

export async function applyFirstChargeResult(
  change: BookingChange,
  payment: PendingPayment,
  result: PaymentResult,
): Promise<void> {
  const { transaction, booking } = change;
  const amount = formatMoney(payment.amountCents);
  if (result.status === 'failed') {
    await saveFirstChargeResult(transaction, booking.id, null);
    await recordEvent(change, {
      title: 'Payment failed',
      text: `Your payment of ${amount} did not go through. ${describeDeadline(booking)}`,
      topic: 'money',
      audience: 'tenant',
    });
    return;
  }
  await saveFirstChargeResult(transaction, booking.id, result.reference);
  const paid = await changeState({ ...change, actor: 'tenant' }, 'paid_escrow');
  await recordEvent(change, {
    title: 'Paid into escrow',
    text: `${amount} is held until the tenant confirms move-in. ${describeDeadline(paid.booking)}`,
    topic: 'money',
  });
}

/** Makes the escrow the provider's, and schedules a payout for every rent period. */
export async function releaseEscrow({ transaction, booking, at }: BookingChange): Promise<void> {
  const amountCents = booking.money.escrowCents;
  await insertPosting(
    transaction,
    booking.id,
    { from: 'escrow', to: 'owed_to_provider', amountCents },
    at,
  );
  await insertPayouts(transaction, booking.id, {
    schedule: buildRentSchedule(booking),
    first: { payableAt: at, dueDate: getDateInZone(at, booking.timeZone) },
    delayDays: PAYOUT_DELAY_DAYS,
  });
}

/** Makes the escrow the tenant's again. The refund step then sends it. */
export async function returnEscrow({ transaction, booking, at }: BookingChange): Promise<void> {
  const amountCents = booking.money.escrowCents;
  await insertPosting(
    transaction,
    booking.id,
    { from: 'escrow', to: 'owed_to_tenant', amountCents },
    at,
  );
}
