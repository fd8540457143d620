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
  return (
    <Card variant="raised">
      {isFirstPayment ? (
        <>
          <KeyValueRow label="First month" value={formatMoney(amountDue.rentCents)} />
          <KeyValueRow label="Deposit" value={formatMoney(amountDue.depositCents)} />
        </>
      ) : (
        <OwedRentRow rent={amountDue} today={today} />
      )}
      <KeyValueRow label="Platform fee" value={formatMoney(0)} valueColor="good" />
      <Divider />
      <KeyValueRow label="Total in USD" value={formatMoney(amountDue.amountCents)} isTotal />
    </Card>
  );
}
