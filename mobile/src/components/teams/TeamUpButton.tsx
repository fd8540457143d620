import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet } from '@/components/ui';
import { inviteTeammate, useTeamLookup } from '@/lib/api/teams';

const labelsByStatus = {
  invite_sent: 'Team invitation sent',
  invite_received: 'Answer team invitation',
  active: 'Places you both saved',
};

/** Invites `userId` to team up, or opens the team. It renders nothing unless the two have matched. */
export function TeamUpButton({
  userId,
  className,
}: {
  userId: string;
  className?: string;
}): ReactElement | null {
  const { data: lookup } = useTeamLookup(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!lookup?.isMatched) return null;
  const { team } = lookup;

  return (
    <>
      <Button
        label={team ? labelsByStatus[team.status] : 'Team up'}
        icon="people"
        variant="soft"
        size="small"
        className={className}
        onPress={() => (team ? router.push(`/team/${team.id}`) : setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Look for a place together?"
        message="If they accept, you’ll see the places you both saved, and either of you can request two spots. You each sign and pay for your own."
        confirmLabel="Send invitation"
        onConfirm={() => inviteTeammate(userId)}
      />
    </>
  );
}
