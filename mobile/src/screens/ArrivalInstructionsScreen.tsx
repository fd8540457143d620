import type { ReactElement } from 'react';
import { ArrivalForm } from '@/components/move-in/ArrivalForm';
import { MoveInScreen } from '@/components/move-in/MoveInScreen';

export function ArrivalInstructionsScreen(): ReactElement {
  return (
    <MoveInScreen title="Arrival instructions">
      {(booking) => <ArrivalForm booking={booking} />}
    </MoveInScreen>
  );
}
