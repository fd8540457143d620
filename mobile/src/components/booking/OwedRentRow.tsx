import type { RentInstallment } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney, type CalendarDate } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { KeyValueRow } from '@/components/ui';

interface OwedRentRowProps {
  rent: RentInstallment;
  today: CalendarDate;
}

export function OwedRentRow({ rent, today }: OwedRentRowProps): ReactElement {
  const date = formatCalendarDate(rent.dueDate);
  const label = rent.dueDate < today ? `Overdue since ${date}` : `Rent due ${date}`;
  return <KeyValueRow label={label} value={formatMoney(rent.amountCents)} />;
}
