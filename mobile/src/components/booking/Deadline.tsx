import type { BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Decoration, Icon } from '@/components/ui';
import { getDeviceTimeZone } from '@/lib/api/server-info';
import { formatInstantInZone } from '@/lib/format-instant';

/** The booking's deadline in the listing's zone, and in the device's where that differs. */
export function Deadline({
  booking,
  label,
}: {
  booking: Pick<BookingSummary, 'deadline' | 'timeZone'>;
  /** Replaces the deadline's own label. */
  label?: string;
}): ReactElement | null {
  const { deadline, timeZone } = booking;
  if (!deadline) return null;
  const listingTime = formatInstantInZone(deadline.at, timeZone);
  const deviceTime = formatInstantInZone(deadline.at, getDeviceTimeZone());

  return (
    <View accessible className="flex-row gap-2">
      <Decoration>
        <Icon name="time-outline" size={18} color="muted" />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color="muted" className="font-regular">
          {label ?? deadline.label}
        </AppText>
        <AppText variant="label">{listingTime}</AppText>
        {deviceTime !== listingTime && (
          <AppText variant="caption" color="muted">
            {deviceTime} your time
          </AppText>
        )}
      </View>
    </View>
  );
}
