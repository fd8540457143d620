import type { PayoutSummary } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, KeyValueRow } from '@/components/ui';

function describeNextPayout({ nextPayout, escrowCents, idStatus }: PayoutSummary): string {
  if (!nextPayout) {
    return escrowCents > 0
      ? 'Escrow is released to you when your tenant moves in.'
      : 'Nothing is scheduled.';
  }
  const date = formatCalendarDate(nextPayout.dueDate, 'EEEE, MMM d, yyyy');
  return idStatus === 'verified' ? date : `${date}, if your identity is verified`;
}

export function BalanceCard({ summary }: { summary: PayoutSummary }): ReactElement {
  return (
    <Card variant="raised">
      <View accessible className="gap-1">
        <AppText variant="label" color="muted">
          Next payout
        </AppText>
        <AppText variant="display" isTabular>
          {formatMoney(summary.nextPayout?.amountCents ?? 0)}
        </AppText>
        <AppText color="muted">{describeNextPayout(summary)}</AppText>
      </View>
      <Divider />
      <KeyValueRow label="In escrow" value={formatMoney(summary.escrowCents)} />
      <KeyValueRow label="Owed to you" value={formatMoney(summary.owedCents)} />
      <KeyValueRow label="Paid out so far" value={formatMoney(summary.paidOutCents)} />
    </Card>
  );
}
