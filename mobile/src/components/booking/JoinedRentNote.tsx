import { explainJoinedRent, type ScheduledPlan } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';

export function JoinedRentNote({ plan }: { plan: ScheduledPlan }): ReactElement | null {
  const note = explainJoinedRent(plan);
  if (!note) return null;
  return (
    <AppText variant="caption" color="muted">
      {note}
    </AppText>
  );
}
