import { COUNTERPART } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { Context } from '../../context';
import { releaseEscrow } from './payments/escrow';
import { changeState } from './steps/booking-change';
import { performAction, type BookingKey } from './steps/perform-action';
import { recordEvent } from './steps/record-event';

export function confirmMoveIn(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'confirm_move_in', async (change) => {
    const movedIn = await changeState(change, 'moved_in');
    await changeState(movedIn, 'released');
    await releaseEscrow(change);
    const amount = formatMoney(change.booking.money.escrowCents);
    await recordEvent(change, {
      title: 'Move-in confirmed',
      text: {
        tenant: `You confirmed move-in, so ${amount} is released to ${COUNTERPART}.`,
        provider: `${COUNTERPART} confirmed move-in, so ${amount} is released to you.`,
      },
      topic: 'money',
    });
  });
}
