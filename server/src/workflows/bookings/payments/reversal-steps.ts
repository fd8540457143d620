import { joinSentences, type BookingRole, type PaymentKind } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import type { Posting } from '../../../queries/ledger';
import {
  markPaymentReturned,
  markReversalPosted,
  markReversalResolved,
  type OpenReversal,
} from '../../../queries/payment-reversals';
import type { ApplyChange, BookingChange } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { postToLedger } from './money-records';
import { getEscalationTime } from './payout-steps';

interface ReversalEffect extends Pick<Posting, 'from' | 'to'> {
  title: string;
  /** Is followed by the amount. */
  cause: string;
  audience?: BookingRole;
}

const effectsByKind: Record<PaymentKind, ReversalEffect> = {
  charge: {
    from: 'shortfall',
    to: 'reversed',
    title: 'Payment reversed',
    cause: 'The payer’s bank took back',
  },
  transfer: {
    from: 'paid_out',
    to: 'owed_to_provider',
    title: 'Payout returned',
    cause: 'Your bank returned a payout of',
    audience: 'provider',
  },
  refund: {
    from: 'refunded',
    to: 'owed_to_tenant',
    title: 'Refund returned',
    cause: 'The bank returned a refund of',
  },
};

const decisionsByOutcome = {
  recovered: 'has been recovered.',
  lost: 'stays with its payer, and counts towards any refund of that payment.',
  resend: 'is being sent again.',
};

async function postReversal(
  change: BookingChange,
  { id, amountCents, payment }: OpenReversal,
): Promise<void> {
  const { transaction, at } = change;
  // The ledger holds nothing of a failed payment.
  if (payment.status === 'failed') return markReversalResolved(transaction, id, at);

  const { from, to, title, cause, audience } = effectsByKind[payment.kind];
  await markReversalPosted(transaction, id, at);
  await postToLedger(change, { from, to, amountCents, paymentId: payment.id });
  if (payment.kind !== 'charge')
    await markPaymentReturned(transaction, payment.id, getEscalationTime(at));
  const text = `${cause} ${formatMoney(amountCents)}. Support is looking into it, and this booking’s payouts and refunds wait until then.`;
  await recordEvent(change, { title, text, audience, topic: 'money' });
}

async function resolveReversal(
  change: BookingChange,
  { id, amountCents, note, payment }: OpenReversal,
  outcome: keyof typeof decisionsByOutcome,
): Promise<void> {
  await markReversalResolved(change.transaction, id, change.at);
  if (outcome === 'recovered') {
    await postToLedger(change, {
      from: 'reversed',
      to: 'shortfall',
      amountCents,
      paymentId: payment.id,
    });
  }
  const decision = `The reversed ${formatMoney(amountCents)} ${decisionsByOutcome[outcome]}`;
  await recordEvent(change, {
    title: 'Support decided',
    text: joinSentences(decision, `Support wrote: “${note}”`),
    audience: effectsByKind[payment.kind].audience,
    topic: 'money',
  });
}

/** A reversal that arrives before its payment's result waits for that result. */
export function findReversalChange({ openReversals }: LockedBooking): ApplyChange | undefined {
  for (const reversal of openReversals) {
    const { isPosted, outcome, payment } = reversal;
    if (!isPosted && payment.status !== 'pending')
      return (change) => postReversal(change, reversal);
    if (outcome) return (change) => resolveReversal(change, reversal, outcome);
  }
  return undefined;
}
