import { COUNTERPART } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { PaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import { markDepositRefunded } from '../../../queries/deposit-returns';
import type { PendingPayment } from '../../../queries/payments';
import { withholdFromPayout, type UnpaidPayout } from '../../../queries/payouts';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { getRetryTime, postToLedger, reservePayment } from './money-records';

/** Makes `amountCents` of a funded, unpaid payout the tenant's. The refund step then sends it. */
export async function redirectPayoutToTenant(
  change: BookingChange,
  payout: UnpaidPayout,
  amountCents: number,
): Promise<void> {
  const { transaction } = change;
  await withholdFromPayout(transaction, payout, amountCents);
  await postToLedger(change, { from: 'owed_to_provider', to: 'owed_to_tenant', amountCents });
}

/** Makes a whole unpaid payout the tenant's. The first one settles the deposit that it includes. */
export async function refundPayout(change: BookingChange, payout: UnpaidPayout): Promise<void> {
  await redirectPayoutToTenant(change, payout, payout.amountCents);
  if (payout.depositCents > 0) {
    await markDepositRefunded(change.transaction, change.booking.id, payout.depositCents);
  }
}

function reserveRefund(change: BookingChange): Promise<string> {
  const { booking } = change;
  const amountCents = booking.money.owedToTenantCents;
  return reservePayment(change, {
    purpose: 'refund',
    periodIndex: null,
    userId: booking.tenantId,
    amountCents,
  });
}

/** Whatever the ledger says is owed to the tenant is refunded, whatever its cause. */
export function listRefundSteps(booking: LockedBooking): BookingStep[] {
  const { money, refundFailedAt, failedRefundCount, processedAt } = booking;
  if (money.owedToTenantCents === 0 || booking.suspendedRoles.includes('tenant')) return [];
  const dueAt = refundFailedAt
    ? getRetryTime(refundFailedAt, failedRefundCount)
    : new Date(processedAt);
  return [{ dueAt, applyChange: reserveRefund }];
}

export async function applyRefundResult(
  change: BookingChange,
  payment: PendingPayment,
  result: PaymentResult,
): Promise<void> {
  const amount = formatMoney(payment.amountCents);
  if (result.status === 'succeeded') {
    const text = {
      tenant: `${amount} was refunded to you.`,
      provider: `${amount} was refunded to ${COUNTERPART}.`,
    };
    await recordEvent(change, { title: 'Refund sent', text, topic: 'money' });
  } else if (change.booking.failedRefundCount === 0) {
    const text = `We could not send your ${amount} refund. It is still yours, and we keep trying.`;
    await recordEvent(change, {
      title: 'Refund delayed',
      text,
      topic: 'money',
      audience: 'tenant',
    });
  }
}
