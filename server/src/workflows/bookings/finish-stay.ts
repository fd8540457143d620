import { DEPOSIT_RETURN_DAYS, getPaidThroughDate } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney, type CalendarDate } from '@semestay/contract/core';
import { markStayEnded } from '../../queries/booking-writes';
import { insertDueDeposit } from '../../queries/deposit-returns';
import { selectLastPaidPeriodIndex } from '../../queries/payments';
import { deleteUnchargedPayouts } from '../../queries/payouts';
import { changeState, type BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

/** Frees the spot and makes the deposit due. */
async function closeStay(
  change: BookingChange,
  endDate: CalendarDate,
  event: { title: string; text: string },
): Promise<void> {
  const { transaction, booking, at } = change;
  await markStayEnded(transaction, booking.id, endDate, at);
  let { text } = event;
  if (booking.depositCents > 0 && booking.depositStatus === null) {
    await insertDueDeposit(transaction, booking.id);
    text += ` The provider returns the ${formatMoney(booking.depositCents)} deposit within ${DEPOSIT_RETURN_DAYS} days of the stay's end.`;
  }
  await recordEvent(change, { title: event.title, text, topic: 'deadline' });
}

export function finishStay(change: BookingChange): Promise<void> {
  const { endDate } = change.booking;
  const text = `The last day was ${formatCalendarDate(endDate)}.`;
  return closeStay(change, endDate, { title: 'Stay ended', text });
}

export async function findEarlyEndDate({
  transaction,
  booking,
}: BookingChange): Promise<CalendarDate> {
  return getPaidThroughDate(booking, await selectLastPaidPeriodIndex(transaction, booking.id));
}

/** Cancels a stay with the period already paid. `cause` is a sentence that both parties read. */
export async function finishStayEarly(change: BookingChange, cause: string): Promise<void> {
  const endDate = await findEarlyEndDate(change);
  await changeState(change, 'cancelled');
  await deleteUnchargedPayouts(change.transaction, change.booking.id);
  const text = `${cause} Its last day is ${formatCalendarDate(endDate)}, and no more rent is charged.`;
  await closeStay(change, endDate, { title: 'Stay ended early', text });
}
