import {
  COUNTERPART,
  DEPOSIT_RETURN_DAYS,
  getEarlyEndDate,
  joinSentences,
  listUnpaidRent,
  sumAmounts,
  type PartyText,
} from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney, getDateInZone } from '@semestay/contract/core';
import { REVIEW_WINDOW_DAYS } from '@semestay/contract/reviews';
import type { LockedBooking } from '../../queries/booking-locks';
import { markStayEnded } from '../../queries/booking-writes';
import { insertDueDeposit } from '../../queries/deposit-returns';
import { changeTerms } from './change-terms';
import { notifyPartnerOfClosure } from './pair-partner';
import { refundPayout } from './payments/refund-steps';
import { changeState, type BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

const REVIEW_INVITATION = `How did it go? You have ${REVIEW_WINDOW_DAYS} days to review ${COUNTERPART}.`;

function describeOwedRent(booking: LockedBooking): string {
  const owedCents = sumAmounts(listUnpaidRent(booking));
  return owedCents > 0 ? `${formatMoney(owedCents)} of rent is still owed.` : '';
}

/** Frees the spot and makes the deposit due. Returns what the parties are told about the money. */
async function closeStay({ transaction, booking, at }: BookingChange): Promise<PartyText> {
  await markStayEnded(transaction, booking.id, at);
  if (booking.depositCents === 0 || booking.depositStatus !== null)
    return describeOwedRent(booking);

  await insertDueDeposit(transaction, booking.id);
  const deposit = `${formatMoney(booking.depositCents)} deposit within ${DEPOSIT_RETURN_DAYS} days of the stay’s end.`;
  return joinSentences(describeOwedRent(booking), {
    tenant: `${COUNTERPART} returns your ${deposit}`,
    provider: `You return the ${deposit}`,
  });
}

export async function finishStay(change: BookingChange): Promise<void> {
  const lastDay = `The last day was ${formatCalendarDate(change.booking.endDate)}.`;
  const text = joinSentences(lastDay, await closeStay(change), REVIEW_INVITATION);
  await recordEvent(change, { title: 'Stay ended', text, topic: 'deadline' });
}

function moveToEarliestEnd(change: BookingChange): Promise<BookingChange> {
  const today = getDateInZone(change.at, change.booking.timeZone);
  const endDate = getEarlyEndDate(change.booking.rentPeriods, today);
  // A ruling goes ahead of an overdue end of the stay, which it must not postpone.
  return changeTerms(change, endDate < change.booking.endDate ? { endDate } : {});
}

/** Ends a running stay at once, and refunds every payout that the provider has not received. */
export async function cancelStay(change: BookingChange, reason: PartyText): Promise<void> {
  const { unpaidPayouts, depositStatus } = change.booking;
  const cancelled = await changeState(await moveToEarliestEnd(change), 'cancelled', 'support');
  for (const payout of unpaidPayouts) await refundPayout(change, payout);

  const isDepositRefunded = unpaidPayouts.some(({ depositCents }) => depositCents > 0);
  const booking = {
    ...cancelled.booking,
    depositStatus: isDepositRefunded ? 'settled' : depositStatus,
  } as const;
  const heldCents = sumAmounts(unpaidPayouts);
  const refund = `The ${formatMoney(heldCents)} that Semestay still holds is refunded to`;
  const text = joinSentences(
    'Semestay support cancelled this stay, so it ends now.',
    heldCents > 0 ? { tenant: `${refund} you.`, provider: `${refund} ${COUNTERPART}.` } : '',
    await closeStay({ ...change, booking }),
    reason,
  );
  await recordEvent(change, { title: 'Booking cancelled', text, topic: 'money' });
  await notifyPartnerOfClosure(change, 'support');
}

/** Moves the last day as early as it can be. The stay runs until then. */
export async function shortenStay(change: BookingChange, cause: PartyText): Promise<void> {
  const { booking } = await moveToEarliestEnd(change);
  const lastDay = `The last day is now ${formatCalendarDate(booking.endDate)}, and no rent is due for later days.`;
  await recordEvent(change, {
    title: 'The stay ends early',
    text: joinSentences(cause, lastDay, describeOwedRent(booking)),
    topic: 'money',
  });
}
