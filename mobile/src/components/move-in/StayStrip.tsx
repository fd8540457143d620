import { isPaidState } from '@semestay/contract/schemaless';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, FontScaleLimit, Icon, SpringPressable } from '@/components/ui';
import { useBooking, useBookings, useBookingTasks } from '@/lib/api/bookings';
import { useToday } from '@/lib/api/server-info';
import { describeNextDate } from './next-stay-date';

/** A later stay renders nothing. It still loads, so that its arrival instructions are cached. */
function Stay({
  bookingId,
  isFirst,
}: {
  bookingId: string;
  isFirst: boolean;
}): ReactElement | null {
  const { data: booking } = useBooking(bookingId);
  // Offline, `booking.today` is the day on which it was cached.
  const today = useToday(booking?.timeZone);
  const isInAttentionStrip = useBookingTasks().data?.[0]?.id === bookingId;
  if (!booking || !isFirst || isInAttentionStrip) return null;

  return (
    <SpringPressable
      onPress={() => router.navigate(`/booking/${bookingId}`)}
      className="mx-4 mt-2 min-h-11 flex-row items-center gap-2.5 rounded-control bg-good-wash px-4 py-2"
    >
      <Icon name="key" size={18} color="good" />
      <FontScaleLimit>
        <AppText variant="label" color="good" numberOfLines={1} className="flex-1">
          Your stay
          <AppText variant="label" color="good" className="font-regular">
            {` · ${describeNextDate(booking, today)}`}
          </AppText>
        </AppText>
      </FontScaleLimit>
      <Icon name="chevron-forward" size={16} color="good" />
    </SpringPressable>
  );
}

/** One line that leads to the user's running or coming stay. It renders nothing without one. */
export function StayStrip(): ReactElement[] {
  const { data: bookings = [] } = useBookings({ role: 'tenant', group: 'active' });
  return bookings
    .filter(({ state, stayEndedAt }) => isPaidState(state) && stayEndedAt === null)
    .sort((first, second) => first.startDate.localeCompare(second.startDate))
    .map(({ id }, index) => <Stay key={id} bookingId={id} isFirst={index === 0} />);
}
