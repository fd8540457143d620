import { COUNTERPART, type Agreement } from '@semestay/contract/bookings';
import type { Context } from '../../../context';
import { findAgreement, listBookingsToSign } from '../../../queries/agreements';
import { requireFound } from '../../../refusal-error';
import { advanceBookingToNow } from '../steps/advance-booking';
import { performAction, type BookingKey } from '../steps/perform-action';
import { issueAgreement } from './issue-agreement';

export async function getAgreement(
  context: Context,
  { userId, bookingId }: BookingKey,
  version?: number,
): Promise<Agreement> {
  return requireFound(await findAgreement(context.database, userId, bookingId, version));
}

export async function sendAgreement(context: Context, key: BookingKey): Promise<Agreement> {
  await performAction(context, key, 'send_agreement', (change) =>
    issueAgreement(change, {
      title: 'Agreement sent',
      text: {
        tenant: `${COUNTERPART} sent the agreement.`,
        provider: `You sent ${COUNTERPART} the agreement.`,
      },
      nextStep: 'It is ready to read and sign.',
    }),
  );
  return getAgreement(context, key);
}

/** Reissuing is a due step of the booking, so it also precedes a signature that comes first. */
export async function reissueOutdatedAgreements(
  context: Context,
  { userId }: { userId: string },
): Promise<void> {
  for (const { id } of await listBookingsToSign(context.database, userId)) {
    await advanceBookingToNow(context, id);
  }
}
