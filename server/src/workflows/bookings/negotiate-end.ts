import { formatCalendarDate } from '@semestay/contract/core';
import type { Context } from '../../context';
import { updateEndProposal } from '../../queries/booking-writes';
import { findEarlyEndDate, finishStayEarly } from './finish-stay';
import { performAction, type BookingKey } from './steps/perform-action';
import { recordEvent } from './steps/record-event';

export function proposeEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'propose_end', async (change) => {
    await updateEndProposal(change.transaction, change.booking.id, change.actor);
    const endDate = formatCalendarDate(await findEarlyEndDate(change));
    await recordEvent(change, {
      title: 'Early end proposed',
      text: `The ${change.actor} asks to end the stay with the period already paid, on ${endDate}. It continues unless both agree.`,
      topic: 'money',
    });
  });
}

export function agreeToEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'agree_to_end', (change) =>
    finishStayEarly(change, 'Both agreed to end the stay.'),
  );
}

export function dismissEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'dismiss_end', async (change) => {
    await updateEndProposal(change.transaction, change.booking.id, null);
    await recordEvent(change, {
      title: 'The stay continues',
      text: `The ${change.actor} chose to keep the stay as agreed.`,
      topic: 'update',
    });
  });
}
