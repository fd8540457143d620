import type { AmountDue } from '@semestay/contract/bookings';
import { formatMoney, type CalendarDate } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { OwedRentRow } from '@/components/booking/OwedRentRow';
import { Card, Divider, KeyValueRow } from '@/components/ui';

interface AmountDueCardProps {
  amountDue: AmountDue;
  isFirstPayment: boolean;
  today: CalendarDate;
}

export function AmountDueCard({
  amountDue,
  isFirstPayment,
  today,
}: AmountDueCardProps): ReactElement {
  const { dueDate, joinedRentCents, depositCents } = amountDue;
  const rentCents = amountDue.rentCents - joinedRentCents;
  return (
    <Card variant="raised">
      {isFirstPayment ? (
        <KeyValueRow label="First month" value={formatMoney(rentCents)} />
      ) : (
        <OwedRentRow rent={{ dueDate, amountCents: rentCents }} today={today} />
      )}
      {joinedRentCents > 0 && (
        <KeyValueRow
          label="Later rent, paid early"
          description="So that no payment is too small to charge"
          value={formatMoney(joinedRentCents)}
        />
      )}
      {isFirstPayment && <KeyValueRow label="Deposit" value={formatMoney(depositCents)} />}
      <KeyValueRow label="Platform fee" value={formatMoney(0)} valueColor="good" />
      <Divider />
      <KeyValueRow label="Total in USD" value={formatMoney(amountDue.amountCents)} isTotal />
    </Card>
  );
}
