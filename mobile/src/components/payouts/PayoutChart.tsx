import type { PayoutSummary } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, Card } from '@/components/ui';
import { scrollRegionProps } from '@/lib/browser';

type PayoutMonth = PayoutSummary['months'][number];

const MAX_BAR_HEIGHT = 88;
const paidClass = 'bg-accent';
const upcomingClass = 'border-[1.5px] border-accent bg-accent-wash';

function getTotalCents({ paidCents, upcomingCents }: PayoutMonth): number {
  return paidCents + upcomingCents;
}

function MonthColumn({
  payoutMonth,
  maxCents,
}: {
  payoutMonth: PayoutMonth;
  maxCents: number;
}): ReactElement {
  const { month, paidCents, upcomingCents } = payoutMonth;
  const firstDay = `${month}-01`;
  const segments = [
    { cents: upcomingCents, fillClass: upcomingClass },
    { cents: paidCents, fillClass: paidClass },
  ].filter(({ cents }) => cents > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCalendarDate(firstDay, 'MMMM yyyy')}: ${formatMoney(paidCents)} paid out, ${formatMoney(upcomingCents)} to come`}
      className="grow items-center justify-end gap-1.5"
    >
      <AppText variant="caption" className="font-bold">
        {formatMoney(getTotalCents(payoutMonth))}
      </AppText>
      <View className="w-11 gap-0.5">
        {segments.map(({ cents, fillClass }) => (
          <View
            key={fillClass}
            className={`min-h-1 rounded-lg ${fillClass}`}
            style={{ height: (cents / maxCents) * MAX_BAR_HEIGHT }}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {formatCalendarDate(firstDay, 'MMM')}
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

export function PayoutChart({ months }: { months: PayoutMonth[] }): ReactElement | null {
  if (months.length === 0) return null;
  const maxCents = Math.max(...months.map(getTotalCents));

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center gap-3">
        <AppText role="heading" className="grow font-bold">
          By month
        </AppText>
        <LegendItem label="Paid out" fillClass={paidClass} />
        <LegendItem label="To come" fillClass={upcomingClass} />
      </View>
      <ScrollView {...scrollRegionProps} horizontal contentContainerClassName="grow gap-3">
        {months.map((payoutMonth) => (
          <MonthColumn key={payoutMonth.month} payoutMonth={payoutMonth} maxCents={maxCents} />
        ))}
      </ScrollView>
    </Card>
  );
}
