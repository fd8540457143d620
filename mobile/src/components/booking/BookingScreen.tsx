import type { Booking, BookingAction } from '@semestay/contract/bookings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState, QueryState, Screen, ScrollBody, SkeletonPage } from '@/components/ui';
import { useBooking } from '@/lib/api/bookings';

export function returnToBooking(bookingId: string): void {
  router.dismissTo(`/booking/${bookingId}`);
}

/** A body for a step that does not apply to `booking` now, reached by an old link for example. */
export function UnavailableStep({
  booking,
  title,
}: {
  booking: Booking;
  title: string;
}): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        illustration="calendar"
        title={title}
        message={booking.status.sentence}
        action={{ label: 'View booking', onPress: () => returnToBooking(booking.id) }}
      />
    </ScrollBody>
  );
}

interface BookingScreenProps {
  title: string;
  /** Where Back leads without history. The default is the booking. */
  backHref?: string;
  /** `children` render only while the server allows this action. */
  requiredAction?: BookingAction;
  renderHeaderRight?: (booking: Booking) => ReactNode;
  children: (booking: Booking) => ReactNode;
}

/** The frame of every route at and below /booking/[id]. */
export function BookingScreen({
  title,
  backHref,
  requiredAction,
  renderHeaderRight,
  children,
}: BookingScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);

  return (
    <Screen
      title={title}
      backHref={backHref ?? `/booking/${id}`}
      headerRight={query.data && renderHeaderRight?.(query.data)}
    >
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(booking) =>
          requiredAction && !booking.actions.includes(requiredAction) ? (
            <UnavailableStep booking={booking} title={booking.status.label} />
          ) : (
            children(booking)
          )
        }
      </QueryState>
    </Screen>
  );
}
