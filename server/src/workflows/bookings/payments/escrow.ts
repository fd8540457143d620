import {
  COUNTERPART,
  getFirstPaymentCents,
  joinSentences,
  listFirstPaymentPeriods,
  type RentPlan,
} from '@semestay/contract/bookings';
import { formatMoney, getDateInZone } from '@semestay/contract/core';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import { saveFirstChargeResult } from '../../../queries/booking-writes';
import type { ChargeOrigin, PendingPayment } from '../../../queries/payments';
import { insertFirstPayout } from '../../../queries/payouts';
import { saveRentPeriods, updateRentStatus } from '../../../queries/rent-periods';
import { getPeriodChargeId } from '../../../queries/source-charges';
import { changeState, type BookingChange } from '../steps/booking-change';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { openDisputeWindow } from './dispute-window';
import { recordFirstChargeFailure } from './first-charge-failure';
import { explainChargeFailure, postToLedger, reservePayment } from './money-records';
import { schedulePayouts } from './schedule-payouts';

export function reserveFirstCharge(change: BookingChange, origin: ChargeOrigin): Promise<string> {
  const { booking } = change;
  const amountCents = getFirstPaymentCents(booking);
  return reservePayment(change, {
    ...origin,
    purpose: 'first_charge',
    periodIndex: 0,
    userId: booking.tenantId,
    amountCents,
  });
}

export async function applyFirstChargeResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const { transaction, booking } = change;
  const amount = formatMoney(payment.amountCents);
  // The booking may have been cancelled while the charge was in progress.
  const isCancelled = booking.state === 'cancelled';
  if (result.status === 'failed') {
    if (isCancelled) return;
    return recordFirstChargeFailure(
      change,
      payment,
      explainChargeFailure(payment, result.failureReason),
    );
  }
  await saveFirstChargeResult(transaction, booking.id, result.reference);
  await updateRentStatus(transaction, booking.id, listFirstPaymentPeriods(booking), 'paid');
  if (isCancelled) {
    return postToLedger(change, {
      from: 'escrow',
      to: 'owed_to_tenant',
      amountCents: payment.amountCents,
    });
  }
  const paid = await openDisputeWindow(
    await changeState({ ...change, actor: 'tenant' }, 'paid_escrow'),
  );
  await recordEvent(change, {
    title: 'Paid into escrow',
    text: joinSentences({
      tenant: `Your ${amount} is held until you confirm move-in.`,
      provider: `${amount} is held until ${COUNTERPART} confirms move-in.`,
    }),
    nextStep: describeDeadline(paid.booking),
    topic: 'money',
  });
}

/** Stores the periods of `plan`, and refunds the joined rent that pays none of them in full. */
export async function reallocateEscrow(change: BookingChange, plan: RentPlan): Promise<void> {
  const { transaction, booking } = change;
  // The database refuses to reprice or delete a period while it is paid.
  await updateRentStatus(transaction, booking.id, listFirstPaymentPeriods(booking).slice(1), 'due');
  await saveRentPeriods(transaction, booking.id, plan.rentPeriods);
  await updateRentStatus(transaction, booking.id, listFirstPaymentPeriods(plan), 'paid');

  const amountCents = booking.joinedRentCents - plan.joinedRentCents;
  if (amountCents === 0) return;
  const paymentId = await getPeriodChargeId(transaction, booking.id, 0);
  await postToLedger(change, { from: 'escrow', to: 'owed_to_tenant', amountCents, paymentId });
}

/** Makes the escrow the provider's, and schedules the later payouts. */
export async function releaseEscrow(change: BookingChange): Promise<void> {
  const { transaction, booking, at } = change;
  const amountCents = booking.money.escrowCents;
  await postToLedger(change, { from: 'escrow', to: 'owed_to_provider', amountCents });
  const dueDate = getDateInZone(at, booking.timeZone);
  await insertFirstPayout(transaction, booking.id, { payableAt: at, dueDate });
  await schedulePayouts(transaction, booking);
}

/** Makes the escrow the tenant's again. The refund step then sends it. */
export async function returnEscrow(change: BookingChange): Promise<void> {
  const { booking } = change;
  const amountCents = booking.money.escrowCents;
  await postToLedger(change, { from: 'escrow', to: 'owed_to_tenant', amountCents });
}
