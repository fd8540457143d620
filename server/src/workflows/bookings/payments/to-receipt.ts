import type { Receipt, RentInstallment } from '@semestay/contract/bookings';
import { formatCalendarDate } from '@semestay/contract/core';
import type { SucceededPayment } from '../../../queries/booking-details';
import type { PaymentPurpose } from '../../../queries/payments';

const titlesByPurpose: Record<PaymentPurpose, string> = {
  first_charge: 'First payment',
  rent_charge: 'Rent',
  deposit_charge: 'Deposit return',
  payout: 'Payout',
  refund: 'Refund',
};

function listReceiptLines(
  { purpose, periodIndex, amountCents }: SucceededPayment,
  schedule: RentInstallment[],
  depositCents: number,
): Receipt['lines'] {
  const rent = periodIndex === null ? undefined : schedule[periodIndex];
  if (!rent) return [{ label: titlesByPurpose[purpose], amountCents }];

  const includedDepositCents = periodIndex === 0 ? depositCents : 0;
  const withheldCents = rent.amountCents + includedDepositCents - amountCents;
  return [
    { label: `Rent from ${formatCalendarDate(rent.dueDate)}`, amountCents: rent.amountCents },
    { label: 'Deposit', amountCents: includedDepositCents },
    { label: 'Deposit returned to the tenant', amountCents: -withheldCents },
  ].filter((line) => line.amountCents !== 0);
}

export function toReceipt(
  payment: SucceededPayment,
  schedule: RentInstallment[],
  depositCents: number,
): Receipt {
  const { id, kind, purpose, amountCents, reference, at } = payment;
  const lines = listReceiptLines(payment, schedule, depositCents);
  return { id, kind, title: titlesByPurpose[purpose], amountCents, lines, reference, at };
}
