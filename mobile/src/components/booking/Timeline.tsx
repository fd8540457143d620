import type { Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, DisclosureRow } from '@/components/ui';
import { formatInstantInZone } from '@/lib/format-instant';

export function Timeline({ booking }: { booking: Booking }): ReactElement {
  const entries = [...booking.timeline].reverse();
  return (
    <DisclosureRow
      icon="time"
      tone="neutral"
      label="Timeline"
      description={entries[0] && `Latest: ${entries[0].title}`}
    >
      <View role="list" className="-mb-4 pl-3.5">
        {entries.map(({ id, title, text, at }, index) => (
          <View key={id} accessible role="listitem" className="flex-row gap-[26px]">
            <View className="items-center gap-1 pt-1.5">
              <View
                className={`h-3 w-3 rounded-full ${index === 0 ? 'bg-accent' : 'border-2 border-outline'}`}
              />
              {index < entries.length - 1 && <View className="w-0.5 flex-1 bg-hairline" />}
            </View>
            <View className="flex-1 gap-0.5 pb-4">
              <AppText className="font-bold">{title}</AppText>
              <AppText variant="label" color="muted" className="font-regular">
                {text}
              </AppText>
              <AppText variant="caption" color="muted">
                {formatInstantInZone(at, booking.timeZone)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </DisclosureRow>
  );
}
