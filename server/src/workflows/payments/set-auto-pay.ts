import type { Context } from '../../context';
import { updateAutoPay } from '../../queries/booking-writes';
import { performAction, type BookingKey } from '../booking-steps/perform-action';

export function setAutoPay(
  context: Context,
  key: BookingKey,
  { autoPay }: { autoPay: boolean },
): Promise<void> {
  return performAction(context, key, 'set_auto_pay', ({ transaction, booking }) =>
    updateAutoPay(transaction, booking.id, autoPay),
  );
}
