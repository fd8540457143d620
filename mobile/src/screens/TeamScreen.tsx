import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TeamView } from '@/components/teams/TeamView';
import { EmptyState, QueryState, Screen, ScrollBody } from '@/components/ui';
import { isUnavailableError } from '@/lib/api/errors';
import { useTeam } from '@/lib/api/teams';

export function TeamScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTeam(id);
  return (
    <Screen title="Your team" backHref="/teams">
      {isUnavailableError(query.error) ? (
        <ScrollBody>
          <EmptyState
            illustration="people"
            title="This team has ended"
            message="The invitation was declined or withdrawn, or one of you left. Any bookings stay as they are."
            action={{ label: 'See your teams', onPress: () => router.dismissTo('/teams') }}
          />
        </ScrollBody>
      ) : (
        <QueryState query={query}>{(team) => <TeamView team={team} />}</QueryState>
      )}
    </Screen>
  );
}
