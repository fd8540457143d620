import { formatMoney } from '@semestay/contract/core';
import type { Context } from '../../context';
import { answerWholeRequest } from './answer-request';
import { notifyPartnerOfDropOut } from './pair-partner';
import { returnEscrow } from './payments/escrow';
import { changeState, type BookingChange } from './steps/booking-change';
import { performAction, type BookingKey } from './steps/perform-action';
import { recordEvent } from './steps/record-event';

async function cancelAndRefund(change: BookingChange): Promise<void> {
  const { escrowCents } = change.booking.money;
  const isPaid = escrowCents > 0;
  await changeState(change, 'cancelled');
  if (isPaid) await returnEscrow(change);
  const outcome = isPaid
    ? `The tenant gets all ${formatMoney(escrowCents)} back.`
    : 'Nothing was charged.';
  await recordEvent(change, {
    title: 'Booking cancelled',
    text: `The ${change.actor} cancelled. ${outcome}`,
    topic: isPaid ? 'money' : 'deadline',
  });
}

export function cancelBooking(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'cancel', async (change) => {
    // Otherwise a provider could split a pair by cancelling one half and accepting the other.
    if (change.actor === 'provider' && change.booking.state === 'requested') {
      await answerWholeRequest(change, cancelAndRefund);
      return;
    }
    await cancelAndRefund(change);
    await notifyPartnerOfDropOut(change);
  });
}
