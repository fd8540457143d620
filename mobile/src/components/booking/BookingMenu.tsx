import { bookingActionRules, type Booking, type BookingAction } from '@semestay/contract/bookings';
import { router } from 'expo-router';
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
  const { id, actions, hasAgreement, receipts, conditionPhotos } = booking;
  const photoActionLabels = actions
    .filter((action) => action === 'add_move_in_photos' || action === 'add_move_out_photos')
    .map((action) => bookingActionRules[action].label);

  return (
    <>
      {hasAgreement && (
        <ListGroup title="Records">
          <ListRow
            icon="document-text"
            label="Agreement"
            onPress={() => router.push(`/booking/${id}/agreement`)}
          />
          {receipts.length > 0 && (
            <ListRow
              icon="receipt"
              label="Receipts"
              onPress={() => router.push(`/booking/${id}/receipts`)}
            />
          )}
          {(photoActionLabels.length > 0 || conditionPhotos.length > 0) && (
            <ListRow
              icon="camera"
              label="Room photos"
              description={photoActionLabels.join(' · ') || undefined}
              onPress={() => router.push(`/booking/${id}/photos`)}
            />
          )}
        </ListGroup>
      )}
      <ListGroup title="Help">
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
    </>
  );
}
