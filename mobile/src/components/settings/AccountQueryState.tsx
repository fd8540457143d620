import type { User } from '@semestay/contract/accounts';
import type { ReactElement, ReactNode } from 'react';
import { QueryState, SkeletonRows } from '@/components/ui';
import { useMe } from '@/lib/api/me';

interface AccountQueryStateProps {
  /** For a form: waits for the server's copy, which has the edits made on other devices. */
  isFresh?: boolean;
  children: (user: User) => ReactNode;
}

/** Renders `children` with the signed-in account, or the reason why it has not loaded. */
export function AccountQueryState({ isFresh, children }: AccountQueryStateProps): ReactElement {
  const query = useMe();
  const isWaiting = isFresh && !query.isFetchedAfterMount;
  return (
    <QueryState
      query={isWaiting ? { ...query, data: undefined } : query}
      skeleton={<SkeletonRows />}
    >
      {children}
    </QueryState>
  );
}
