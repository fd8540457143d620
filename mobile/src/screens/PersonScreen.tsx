import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PublicProfileSkeleton, PublicProfileView } from '@/components/people/PublicProfileView';
import { SafetyMenuButton } from '@/components/safety/SafetyMenuButton';
import { QueryState, Screen } from '@/components/ui';
import { usePublicProfile } from '@/lib/api/people';
import { useUserId } from '@/store/session';

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePublicProfile(id);
  const isOwn = useUserId() === id;

  return (
    <Screen
      title="Profile"
      backHref="/people"
      headerRight={query.data && !isOwn && <SafetyMenuButton person={query.data} />}
    >
      <QueryState query={query} skeleton={<PublicProfileSkeleton />}>
        {(profile) => (
          <PublicProfileView profile={profile} isOwn={isOwn} onRefresh={query.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}
