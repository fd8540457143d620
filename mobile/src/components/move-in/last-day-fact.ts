import { DEPOSIT_RETURN_DAYS, type Booking } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { Fact } from '@/components/ui';

/** The last step of a running stay, addressed to the tenant. */
export function buildLastDayFact({ endDate, depositCents, depositReturn }: Booking): Fact {
  return {
    icon: 'calendar-outline',
    label: `Your last day is ${formatCalendarDate(endDate)}`,
    description:
      depositCents > 0 && !depositReturn
        ? `Your ${formatMoney(depositCents)} deposit is due back within ${DEPOSIT_RETURN_DAYS} days of that.`
        : undefined,
  };
}
