import type { PayoutSummary } from '@semestay/contract/bookings';
import { formatCalendarDate, formatList, formatMoney } from '@semestay/contract/core';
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
  ].filter((condition) => condition !== false);
  return conditions.length > 0 ? `${date}, if ${formatList(conditions)}` : date;
}

/** The next payout and the balances above zero. It renders nothing without either. */
export function BalanceCard({ summary }: { summary: PayoutSummary }): ReactElement | null {
  const balances = [
    { label: 'In escrow', cents: summary.escrowCents },
    { label: 'Owed to you', cents: summary.owedCents },
    { label: 'Rent overdue', cents: summary.overdueRentCents, valueColor: 'bad' as const },
    { label: 'Paid out so far', cents: summary.paidOutCents },
    { label: 'Deposits charged to you', cents: summary.depositChargedCents },
  ].filter(({ cents }) => cents > 0);
  if (!summary.nextPayout && balances.length === 0) return null;

  return (
    <Card variant="raised">
      <View accessible className="gap-1">
        <AppText variant="label" color="muted">
          Next payout
        </AppText>
        {summary.nextPayout && (
          <AppText variant="display" isTabular>
            {formatMoney(summary.nextPayout.amountCents)}
          </AppText>
        )}
        <AppText color="muted">{describeNextPayout(summary)}</AppText>
      </View>
      {balances.length > 0 && <Divider />}
      {balances.map(({ cents, ...row }) => (
        <KeyValueRow key={row.label} {...row} value={formatMoney(cents)} />
      ))}
    </Card>
  );
}
