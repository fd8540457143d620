import { randomUUID } from 'node:crypto';
import {
  COUNTERPART,
  isAcceptedAndLive,
  isPaidState,
  type ArrivalInstructions,
} from '@semestay/contract/bookings';
import { formatCalendarDate, getStartOfDateInZone } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../../context';
import {
  hasArrivalInstructions,
  upsertArrivalInstructions,
} from '../../../queries/arrival-instructions';
import type { BookingDetailRow } from '../../../queries/booking-details';
import type { LockedBooking } from '../../../queries/booking-locks';
import { publishChange } from '../../alerts/events/publish-change';
import { tryConsumeQuota } from '../../operations/quotas';
import type { BookingChange, Reminder } from '../steps/booking-change';
import type { BookingKey } from '../steps/perform-action';
import { alertParty } from '../steps/record-event';
import { runProviderChange } from './run-provider-change';

/** 10:00, three days before move-in day. */
const REMINDER_NOTICE_HOURS = 62;

/** Door codes and passwords stay out of the alert, which also goes by mail. */
async function alertTenant(change: BookingChange): Promise<void> {
  const isWithinQuota = await tryConsumeQuota(change.context, change.transaction, {
    name: 'arrivalAlertsPerBookingPerDay',
    subjectIds: [change.booking.id],
  });
  if (!isWithinQuota) return;
  await alertParty(change, 'tenant', `arrival:${randomUUID()}`, {
    title: 'New arrival instructions',
    text: `${COUNTERPART} wrote how to get in. Open the app before you travel, and you will have them offline too.`,
    topic: 'deadline',
  });
}

export function saveArrivalInstructions(
  context: Context,
  key: BookingKey,
  instructions: ArrivalInstructions,
): Promise<void> {
  return runProviderChange(context, key, async (change) => {
    const { transaction, booking } = change;
    const hasChanged = await upsertArrivalInstructions(transaction, booking.id, instructions);
    if (!hasChanged) return;
    await publishChange(context, transaction, [booking.tenantId, booking.providerId], ['bookings']);
    if (isPaidState(booking.state)) await alertTenant(change);
  });
}

/** The tenant sees them from payment until the stay ends or is called off. */
export function getVisibleInstructions(row: BookingDetailRow): ArrivalInstructions | null {
  const isVisible = isAcceptedAndLive(row) && (row.role === 'provider' || isPaidState(row.state));
  return isVisible ? row.arrivalInstructions : null;
}

async function remindProvider(change: BookingChange): Promise<void> {
  const { id, startDate } = change.booking;
  if (await hasArrivalInstructions(change.transaction, id)) return;
  await alertParty(change, 'provider', `arrival-reminder:${startDate}`, {
    title: 'Write the arrival instructions',
    text: `${COUNTERPART} moves in on ${formatCalendarDate(startDate)}. Say how to get the keys, open the door, join the Wi-Fi and whom to call.`,
    topic: 'deadline',
    path: `/booking/${id}/arrival`,
  });
}

export function listArrivalReminders(booking: LockedBooking): Reminder[] {
  if (booking.state !== 'paid_escrow' || booking.pausedAt) return [];
  const moveInDayStart = getStartOfDateInZone(booking.startDate, booking.timeZone);
  // After a late payment, the provider has an hour to write them unasked.
  const dueAt = max([
    subHours(moveInDayStart, REMINDER_NOTICE_HOURS),
    addHours(booking.stateChangedAt, 1),
  ]);
  return [{ dueAt, expiresAt: addHours(moveInDayStart, 24), applyChange: remindProvider }];
}
