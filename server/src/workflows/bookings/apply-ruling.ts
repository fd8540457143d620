import {
  COUNTERPART,
  getEarlyEndDate,
  isStayRunning,
  isUnpaidState,
  joinSentences,
  wordForRole,
  type BookingRole,
  type PartyText,
} from '@semestay/contract/bookings';
import { formatMoney, getDateInZone } from '@semestay/contract/core';
import type { LockedBooking } from '../../queries/booking-locks';
import { markResumed } from '../../queries/booking-writes';
import { settleDeposit, updateDepositChargeFailed } from '../../queries/deposit-returns';
import { saveDisputeRuling } from '../../queries/disputes';
import { markPayoutHeld, type UnpaidPayout } from '../../queries/payouts';
import { markRulingApplied, type SupportRuling } from '../../queries/support-rulings';
import { closeBooking } from './close-booking';
import { cancelStay, shortenStay } from './finish-stay';
import { applyTakedown } from './moderation-steps';
import { notifyPartnerOfClosure } from './pair-partner';
import { releaseEscrow, returnEscrow } from './payments/escrow';
import { findUnpaidPayout } from './payments/money-records';
import { hasPendingPayment } from './payments/payment-conflicts';
import { getEscalationTime, recordPayoutEvent } from './payments/payout-steps';
import { refundPayout } from './payments/refund-steps';
import { describeWaiver, waivePeriod } from './payments/waive-rent';
import { alertAboutOtherStay } from './split-stays/alert-about-other-stay';
import type { ApplyChange, BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

function explainRuling(decision: PartyText, { note }: SupportRuling): PartyText {
  return note ? joinSentences(decision, `Support wrote: “${note}”`) : decision;
}

/** Ends `clause` with the party in `role`: "… to you." or "… to Maya Chen." */
function nameRecipient(clause: string, role: BookingRole): PartyText {
  return wordForRole(role, `${clause} to you.`, `${clause} to ${COUNTERPART}.`);
}

function announceRuling(
  change: BookingChange,
  ruling: SupportRuling,
  decision: PartyText,
): Promise<void> {
  return recordEvent(change, {
    title: 'Support decided',
    text: explainRuling(decision, ruling),
    topic: 'money',
  });
}

/** Support's statement has already changed the state, so only the money remains. */
async function resolveDispute(change: BookingChange, ruling: SupportRuling): Promise<void> {
  const { transaction, booking, at } = change;
  const amount = formatMoney(booking.money.escrowCents);
  await saveDisputeRuling(
    transaction,
    booking.id,
    { outcome: booking.state, note: ruling.note },
    at,
  );
  if (booking.state === 'released') {
    // Retries and deadlines count from now, as after a suspension.
    if (!booking.pausedAt) await markResumed(transaction, booking.id, change.context.clock.now());
    await releaseEscrow(change);
    await announceRuling(change, ruling, nameRecipient(`${amount} is released`, 'provider'));
  } else {
    await returnEscrow(change);
    await announceRuling(change, ruling, nameRecipient(`${amount} is refunded`, 'tenant'));
    await notifyPartnerOfClosure(change, 'support');
    await alertAboutOtherStay(change);
  }
}

async function refundHeldPayout(
  change: BookingChange,
  ruling: SupportRuling,
  payout: UnpaidPayout,
): Promise<void> {
  const refundedCents = await refundPayout(change, payout);
  if (refundedCents === 0) return;
  await announceRuling(
    change,
    ruling,
    nameRecipient(`A held payout of ${formatMoney(refundedCents)} is refunded`, 'tenant'),
  );
}

async function extendHold(
  change: BookingChange,
  ruling: SupportRuling,
  payout: UnpaidPayout,
): Promise<void> {
  await markPayoutHeld(change.transaction, payout.id, getEscalationTime(change.at));
  const decision = `${formatMoney(payout.amountCents)} stays held for now.`;
  await recordPayoutEvent(change, 'Support decided', explainRuling(decision, ruling));
}

async function cancelLiveBooking(change: BookingChange, ruling: SupportRuling): Promise<void> {
  const { booking } = change;
  const reason = explainRuling('', ruling);
  if (isStayRunning(booking)) await cancelStay(change, reason);
  else if (isUnpaidState(booking.state) || booking.state === 'paid_escrow') {
    await closeBooking(change, 'support', reason);
  }
}

/** Moves the last day for a cancellation that waits for a payout, so that no more rent accrues. */
export function findEarlyEndForCancellation(booking: LockedBooking): ApplyChange | undefined {
  if (booking.pendingRuling?.kind !== 'cancel_booking' || !isStayRunning(booking)) return undefined;
  // Rent cannot be repriced while it is being charged.
  if (hasPendingPayment(booking, 'rent_charge')) return undefined;
  const today = getDateInZone(new Date(booking.processedAt), booking.timeZone);
  if (getEarlyEndDate(booking.rentPeriods, today) >= booking.endDate) return undefined;
  return (change) =>
    shortenStay(
      { ...change, actor: 'support' },
      'Semestay support cancels this stay as soon as a payout in progress has ended.',
    );
}

/** A ruling that an earlier ruling or payment has made obsolete changes nothing. */
export async function applyRuling(change: BookingChange, ruling: SupportRuling): Promise<void> {
  const { transaction, booking, at } = change;
  await markRulingApplied(transaction, ruling.id, at);
  switch (ruling.kind) {
    case 'dispute':
      return resolveDispute(change, ruling);
    case 'end_stay':
      if (!isStayRunning(booking)) return;
      return shortenStay(change, explainRuling('Support ended the stay.', ruling));
    case 'cancel_booking':
      return cancelLiveBooking(change, ruling);
    case 'takedown':
      return applyTakedown(change);
    case 'retry_deposit':
      return updateDepositChargeFailed(transaction, booking.id, false);
    case 'waive_rent': {
      const period = booking.rentPeriods[ruling.periodIndex];
      if (period?.status !== 'due') return;
      await waivePeriod(change, period);
      return announceRuling(change, ruling, `Support ${describeWaiver(period)}`);
    }
    case 'deposit':
      await settleDeposit(transaction, booking.id, ruling.amountCents, ruling.note);
      return announceRuling(
        change,
        ruling,
        nameRecipient(
          `In all, ${formatMoney(ruling.amountCents)} of the deposit goes back`,
          'tenant',
        ),
      );
    case 'refund_payout':
    case 'keep_holding': {
      const payout = findUnpaidPayout(booking, ruling.periodIndex);
      if (payout?.state !== 'held') return;
      const applyToPayout = ruling.kind === 'refund_payout' ? refundHeldPayout : extendHold;
      return applyToPayout(change, ruling, payout);
    }
  }
}
