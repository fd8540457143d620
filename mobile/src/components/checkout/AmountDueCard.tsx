import type { AmountDue } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { Card, Divider, KeyValueRow } from '@/components/ui';

interface AmountDueCardProps {
  amountDue: AmountDue;
  isFirstPayment: boolean;
}

export function AmountDueCard({ amountDue, isFirstPayment }: AmountDueCardProps): ReactElement {
  const rentLabel = isFirstPayment
    ? 'First month'
    : `Rent due ${formatCalendarDate(amountDue.dueDate)}`;
  return (
    <Card variant="raised">
      <KeyValueRow label={rentLabel} value={formatMoney(amountDue.rentCents)} />
      {isFirstPayment && (
        <KeyValueRow label="Deposit" value={formatMoney(amountDue.depositCents)} />
      )}
      <KeyValueRow label="Platform fee" value={formatMoney(0)} valueColor="good" />
      <Divider />
      <KeyValueRow label="Total in USD" value={formatMoney(amountDue.amountCents)} isTotal />
    </Card>
  );
}
