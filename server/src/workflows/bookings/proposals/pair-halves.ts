import { COUNTERPART, wordForRole, type PartyText } from '@semestay/contract/bookings';
import { referToUser } from '../../alerts/text-references';
import { answerWholeRequest } from '../answer-request';
import type { BookingChange, PartyChange } from '../steps/booking-change';

/**
 * Applies a proposal's step to the booking, and to the other half while a pair's request is open.
 * `subject` names whoever acted, as the readers of that half know them.
 */
export function applyToEachHalf(
  change: PartyChange,
  applyStep: (half: BookingChange, subject: PartyText) => Promise<void>,
): Promise<void> {
  return answerWholeRequest(change, (half) => {
    const isByTeammate = change.actor === 'tenant' && half.booking.id !== change.booking.id;
    // A teammate is no party to this half, so both of its parties are alerted.
    return isByTeammate
      ? applyStep({ ...half, actor: 'timer' }, referToUser(change.booking.tenantId))
      : applyStep(half, wordForRole(change.actor, 'You', COUNTERPART));
  });
}
