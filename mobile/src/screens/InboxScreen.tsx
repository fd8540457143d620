import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ThreadRow } from '@/components/inbox/ThreadRow';
import { EmptyState, IconButton, SkeletonRows, TabScreen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useUnreadCounts } from '@/lib/api/alerts';
import { useInbox } from '@/lib/api/threads';

export function InboxScreen(): ReactElement {
  const inbox = useInbox();
  const { alertCount } = useUnreadCounts();

  return (
    <TabScreen
      title="Inbox"
      headerRight={
        <IconButton
          icon="notifications-outline"
          label="Activity"
          badgeCount={alertCount}
          onPress={() => router.navigate('/activity')}
        />
      }
    >
      <PagedList
        query={inbox}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            illustration="chat"
            title="No chats yet"
            message="Ask about a place or match with a roommate, and the chat appears here."
            action={{ label: 'Browse places', onPress: () => router.navigate('/') }}
          />
        }
      />
    </TabScreen>
  );
}
