import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, FontScaleLimit } from '@/components/ui';
import { fillMissingMonths, type PayoutMonth } from './payout-months';

const paidClass = 'bg-accent';
const upcomingClass = 'border-[1.5px] border-accent bg-accent-wash';

function getTotalCents({ paidCents, upcomingCents }: PayoutMonth): number {
  return paidCents + upcomingCents;
}

interface MonthRowProps {
  payoutMonth: PayoutMonth;
  maxCents: number;
}

function MonthRow({ payoutMonth, maxCents }: MonthRowProps): ReactElement {
  const { month, paidCents, upcomingCents } = payoutMonth;
  const firstDay = `${month}-01`;
  const segments = [
    { cents: paidCents, fillClass: paidClass },
    { cents: upcomingCents, fillClass: upcomingClass },
  ].filter(({ cents }) => cents > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCalendarDate(firstDay, 'MMMM yyyy')}: ${formatMoney(paidCents)} paid out, ${formatMoney(upcomingCents)} to come`}
      className="flex-row items-center gap-2"
    >
      <AppText variant="caption" color="muted" className="min-w-[12%]">
        {formatCalendarDate(firstDay, 'MMM')}
      </AppText>
      <View className="flex-1 flex-row gap-0.5">
        {segments.map(({ cents, fillClass }) => (
          <View
            key={fillClass}
            className={`h-3.5 min-w-1 shrink rounded ${fillClass}`}
            style={{ width: `${(cents / maxCents) * 100}%` }}
          />
        ))}
      </View>
      <AppText variant="caption" isTabular className="min-w-[30%] text-right font-bold">
        {formatMoney(getTotalCents(payoutMonth))}
      </AppText>
    </View>
  );
}

function LegendItem({ label, fillClass }: { label: string; fillClass: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-3 w-3 rounded ${fillClass}`} />
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}

/** The bars are horizontal so that twelve months and their exact amounts fit a narrow screen. */
export function PayoutChart({ months }: { months: PayoutMonth[] }): ReactElement | null {
  if (months.length === 0) return null;
  const maxCents = Math.max(...months.map(getTotalCents));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <AppText role="heading" className="grow font-bold">
          By month
        </AppText>
        <View className="max-w-full flex-row flex-wrap gap-x-3">
          <LegendItem label="Paid out" fillClass={paidClass} />
          <LegendItem label="To come" fillClass={upcomingClass} />
        </View>
      </View>
      <View className="gap-2">
        <FontScaleLimit>
          {fillMissingMonths(months).map((payoutMonth) => (
            <MonthRow key={payoutMonth.month} payoutMonth={payoutMonth} maxCents={maxCents} />
          ))}
        </FontScaleLimit>
      </View>
    </Card>
  );
}
