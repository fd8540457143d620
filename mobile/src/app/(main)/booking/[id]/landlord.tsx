import type { ReactElement } from 'react';
import { AskLandlordForm } from '@/components/move-in/AskLandlordForm';
import { MoveInScreen } from '@/components/move-in/MoveInScreen';

export default function AskLandlordScreen(): ReactElement {
  return (
    <MoveInScreen title="Ask your landlord">
      {(booking) => <AskLandlordForm booking={booking} />}
    </MoveInScreen>
  );
}
