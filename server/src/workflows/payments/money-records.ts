import { insertPosting, type Posting } from '../../queries/ledger';
import { insertPendingPayment, type NewPayment } from '../../queries/payments';
import type { BookingChange } from '../booking-steps/booking-change';

/** Returns the payment's id. The processor is called once the transaction has committed. */
export function reservePayment(
  { transaction, booking, at }: BookingChange,
  payment: NewPayment,
): Promise<string> {
  return insertPendingPayment(transaction, booking.id, payment, at);
}

export function postToLedger(
  { transaction, booking, at }: BookingChange,
  posting: Posting,
): Promise<void> {
  return insertPosting(transaction, booking.id, posting, at);
}
