import {
  closures,
  COUNTERPART,
  describeUnpaidClosure,
  joinSentences,
  type ClosureCause,
  type PartyText,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { LockedBooking } from '../../queries/booking-locks';
import { notifyPartnerOfClosure } from './pair-partner';
import { returnEscrow } from './payments/escrow';
import { alertAboutOtherStay } from './split-stays/alert-about-other-stay';
import { changeState, type BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

function describeRefund(booking: LockedBooking): PartyText {
  const { escrowCents } = booking.money;
  if (escrowCents === 0) return describeUnpaidClosure(booking);
  const amount = formatMoney(escrowCents);
  return {
    tenant: `You get all ${amount} back.`,
    provider: `${COUNTERPART} gets all ${amount} back.`,
  };
}

/** Ends a booking before its escrow is released, and refunds what was paid. */
export async function closeBooking(
  change: BookingChange,
  cause: ClosureCause,
  reason: PartyText = '',
): Promise<void> {
  const { state, title, text } = closures[cause];
  const { escrowCents } = change.booking.money;
  await changeState(change, state, cause);
  if (escrowCents > 0) await returnEscrow(change);
  await recordEvent(change, {
    title,
    text: joinSentences(text, describeRefund(change.booking), reason),
    topic: escrowCents > 0 ? 'money' : 'deadline',
  });
  await notifyPartnerOfClosure(change, cause);
  await alertAboutOtherStay(change);
}
