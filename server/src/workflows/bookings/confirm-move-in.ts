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
    await recordEvent(change, {
      title: 'Move-in confirmed',
      text: `The tenant moved in, so ${formatMoney(change.booking.money.escrowCents)} is released to the provider.`,
      topic: 'money',
    });
  });
}
