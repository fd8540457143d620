import type { Context } from '../../context';
import { answerWholeRequest } from './answer-request';
import { closeBooking } from './close-booking';
import { performAction, type BookingKey } from './steps/perform-action';

export function cancelBooking(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'cancel', (change) =>
    // Otherwise a provider could split a pair by cancelling one half and accepting the other.
    change.actor === 'provider' && change.booking.state === 'requested'
      ? answerWholeRequest(change, (halfChange) => closeBooking(halfChange, 'provider'))
      : closeBooking(change, change.actor),
  );
}
