import {
  bookingRefusals,
  COUNTERPART,
  joinSentences,
  type Acceptance,
  type PartyText,
} from '@semestay/contract/bookings';
import { safetyRefusals } from '@semestay/contract/safety';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { canContactUser, selectBlockStatus } from '../../queries/blocks';
import { enableRemainingDates } from '../../queries/listing-spots';
import { RefusalError } from '../../refusal-error';
import { closeBooking } from './close-booking';
import { findPartnerChange } from './pair-partner';
import { changeState, type ApplyChange, type BookingChange } from './steps/booking-change';
import { performAction, type BookingKey } from './steps/perform-action';
import { describeDeadline, recordEvent } from './steps/record-event';
import { completeChange } from './steps/run-due-steps';

/** A pair is answered in one transaction, so both halves get the answer or neither does. */
export async function answerWholeRequest(
  change: BookingChange,
  applyAnswer: ApplyChange,
): Promise<void> {
  await applyAnswer(change);
  const partnerChange = await findPartnerChange(change);
  if (partnerChange?.booking.state !== 'requested') return;
  await applyAnswer(partnerChange);
  await completeChange(partnerChange);
}

async function assertApplicantNotBlocked({ transaction, booking }: BookingChange): Promise<void> {
  if (await canContactUser(transaction, booking.providerId, booking.tenantId)) return;
  const { isBlocked } = await selectBlockStatus(transaction, booking.providerId, booking.tenantId);
  const message = isBlocked
    ? 'You blocked someone in this request. Decline it, or unblock them first.'
    : 'Someone in this request is no longer available, so it can only be declined.';
  throw new RefusalError(safetyRefusals.userUnavailable, { message });
}

/** The tenant is the actor when they accept the provider's counter-offer. */
export async function reserveSpot(
  change: BookingChange,
  agreedTerms: PartyText = '',
): Promise<void> {
  await assertApplicantNotBlocked(change);
  const accepted = await changeState({ ...change, actor: 'provider' }, 'accepted');
  await recordEvent(change, {
    title: 'Request accepted',
    text: joinSentences(agreedTerms, {
      tenant: `${COUNTERPART} reserved your spot.`,
      provider: `You reserved a spot for ${COUNTERPART}.`,
    }),
    nextStep: describeDeadline(accepted.booking),
    topic: 'deadline',
  });
}

/** Rethrows `error`, as a refusal when the database found no free spot. */
export function refuseOverfilling(error: unknown): never {
  if (!isConstraintViolation(error, 'spots_within_total')) throw error;
  throw new RefusalError(bookingRefusals.listingFull);
}

export async function acceptBooking(
  context: Context,
  key: BookingKey,
  { letRemainingDates }: Acceptance = {},
): Promise<void> {
  await performAction(context, key, 'accept', async (change) => {
    const { transaction, booking, at } = change;
    if (letRemainingDates) await enableRemainingDates(transaction, booking.listingId, at);
    await answerWholeRequest(change, reserveSpot);
  }).catch(refuseOverfilling);
}

export function declineBooking(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'decline', (change) =>
    answerWholeRequest(change, (halfChange) => closeBooking(halfChange, 'declined')),
  );
}
