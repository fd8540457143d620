import type { ReactElement } from 'react';
import { DeletionBlockers } from '@/components/settings/DeletionBlockers';
import { DeletionSummary } from '@/components/settings/DeletionSummary';
import { QueryState, Screen, SkeletonRows } from '@/components/ui';
import { useDeletionBlockers } from '@/lib/api/account-settings';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen title="Delete account" backHref="/profile">
      <QueryState query={useDeletionBlockers()} skeleton={<SkeletonRows count={3} />}>
        {({ items }) =>
          items.length > 0 ? <DeletionBlockers bookings={items} /> : <DeletionSummary />
        }
      </QueryState>
    </Screen>
  );
}
