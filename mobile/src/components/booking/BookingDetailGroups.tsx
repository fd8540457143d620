import { bookingActionRules, isClosedState, type Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ArrivalSection, hasArrivalSection } from '@/components/move-in/ArrivalSection';
import { ConsentSection, hasConsentSection } from '@/components/move-in/LandlordConsent';
import { canSharePayerLink, PayerLinkRow } from '@/components/payments/PayerLinkRow';
import { ListGroup, ListRow } from '@/components/ui';
import { MoneySection } from './MoneySection';
import { AutoPaySwitch, RentSection } from './RentSection';
import { Timeline } from './Timeline';

interface GroupProps {
  booking: Booking;
}

export function StayGroup({ booking }: GroupProps): ReactElement | null {
  const photoActionLabels = booking.actions
    .filter((action) => action === 'add_move_in_photos' || action === 'add_move_out_photos')
    .map((action) => bookingActionRules[action].label);
  const hasPhotoRow = photoActionLabels.length > 0 || booking.conditionPhotos.length > 0;
  const hasArrivalRow = hasArrivalSection(booking);
  const hasConsentRow = hasConsentSection(booking);
  if (!hasArrivalRow && !hasConsentRow && !hasPhotoRow) return null;

  return (
    <ListGroup title="The stay">
      {hasArrivalRow && <ArrivalSection booking={booking} />}
      {hasConsentRow && <ConsentSection booking={booking} />}
      {hasPhotoRow && (
        <ListRow
          icon="camera"
          tone="neutral"
          label="Room photos"
          description={photoActionLabels.join(' · ') || undefined}
          onPress={() => router.push(`/booking/${booking.id}/photos`)}
        />
      )}
    </ListGroup>
  );
}

export function MoneyGroup({ booking }: GroupProps): ReactElement {
  const { state, stayEndedAt, actions, schedule } = booking;
  return (
    <ListGroup title="Money">
      <MoneySection booking={booking} />
      {(!isClosedState(state) || stayEndedAt !== null) && <RentSection booking={booking} />}
      {actions.includes('set_auto_pay') && schedule.length > 1 && (
        <AutoPaySwitch booking={booking} />
      )}
      {canSharePayerLink(booking) && <PayerLinkRow booking={booking} />}
    </ListGroup>
  );
}

export function HistoryGroup({ booking }: GroupProps): ReactElement {
  return (
    <ListGroup title="History">
      <Timeline booking={booking} />
      {booking.receipts.length > 0 && (
        <ListRow
          icon="receipt"
          tone="neutral"
          label="Receipts"
          onPress={() => router.push(`/booking/${booking.id}/receipts`)}
        />
      )}
    </ListGroup>
  );
}
