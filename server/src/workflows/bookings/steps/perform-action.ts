import {
  bookingRefusals,
  describeBooking,
  isActionForRole,
  type BookingAction,
} from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { findBookingRole } from '../../../queries/booking-reads';
import { resolveReferences } from '../../../queries/text-references';
import { RefusalError, requireFound } from '../../../refusal-error';
import { getBookingRevision } from '../booking-revision';
import { advanceBookingToNow, completeDuePayments } from './advance-booking';
import { getPartyId, type PartyChange } from './booking-change';
import { planNextStep } from './plan-next-step';
import { addressText } from './record-event';
import { completeChange, findUnsentPayment, lockBooking } from './run-due-steps';

/** A booking as addressed by one user, who may not be a party to it. */
export interface BookingKey {
  userId: string;
  bookingId: string;
  /** The revision that the user confirmed an action on. */
  expectedRevision?: string;
}

function hasOutstandingWork({ booking, at }: PartyChange): boolean {
  if (findUnsentPayment(booking)) return true;
  const step = planNextStep(booking, at);
  return step !== undefined && step.dueAt <= at;
}

async function assertActionAllowed(change: PartyChange, action: BookingAction): Promise<void> {
  const { transaction, booking, actor, at } = change;
  const { actions, status } = describeBooking(booking, actor, at);
  if (actions.includes(action)) return;
  const isListingFull = booking.requestObstacle === 'reserved' || booking.closureCause === 'filled';
  if (action === 'accept' && isListingFull) throw new RefusalError(bookingRefusals.listingFull);
  const { wrongState } = bookingRefusals;
  const text = addressText(booking, actor, `${wrongState.message} ${status.sentence}`);
  const message = await resolveReferences(transaction, text, getPartyId(booking, actor));
  throw new RefusalError(wrongState, { message });
}

/**
 * Runs a party's action under the booking's row lock, if the contract allows it. Overdue work goes
 * first, so a deadline never depends on the sweep's timing. Payments that the action causes are
 * made before this resolves.
 */
export async function performAction<Result>(
  context: Context,
  { userId, bookingId, expectedRevision }: BookingKey,
  action: BookingAction,
  applyChange: (change: PartyChange) => Promise<Result>,
): Promise<Result> {
  const actor = requireFound(await findBookingRole(context.database, bookingId, userId));
  if (!isActionForRole(action, actor)) throw new RefusalError(coreRefusals.wrongParty);

  while (true) {
    const outcome = await context.database.runTransaction(async (transaction) => {
      const booking = await lockBooking(transaction, bookingId);
      const change = { context, transaction, booking, actor, at: context.clock.now() };
      if (hasOutstandingWork(change)) return undefined;
      await assertActionAllowed(change, action);
      if (expectedRevision && expectedRevision !== getBookingRevision(booking)) {
        throw new RefusalError(bookingRefusals.termsChanged);
      }
      const result = await applyChange(change);
      return { result, at: change.at, booking: await completeChange(change) };
    });
    if (outcome) {
      // The action stands even if the processor does not answer: the sweep repeats the call.
      await completeDuePayments(context, outcome.booking, { now: outcome.at, until: outcome.at });
      return outcome.result;
    }
    await advanceBookingToNow(context, bookingId);
  }
}
