import { bookingActionRules, type Booking, type BookingAction } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';
import { SupportRow } from './SupportContact';

interface BookingMenuProps {
  booking: Booking;
  onAction: (action: BookingAction) => void;
}

export function BookingMenu({ booking, onAction }: BookingMenuProps): ReactElement {
  const { id, actions, hasAgreement, receipts, conditionPhotos } = booking;
  const photoAction = actions.find(
    (action) => action === 'add_move_in_photos' || action === 'add_move_out_photos',
  );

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
          {(photoAction || conditionPhotos.length > 0) && (
            <ListRow
              icon="camera"
              label="Room photos"
              description={photoAction && bookingActionRules[photoAction].label}
              onPress={() => router.push(`/booking/${id}/photos`)}
            />
          )}
        </ListGroup>
      )}
      <ListGroup title="Help">
        <SupportRow bookingId={id} />
        {actions.includes('waive_rent') && (
          <ListRow
            icon="gift"
            tone="neutral"
            label={bookingActionRules.waive_rent.label}
            onPress={() => onAction('waive_rent')}
          />
        )}
        {actions.includes('propose_end') && (
          <ListRow
            icon="exit"
            tone="neutral"
            label={bookingActionRules.propose_end.label}
            onPress={() => onAction('propose_end')}
          />
        )}
        {actions.includes('dismiss_end') && (
          <ListRow
            icon="home"
            tone="neutral"
            label={bookingActionRules.dismiss_end.label}
            onPress={() => onAction('dismiss_end')}
          />
        )}
        {actions.includes('cancel') && (
          <ListRow
            icon="close-circle"
            tone="bad"
            label={bookingActionRules.cancel.label}
            onPress={() => onAction('cancel')}
          />
        )}
      </ListGroup>
    </>
  );
}
