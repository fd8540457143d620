import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRefreshControl } from '@/components/ui/useRefreshControl';

interface EmptyDeckBodyProps {
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** Scrolls in the place of the cards, and looks for new ones when pulled down. */
export function EmptyDeckBody({ onRefresh, children }: EmptyDeckBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView refreshControl={refreshControl} contentContainerClassName="grow px-4 pt-2">
      {children}
    </ScrollView>
  );
}
