import { bookingActionRules, type Booking, type BookingAction } from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, Sheet, type IconName } from '@/components/ui';
import { listPlacedActions } from './action-placement';
import { SupportRow } from './SupportContact';

const iconsByAction: Partial<Record<BookingAction, IconName>> = {
  waive_rent: 'gift',
  propose_change: 'swap-horizontal',
  withdraw_proposal: 'arrow-undo',
  propose_end: 'exit',
  cancel_payment: 'card',
  cancel: 'close-circle',
};

interface BookingMenuProps {
  booking: Booking;
  onAction: (action: BookingAction) => void;
}

/** A row that opens the booking's optional actions. Without any, it leads straight to support. */
export function BookingMenu({ booking, onAction }: BookingMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const actions = listPlacedActions(booking.actions, 'menu');
  const title = actions.includes('cancel') ? 'Change, cancel or get help' : 'Change or get help';

  return (
    <>
      {actions.length > 0 ? (
        <ListRow icon="options" tone="neutral" label={title} onPress={() => setIsOpen(true)} />
      ) : (
        <SupportRow bookingId={booking.id} />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <ListGroup>
          {actions.map((action) => (
            <ListRow
              key={action}
              icon={iconsByAction[action] ?? 'create'}
              tone={action === 'cancel' ? 'bad' : 'neutral'}
              label={bookingActionRules[action].label}
              onPress={() => {
                setIsOpen(false);
                onAction(action);
              }}
            />
          ))}
          <SupportRow bookingId={booking.id} />
        </ListGroup>
      </Sheet>
    </>
  );
}
