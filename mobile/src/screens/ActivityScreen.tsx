import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityCard } from '@/components/alerts/ActivityCard';
import { useActivityFeed } from '@/components/alerts/useActivityFeed';
import { EmptyState, IconButton, Screen, SkeletonRows } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';

export function ActivityScreen(): ReactElement {
  const feed = useActivityFeed();

  return (
    <Screen
      title="Activity"
      backHref="/inbox"
      headerRight={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => router.navigate('/settings/notifications')}
        />
      }
    >
      <PagedList
        query={feed}
        getKey={(item) => item.id}
        renderItem={(item) => <ActivityCard item={item} />}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            illustration="bell"
            title="Nothing new"
            message="Messages, matches, booking updates and payments appear here."
            action={{ label: 'Browse places', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
