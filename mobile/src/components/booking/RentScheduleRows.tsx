import { summarizeRentSchedule, type RentInstallment } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { KeyValueRow } from '@/components/ui';

export function RentScheduleRows({ schedule }: { schedule: RentInstallment[] }): ReactElement[] {
  return summarizeRentSchedule(schedule).map(({ label, amountCents, paymentCount }) =>
    paymentCount === 1 ? (
      <KeyValueRow key={label} label={label} value={formatMoney(amountCents)} />
    ) : (
      <KeyValueRow
        key={label}
        label={`${paymentCount} payments`}
        description={label}
        value={`${formatMoney(amountCents)} each`}
      />
    ),
  );
}
