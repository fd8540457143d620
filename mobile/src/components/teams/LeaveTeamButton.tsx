import type { Team } from '@semestay/contract/teams';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet } from '@/components/ui';
import { leaveTeam } from '@/lib/api/teams';

const contentByStatus = {
  invite_sent: { label: 'Withdraw invitation', confirmLabel: 'Yes, withdraw' },
  invite_received: { label: 'Decline invitation', confirmLabel: 'Yes, decline' },
  active: { label: 'Leave team', confirmLabel: 'Yes, leave' },
};

export function LeaveTeamButton({
  team,
  onLeft,
}: {
  team: Team;
  onLeft?: () => void;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, confirmLabel } = contentByStatus[team.status];

  return (
    <>
      <Button
        label={label}
        variant="ghost"
        className="-my-2"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${label}?`}
        message="Your match, your chat and any bookings stay as they are."
        confirmLabel={confirmLabel}
        isDestructive
        onConfirm={async () => {
          await leaveTeam(team.id);
          onLeft?.();
        }}
      />
    </>
  );
}
