import type { User } from '@semestay/contract/accounts';
import type { ReactElement, ReactNode } from 'react';
import { QueryState, SkeletonRows } from '@/components/ui';
import { useMe } from '@/lib/api/me';

/** Renders `children` with the signed-in account, or the reason why it has not loaded. */
export function AccountQueryState({
  children,
}: {
  children: (user: User) => ReactNode;
}): ReactElement {
  return (
    <QueryState query={useMe()} skeleton={<SkeletonRows />}>
      {children}
    </QueryState>
  );
}
