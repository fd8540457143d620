import type { Team } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, ScrollBody, Section } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useTeamListings } from '@/lib/api/teams';
import { navigateBack } from '@/lib/navigation';
import { LeaveTeamButton } from './LeaveTeamButton';
import { TeamCard } from './TeamCard';
import { TeamListingCard } from './TeamListingCard';

export function TeamView({ team }: { team: Team }): ReactElement {
  const listingsQuery = useTeamListings(team.id);
  const openTeammate = (): void => router.navigate(`/person/${team.teammate.id}`);
  const leaveButton = <LeaveTeamButton team={team} onLeft={() => navigateBack('/teams')} />;

  if (team.status !== 'active') {
    return (
      <ScrollBody>
        <TeamCard team={team} onPress={openTeammate}>
          {leaveButton}
        </TeamCard>
        <EmptyState
          illustration="people"
          title="Almost a team"
          message="Once the invitation is accepted, the places you both saved show here."
        />
      </ScrollBody>
    );
  }

  return (
    <PagedList
      query={listingsQuery}
      header={
        <>
          <TeamCard team={team} onPress={openTeammate} />
          <Section title="Places you both saved" />
        </>
      }
      getKey={(listing) => listing.id}
      renderItem={(listing) => <TeamListingCard listing={listing} teamId={team.id} />}
      footer={leaveButton}
      empty={
        <>
          <EmptyState
            illustration="heart"
            title="None in common yet"
            message="Keep swiping. A place shows here as soon as you have both saved it."
            action={{ label: 'Find places', onPress: () => router.dismissTo('/') }}
          />
          {leaveButton}
        </>
      }
    />
  );
}
