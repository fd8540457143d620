import type { PayoutSummary } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, KeyValueRow } from '@/components/ui';

function describeNextPayout(summary: PayoutSummary): string {
  const { nextPayout, nextPayoutEscrowCents, escrowCents, idStatus } = summary;
  if (!nextPayout) {
    return escrowCents > 0 ? 'Escrow is released once support decides.' : 'Nothing is scheduled.';
  }
  const date = formatCalendarDate(nextPayout.dueDate, 'EEEE, MMM d, yyyy');
  const conditions = [
    nextPayoutEscrowCents > 0 && 'move-in is confirmed',
    idStatus !== 'verified' && 'your identity is verified',
  ].filter(Boolean);
  return conditions.length > 0 ? `${date}, if ${conditions.join(' and ')}` : date;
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
      {summary.overdueRentCents > 0 && (
        <KeyValueRow
          label="Rent overdue"
          value={formatMoney(summary.overdueRentCents)}
          valueColor="bad"
        />
      )}
      <KeyValueRow label="Paid out so far" value={formatMoney(summary.paidOutCents)} />
      {summary.depositChargedCents > 0 && (
        <KeyValueRow
          label="Deposits charged to you"
          value={formatMoney(summary.depositChargedCents)}
        />
      )}
    </Card>
  );
}
