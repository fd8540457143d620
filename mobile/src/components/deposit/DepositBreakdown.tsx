import { sumAmounts, type Deduction } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { Card, Divider, KeyValueRow } from '@/components/ui';

interface DepositBreakdownProps {
  depositCents: number;
  deductions: Deduction[];
  totalLabel: string;
  returnCents: number;
}

export function DepositBreakdown({
  depositCents,
  deductions,
  totalLabel,
  returnCents,
}: DepositBreakdownProps): ReactElement {
  const restoredCents = returnCents - (depositCents - sumAmounts(deductions));
  return (
    <Card variant="raised" role="group" aria-label="Deposit breakdown">
      <KeyValueRow label="Deposit" value={formatMoney(depositCents)} />
      {deductions.map(({ description, amountCents }, index) => (
        <KeyValueRow
          key={index}
          label={description}
          value={`−${formatMoney(amountCents)}`}
          valueColor="bad"
        />
      ))}
      {restoredCents > 0 && (
        <KeyValueRow
          label="Restored by support"
          value={`+${formatMoney(restoredCents)}`}
          valueColor="good"
        />
      )}
      <Divider />
      <KeyValueRow label={totalLabel} value={formatMoney(returnCents)} isTotal />
    </Card>
  );
}
