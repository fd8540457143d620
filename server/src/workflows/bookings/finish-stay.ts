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
import type { LockedBooking } from '../../queries/booking-locks';
import { markStayEnded } from '../../queries/booking-writes';
import { insertDueDeposit } from '../../queries/deposit-returns';
import { changeTerms } from './change-terms';
import type { BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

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
  const deposit = `${formatMoney(booking.depositCents)} deposit within ${DEPOSIT_RETURN_DAYS} days of the last day.`;
  return joinSentences(describeOwedRent(booking), {
    tenant: `${COUNTERPART} returns your ${deposit}`,
    provider: `You return the ${deposit}`,
  });
}

export async function finishStay(change: BookingChange): Promise<void> {
  const lastDay = `The last day was ${formatCalendarDate(change.booking.endDate)}.`;
  const text = joinSentences(lastDay, await closeStay(change));
  await recordEvent(change, { title: 'Stay ended', text, topic: 'deadline' });
}

/** Moves the last day as early as it can be. The stay runs until then. */
export async function shortenStay(change: BookingChange, cause: PartyText): Promise<void> {
  const today = getDateInZone(change.at, change.booking.timeZone);
  const endDate = getEarlyEndDate(change.booking.rentPeriods, today);
  const { booking } = await changeTerms(change, { endDate });
  const lastDay = `The last day is now ${formatCalendarDate(endDate)}, and no rent is due for later days.`;
  await recordEvent(change, {
    title: 'The stay ends early',
    text: joinSentences(cause, lastDay, describeOwedRent(booking)),
    topic: 'money',
  });
}
