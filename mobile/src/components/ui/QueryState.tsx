import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { isUnavailableError } from '@/lib/api/errors';
import { recheckConnectivity } from '@/lib/connectivity';
import { useBottomInset } from './bottom-inset';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonCards, SkeletonGroup } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  /** Skeleton shapes that resemble the content, with their own gutters. */
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, cached or fresh, or else says why there is none. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const bottomInset = useBottomInset();
  const { data, error, isPaused, refetch } = query;

  if (data !== undefined && !isUnavailableError(error)) return children(data);
  if (!error && !isPaused) return <SkeletonGroup>{skeleton}</SkeletonGroup>;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      {isPaused ? (
        <EmptyState
          illustration="offline"
          title="No connection"
          message="This will load as soon as you’re back online."
          action={{ label: 'Try again', onPress: recheckConnectivity }}
        />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </ScrollView>
  );
}
