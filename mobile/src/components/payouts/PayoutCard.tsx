import type { Payout } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Card } from '@/components/ui';

const badgesByState = {
  scheduled: { label: 'Scheduled', tone: 'note', icon: 'calendar' },
  held: { label: 'Held', tone: 'caution', icon: 'pause-circle' },
  paid: { label: 'Paid', tone: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Delayed', tone: 'bad', icon: 'alert-circle' },
} as const;

function describeTiming({ state, dueDate, paidAt, isFunded }: Payout): string {
  if (paidAt) return `Sent on ${format(paidAt, 'MMM d, yyyy')}`;
  if (state === 'held') return 'Held until your identity is verified';
  if (state === 'failed') return 'The transfer did not go through. We keep trying.';
  const date = formatCalendarDate(dueDate);
  return isFunded ? `Goes out on ${date}` : `Goes out on ${date}, once the rent is paid`;
}

function describeAmounts({ rentCents, depositCents, withheldCents }: Payout): string {
  const parts = [`Rent ${formatMoney(rentCents)}`];
  if (depositCents > 0) parts.push(`+ deposit ${formatMoney(depositCents)}`);
  if (withheldCents > 0) parts.push(`− deposit returned ${formatMoney(withheldCents)}`);
  return parts.join(' ');
}

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  return (
    <Card className="gap-1" onPress={() => router.push(`/booking/${payout.bookingId}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="price">{formatMoney(payout.amountCents)}</AppText>
        <Badge {...badgesByState[payout.state]} className="self-center" />
      </View>
      <AppText variant="label" className="font-medium">
        {describeTiming(payout)}
      </AppText>
      {(payout.depositCents > 0 || payout.withheldCents > 0) && (
        <AppText variant="caption" color="muted">
          {describeAmounts(payout)}
        </AppText>
      )}
      <AppText variant="caption" color="muted" numberOfLines={2}>
        {payout.tenantName || 'Your tenant'} · {payout.listingTitle}
      </AppText>
    </Card>
  );
}
