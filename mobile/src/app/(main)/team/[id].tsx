import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TeamView } from '@/components/teams/TeamView';
import { QueryState, Screen } from '@/components/ui';
import { useTeam } from '@/lib/api/teams';

export default function TeamScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTeam(id);
  return (
    <Screen title="Your team" backHref="/teams">
      <QueryState query={query}>{(team) => <TeamView team={team} />}</QueryState>
    </Screen>
  );
}
