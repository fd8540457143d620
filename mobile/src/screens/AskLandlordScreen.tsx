import type { ReactElement } from 'react';
import { AskLandlordForm } from '@/components/move-in/AskLandlordForm';
import { MoveInScreen } from '@/components/move-in/MoveInScreen';

export function AskLandlordScreen(): ReactElement {
  return (
    <MoveInScreen title="Ask your landlord">
      {(booking) => <AskLandlordForm booking={booking} />}
    </MoveInScreen>
  );
}
