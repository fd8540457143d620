import { payoutHoldConditions, type DepositCharge, type Payout } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Card } from '@/components/ui';

const badgesByState = {
  scheduled: { label: 'Scheduled', tone: 'note', icon: 'calendar' },
  held: { label: 'Held', tone: 'caution', icon: 'pause-circle' },
  paid: { label: 'Paid', tone: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Delayed', tone: 'bad', icon: 'alert-circle' },
} as const;

const overdueBadge = { label: 'Rent overdue', tone: 'bad', icon: 'alert-circle' } as const;
const processingBadge = { label: 'On its way', tone: 'note', icon: 'time' } as const;
const chargeBadge = { label: 'Deposit returned', icon: 'return-up-back' } as const;

function getPayoutBadge(payout: Payout): ComponentProps<typeof Badge> {
  if (payout.isProcessing) return processingBadge;
  return payout.rentOverdueSince ? overdueBadge : badgesByState[payout.state];
}

function describeTiming(payout: Payout): string {
  const { state, dueDate, paidDate, isFunded, rentOverdueSince, holdReason } = payout;
  if (payout.isProcessing) return 'On its way to your account';
  if (paidDate) return `Sent on ${formatCalendarDate(paidDate)}`;
  if (rentOverdueSince) {
    return `The rent is overdue since ${formatCalendarDate(rentOverdueSince)}. This goes out once it is paid.`;
  }
  if (holdReason) return `Held until ${payoutHoldConditions[holdReason]}`;
  if (state === 'failed') return 'The transfer did not go through. We keep trying.';
  const date = formatCalendarDate(dueDate);
  return isFunded ? `Goes out on ${date}` : `Goes out on ${date}, once the rent is paid`;
}

function describeAmounts({ rentCents, depositCents, withheldCents }: Payout): string | undefined {
  if (depositCents === 0 && withheldCents === 0) return undefined;
  const parts = [`Rent ${formatMoney(rentCents)}`];
  if (depositCents > 0) parts.push(`+ deposit ${formatMoney(depositCents)}`);
  if (withheldCents > 0) parts.push(`− refunded ${formatMoney(withheldCents)}`);
  return parts.join(' ');
}

interface AmountCardProps {
  record: Payout | DepositCharge;
  amount: string;
  badge: ComponentProps<typeof Badge>;
  timing: string;
  breakdown?: string;
}

function AmountCard({ record, amount, badge, timing, breakdown }: AmountCardProps): ReactElement {
  return (
    <Card className="gap-1" onPress={() => router.push(`/booking/${record.bookingId}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="price">{amount}</AppText>
        <Badge {...badge} className="self-center" />
      </View>
      <AppText variant="label" className="font-medium">
        {timing}
      </AppText>
      {breakdown && (
        <AppText variant="caption" color="muted">
          {breakdown}
        </AppText>
      )}
      <AppText variant="caption" color="muted" numberOfLines={2}>
        {record.tenantName || 'Your tenant'} · {record.listingTitle}
      </AppText>
    </Card>
  );
}

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  return (
    <AmountCard
      record={payout}
      amount={formatMoney(payout.amountCents)}
      badge={getPayoutBadge(payout)}
      timing={describeTiming(payout)}
      breakdown={describeAmounts(payout)}
    />
  );
}

export function DepositChargeCard({ charge }: { charge: DepositCharge }): ReactElement {
  return (
    <AmountCard
      record={charge}
      amount={`−${formatMoney(charge.amountCents)}`}
      badge={chargeBadge}
      timing={`Charged to you on ${formatCalendarDate(charge.chargeDate)}`}
    />
  );
}
