import { getDisplayName } from '@semestay/contract/chat';
import { viewingRefusals, type Viewing } from '@semestay/contract/viewings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, QueryState, Screen, ScrollBody, SkeletonPage } from '@/components/ui';
import { useThread } from '@/lib/api/threads';
import { useThreadViewing } from '@/lib/api/viewings';
import type { Counterpart } from './viewing-times';

interface ViewingScreenProps {
  title: string;
  children: (state: {
    threadId: string;
    counterpart: Counterpart;
    viewing: Viewing | null;
  }) => ReactElement;
}

/** The frame of the routes at and below /viewing/[id], where `id` is a thread's. */
export function ViewingScreen({ title, children }: ViewingScreenProps): ReactElement {
  const { id: threadId } = useLocalSearchParams<{ id: string }>();
  const name = getDisplayName(useThread(threadId).data?.counterpart.name ?? '');
  const query = useThreadViewing(threadId);

  return (
    <Screen title={title} backHref={`/chat/${threadId}`}>
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {({ viewing, counterpartTimeZone: timeZone }) =>
          timeZone ? (
            children({ threadId, viewing, counterpart: { name, timeZone } })
          ) : (
            <ScrollBody>
              <EmptyState
                illustration="calendar"
                title="No viewing"
                message={viewingRefusals.unavailable.message}
              />
            </ScrollBody>
          )
        }
      </QueryState>
    </Screen>
  );
}
