import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LeaveTeamButton } from '@/components/teams/LeaveTeamButton';
import { TeamCard } from '@/components/teams/TeamCard';
import { EmptyState, Screen, SkeletonRows } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useTeams } from '@/lib/api/teams';

export function TeamsScreen(): ReactElement {
  const query = useTeams();
  return (
    <Screen title="Book together" backHref="/profile">
      <PagedList
        query={query}
        skeleton={<SkeletonRows count={3} />}
        getKey={(team) => team.id}
        renderItem={(team) => (
          <TeamCard team={team} onPress={() => router.push(`/team/${team.id}`)}>
            {team.status !== 'active' && <LeaveTeamButton team={team} />}
          </TeamCard>
        )}
        empty={
          <EmptyState
            illustration="people"
            title="Book with a friend"
            message="Match with someone in People, then tap Team up on their profile to request two spots together."
            action={{ label: 'Find people', onPress: () => router.dismissTo('/people') }}
          />
        }
      />
    </Screen>
  );
}
