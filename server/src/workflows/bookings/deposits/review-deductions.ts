import type { Context } from '../../../context';
import { markDeductionsContested } from '../../../queries/deposit-returns';
import { performAction, type BookingKey } from '../steps/perform-action';
import { recordEvent } from '../steps/record-event';
import { settleDeductions } from './deposit-steps';

export function acceptDeductions(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'review_deductions', settleDeductions);
}

export function contestDeductions(
  context: Context,
  key: BookingKey,
  { details }: { details: string },
): Promise<void> {
  return performAction(context, key, 'review_deductions', async (change) => {
    await markDeductionsContested(change.transaction, change.booking.id, details);
    await recordEvent(change, {
      title: 'Deductions contested',
      text: 'Support will compare the deductions with the move-in and move-out photos, and decide.',
      topic: 'money',
    });
  });
}
