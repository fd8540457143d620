import { bookingActionRules, type Booking, type BookingAction } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, type IconName } from '@/components/ui';
import { listPlacedActions } from './action-placement';
import { SupportRow } from './SupportContact';

const iconsByAction: Partial<Record<BookingAction, IconName>> = {
  waive_rent: 'gift',
  propose_change: 'swap-horizontal',
  withdraw_proposal: 'arrow-undo',
  propose_end: 'exit',
  dismiss_end: 'home',
  cancel_payment: 'card',
  cancel: 'close-circle',
};

interface BookingMenuProps {
  booking: Booking;
  onAction: (action: BookingAction) => void;
}

export function BookingMenu({ booking, onAction }: BookingMenuProps): ReactElement {
  const { id, actions } = booking;
  return (
    <ListGroup title="Help and changes">
      <SupportRow bookingId={id} />
      {listPlacedActions(actions, 'menu').map((action) => (
        <ListRow
          key={action}
          icon={iconsByAction[action] ?? 'create'}
          tone={action === 'cancel' ? 'bad' : 'neutral'}
          label={bookingActionRules[action].label}
          onPress={() => onAction(action)}
        />
      ))}
    </ListGroup>
  );
}
