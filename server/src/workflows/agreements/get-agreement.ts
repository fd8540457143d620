import type { Agreement } from '@semestay/contract/bookings';
import type { Context } from '../../context';
import { findAgreement } from '../../queries/agreements';
import { requireFound } from '../../refusal-error';
import type { BookingKey } from '../booking-steps/perform-action';

export async function getAgreement(
  context: Context,
  { userId, bookingId }: BookingKey,
): Promise<Agreement> {
  return requireFound(await findAgreement(context.database, userId, bookingId));
}
