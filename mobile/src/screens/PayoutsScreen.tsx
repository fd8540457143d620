import type { ReactElement } from 'react';
import { PayoutsView } from '@/components/payouts/PayoutsView';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { usePayoutSummary } from '@/lib/api/payouts';

export function PayoutsScreen(): ReactElement {
  const query = usePayoutSummary();
  return (
    <Screen title="Payouts" backHref="/profile">
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(summary) => <PayoutsView summary={summary} />}
      </QueryState>
    </Screen>
  );
}
