import type { PayoutSummary } from '@semestay/contract/bookings';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export type PayoutMonth = PayoutSummary['months'][number];

/** Inserts a zero entry for each month that the ascending list `months` skips. */
export function fillMissingMonths(months: PayoutMonth[]): PayoutMonth[] {
  const [first] = months;
  const last = months.at(-1);
  if (!first || !last) return [];

  return eachMonthOfInterval({ start: parseISO(first.month), end: parseISO(last.month) })
    .map((date) => format(date, 'yyyy-MM'))
    .map(
      (month) =>
        months.find((entry) => entry.month === month) ?? { month, paidCents: 0, upcomingCents: 0 },
    );
}
