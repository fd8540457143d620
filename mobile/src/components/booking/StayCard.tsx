import type { BookingSummary } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Badge, Button, Card, ChipRow, Divider } from '@/components/ui';
import { BookingMainAction } from './BookingNextAction';
import { BookingPlaceRow } from './BookingPlaceRow';
import { BookingStatusBadge } from './BookingStatusBadge';
import { Deadline } from './Deadline';
import { EscrowProgress } from './EscrowProgress';
import { PairNotice } from './PairNotice';
import { getCounterpartName, isApplicant } from './party-names';

function TenantBadge({ booking }: { booking: BookingSummary }): ReactElement {
  const name = getCounterpartName(booking);
  return isApplicant(booking) ? (
    <Badge icon="person" label={`Applicant: ${name}`} />
  ) : (
    <Badge icon="key" label={`Tenant: ${name}`} />
  );
}

export function StayCard({ booking }: { booking: BookingSummary }): ReactElement {
  const openBooking = (): void => router.push(`/booking/${booking.id}`);
  return (
    <Card role="group" aria-label={booking.listing.title}>
      <BookingPlaceRow booking={booking} onPress={openBooking} />
      <Divider />
      <ChipRow>
        <BookingStatusBadge status={booking.status} />
        {booking.role === 'provider' && <TenantBadge booking={booking} />}
      </ChipRow>
      <AppText className="font-medium">{booking.status.sentence}</AppText>
      <EscrowProgress booking={booking} />
      <PairNotice booking={booking} />
      <Deadline booking={booking} />
      <BookingMainAction booking={booking} />
      {!booking.mainAction && (
        <Button label="View booking" variant="outline" size="small" onPress={openBooking} />
      )}
    </Card>
  );
}
