import type { Team } from '@semestay/contract/teams';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { PersonRow } from '@/components/booking/PersonRow';
import { AppText, Card, SubmitButton } from '@/components/ui';
import { acceptTeamInvitation } from '@/lib/api/teams';

const descriptionsByStatus = {
  invite_sent: 'Invited, no answer yet',
  invite_received: 'Wants to team up with you',
  active: 'Your teammate',
};

interface TeamCardProps {
  team: Team;
  onPress: () => void;
  children?: ReactNode;
}

export function TeamCard({ team, onPress, children }: TeamCardProps): ReactElement {
  const acceptance = useMutation({ mutationFn: () => acceptTeamInvitation(team.id) });
  return (
    <Card>
      <PersonRow
        person={team.teammate}
        description={descriptionsByStatus[team.status]}
        onPress={onPress}
      />
      {team.status === 'invite_received' && (
        <>
          <AppText variant="label" color="muted" className="font-regular">
            You’ll see the places you both saved, and either of you can request two spots. You
            commit to nothing until you sign.
          </AppText>
          <SubmitButton
            label="Accept invitation"
            error={acceptance.error}
            size="small"
            isLoading={acceptance.isPending}
            onPress={acceptance.mutate}
          />
        </>
      )}
      {children}
    </Card>
  );
}
