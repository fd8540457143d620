import { COUNTERPART, getEarlyEndDate, wordForRole } from '@semestay/contract/bookings';
import { formatCalendarDate, getDateInZone } from '@semestay/contract/core';
import type { Context } from '../../context';
import { updateEndProposal } from '../../queries/booking-writes';
import { shortenStay } from './finish-stay';
import { performAction, type BookingKey } from './steps/perform-action';
import { recordEvent } from './steps/record-event';

export function proposeEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'propose_end', async (change) => {
    await updateEndProposal(change.transaction, change.booking.id, change.actor);
    const today = getDateInZone(change.at, change.booking.timeZone);
    const endDate = formatCalendarDate(getEarlyEndDate(change.booking.rentPeriods, today));
    const request = `asked to end the stay on ${endDate}. It continues unless you both agree.`;
    await recordEvent(change, {
      title: 'Early end proposed',
      text: wordForRole(change.actor, `You ${request}`, `${COUNTERPART} ${request}`),
      topic: 'money',
    });
  });
}

export function agreeToEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'agree_to_end', (change) =>
    shortenStay(change, 'You both agreed to end the stay.'),
  );
}

export function dismissEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'dismiss_end', async (change) => {
    await updateEndProposal(change.transaction, change.booking.id, null);
    await recordEvent(change, {
      title: 'The stay continues',
      text: wordForRole(
        change.actor,
        'You chose to keep the stay as agreed.',
        `${COUNTERPART} chose to keep the stay as agreed.`,
      ),
      topic: 'money',
    });
  });
}
