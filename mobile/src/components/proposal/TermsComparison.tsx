import {
  describeRentDifference,
  listTermChanges,
  type BookingSummary,
  type BookingTerms,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, Icon, KeyValueRow } from '@/components/ui';
import { useIsLargeText } from '@/theme/useFontScale';

interface TermsComparisonProps {
  booking: BookingSummary;
  terms: BookingTerms & { rentDifferenceCents: number };
}

function ValueChange({
  previousValue,
  value,
}: {
  previousValue: string;
  value: string;
}): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? undefined : 'flex-row flex-wrap'}>
      <AppText color="muted" isTabular className="min-w-[47%]">
        {previousValue}
      </AppText>
      <View className="grow flex-row items-center gap-2">
        <Icon name="arrow-forward" size={16} color="accent" />
        <AppText isTabular className={isStacked ? 'shrink font-bold' : 'ml-auto font-bold'}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

/** The booking's terms beside the proposed ones, and the difference in rent. */
export function TermsComparison({ booking, terms }: TermsComparisonProps): ReactElement {
  const { rentDifferenceCents } = terms;
  const rows = [
    ...listTermChanges(booking, terms),
    {
      label: 'Total rent',
      previousValue: formatMoney(booking.totalRentCents),
      value: formatMoney(booking.totalRentCents + rentDifferenceCents),
    },
  ];

  return (
    <Card variant="raised" role="group" aria-label="Proposed terms">
      {rows.map(({ label, previousValue, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value} instead of ${previousValue}`}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <ValueChange previousValue={previousValue} value={value} />
        </View>
      ))}
      <Divider />
      <KeyValueRow
        label="Difference"
        value={rentDifferenceCents === 0 ? 'None' : describeRentDifference(rentDifferenceCents)}
      />
    </Card>
  );
}
