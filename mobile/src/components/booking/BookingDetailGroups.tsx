import { bookingActionRules, type Booking, type BookingAction } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DepositRow, hasDepositDecision } from '@/components/deposit/DepositSection';
import { DisputeRow } from '@/components/dispute/DisputeSection';
import { ArrivalSection, hasArrivalSection } from '@/components/move-in/ArrivalSection';
import { ConsentSection, hasConsentSection } from '@/components/move-in/LandlordConsent';
import { AppText, ListGroup, ListRow } from '@/components/ui';
import { BookingMenu } from './BookingMenu';
import { PersonRow } from './PersonRow';
import { hasRentRow, RentRow } from './RentRow';

interface GroupProps {
  booking: Booking;
}

function CounterpartRow({ booking }: GroupProps): ReactElement {
  const { counterpart, note, role, state } = booking;
  const isNoteShown = role === 'provider' && state === 'requested' && Boolean(note);
  return (
    <View className="gap-2 py-2">
      <PersonRow
        person={counterpart}
        size="small"
        onPress={() => router.push(`/person/${counterpart.id}`)}
      />
      {isNoteShown && <AppText className="pb-2">“{note}”</AppText>}
    </View>
  );
}

export function StayGroup({ booking }: GroupProps): ReactElement {
  const photoActionLabels = booking.actions
    .filter((action) => action === 'add_move_in_photos' || action === 'add_move_out_photos')
    .map((action) => bookingActionRules[action].label);

  return (
    <ListGroup>
      <CounterpartRow booking={booking} />
      {booking.dispute && <DisputeRow booking={booking} dispute={booking.dispute} />}
      {hasDepositDecision(booking) && <DepositRow booking={booking} />}
      {hasArrivalSection(booking) && <ArrivalSection booking={booking} />}
      {(photoActionLabels.length > 0 || booking.conditionPhotos.length > 0) && (
        <ListRow
          icon="camera"
          tone="neutral"
          label="Room photos"
          description={photoActionLabels.join(' · ') || undefined}
          onPress={() => router.push(`/booking/${booking.id}/photos`)}
        />
      )}
      {hasConsentSection(booking) && <ConsentSection booking={booking} />}
    </ListGroup>
  );
}

export function ManagementGroup({
  booking,
  onAction,
}: GroupProps & { onAction: (action: BookingAction) => void }): ReactElement {
  return (
    <ListGroup>
      {hasRentRow(booking) && <RentRow booking={booking} />}
      <BookingMenu booking={booking} onAction={onAction} />
    </ListGroup>
  );
}
