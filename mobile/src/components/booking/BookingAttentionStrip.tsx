import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, FontScaleLimit, Icon, SpringPressable } from '@/components/ui';
import { useBookingTasks } from '@/lib/api/bookings';
import { mergeClasses } from '@/theme/merge-classes';
import { useIsLargeText } from '@/theme/useFontScale';

/** One line that leads to the bookings awaiting this user. It renders nothing without any. */
export function BookingAttentionStrip({ className }: { className?: string }): ReactElement | null {
  const { data: bookings = [] } = useBookingTasks();
  const isLargeText = useIsLargeText();
  const [booking] = bookings;
  if (!booking) return null;

  return (
    <SpringPressable
      onPress={() => router.push(`/booking/${booking.id}`)}
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-2.5 rounded-control bg-accent-wash px-4 py-2',
        className,
      )}
    >
      <Icon name="time" size={18} color="accent" />
      <FontScaleLimit>
        <AppText variant="label" color="accent" numberOfLines={1} className="flex-1">
          {bookings.length === 1 ? 'A booking needs you' : `${bookings.length} bookings need you`}
          {!isLargeText && (
            <AppText variant="label" color="accent" className="font-regular">
              {` · ${booking.listing.title}`}
            </AppText>
          )}
        </AppText>
      </FontScaleLimit>
      <Icon name="chevron-forward" size={16} color="accent" />
    </SpringPressable>
  );
}
