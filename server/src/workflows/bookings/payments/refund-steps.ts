import { COUNTERPART } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import { markDepositRefunded } from '../../../queries/deposit-returns';
import type { PendingPayment } from '../../../queries/payments';
import { withholdFromPayout, type UnpaidPayout } from '../../../queries/payouts';
import {
  getPeriodChargeId,
  getRefundSource,
  getUnreturnedCents,
} from '../../../queries/source-charges';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { getRetryTime, postToLedger, reservePayment } from './money-records';
import { hasPendingPayment } from './payment-conflicts';

/**
 * Makes `amountCents` of a funded, unpaid payout the tenant's. The refund step then sends it back to
 * `chargeId`, or else to the first charge.
 */
export async function redirectPayoutToTenant(
  change: BookingChange,
  payout: UnpaidPayout,
  amountCents: number,
  chargeId?: string,
): Promise<void> {
  const { transaction } = change;
  await withholdFromPayout(transaction, payout, amountCents);
  await postToLedger(change, {
    from: 'owed_to_provider',
    to: 'owed_to_tenant',
    amountCents,
    paymentId: chargeId,
  });
}

/**
 * Makes an unpaid payout the tenant's, and returns the amount. The first one settles its deposit.
 * What the provider has already returned of that deposit from other money stays in the payout.
 */
export async function refundPayout(change: BookingChange, payout: UnpaidPayout): Promise<number> {
  const { transaction, booking } = change;
  const chargeId = await getPeriodChargeId(transaction, booking.id, payout.periodIndex);
  const amountCents = Math.min(payout.amountCents, await getUnreturnedCents(transaction, chargeId));
  if (amountCents === 0) return 0;
  await redirectPayoutToTenant(change, payout, amountCents, chargeId);
  if (payout.depositCents > 0)
    await markDepositRefunded(transaction, booking.id, payout.depositCents);
  return amountCents;
}

/** Refunds one charge. The step repeats while more is owed. */
async function reserveRefund(change: BookingChange): Promise<string> {
  const { transaction, booking } = change;
  const source = await getRefundSource(transaction, booking.id);
  const dueCents = Math.min(booking.money.owedToTenantCents, source.refundableCents);
  const isOffset = source.reversedCents > 0;
  return reservePayment(change, {
    purpose: 'refund',
    periodIndex: null,
    userId: booking.tenantId,
    amountCents: isOffset ? Math.min(dueCents, source.reversedCents) : dueCents,
    sourceId: source.id,
    payerId: source.payerId,
    isOffset,
  });
}

/** Whatever the ledger says is owed to the tenant is refunded, whatever its cause. */
export function listRefundSteps(booking: LockedBooking): BookingStep[] {
  const { money, refundFailedAt, failedRefundCount, processedAt } = booking;
  if (money.owedToTenantCents === 0 || booking.suspendedRoles.includes('tenant')) return [];
  if (hasPendingPayment(booking, 'refund') || booking.openReversals.length > 0) return [];
  const dueAt = refundFailedAt
    ? getRetryTime(refundFailedAt, failedRefundCount)
    : new Date(processedAt);
  return [{ dueAt, applyChange: reserveRefund }];
}

export async function applyRefundResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const amount = formatMoney(payment.amountCents);
  if (payment.isOffset) {
    const { amountCents, sourceId: paymentId } = payment;
    await postToLedger(change, { from: 'reversed', to: 'shortfall', amountCents, paymentId });
    const text = `The bank has already returned ${amount}, so it is not refunded a second time.`;
    await recordEvent(change, { title: 'Refund settled', text, topic: 'money' });
  } else if (result.status === 'succeeded') {
    const text = {
      tenant: `${amount} was refunded to ${payment.payer ? 'the card that paid through your link' : (payment.instrumentLabel ?? 'you')}.`,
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
