import {
  bookingRefusals,
  COUNTERPART,
  listUnpaidRent,
  type RentInstallment,
  type RentPeriod,
} from '@semestay/contract/bookings';
import { formatDateRange, formatMoney, getDateInZone } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { RefusalError } from '../../../refusal-error';
import type { BookingChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { recordEvent } from '../steps/record-event';
import { assertChargeUnaffected } from './payment-conflicts';
import { omitPeriods, settlePeriods } from './schedule-payouts';

/** Completes a sentence that starts with whoever waived `period`. */
export function describeWaiver({ amountCents, dueDate, endDate }: RentPeriod): string {
  return `waived the ${formatMoney(amountCents)} rent for ${formatDateRange(dueDate, endDate)}. It is no longer owed.`;
}

export async function waivePeriod(change: BookingChange, period: RentPeriod): Promise<void> {
  assertChargeUnaffected(change.booking, omitPeriods(change.booking, [period]));
  await settlePeriods(change, [period], 'waived');
}

export function waiveRent(context: Context, key: BookingKey, rent: RentInstallment): Promise<void> {
  return performAction(context, key, 'waive_rent', async (change) => {
    const { booking, at } = change;
    const period = listUnpaidRent(booking).find(({ dueDate }) => dueDate === rent.dueDate);
    const isDue = rent.dueDate <= getDateInZone(at, booking.timeZone);
    if (!isDue || period?.amountCents !== rent.amountCents) {
      const message = 'That amount is not owed for that date, so nothing was waived.';
      throw new RefusalError(bookingRefusals.termsChanged, { message });
    }
    await waivePeriod(change, period);
    const waiver = describeWaiver(period);
    await recordEvent(change, {
      title: 'Rent waived',
      text: { tenant: `${COUNTERPART} ${waiver}`, provider: `You ${waiver}` },
      topic: 'money',
    });
  });
}
