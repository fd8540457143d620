import type { Booking } from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Section } from '@/components/ui';
import { formatInstantInZone } from '@/lib/format-instant';

const COLLAPSED_ENTRY_COUNT = 3;

export function Timeline({ booking }: { booking: Booking }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const allEntries = [...booking.timeline].reverse();
  const entries = isExpanded ? allEntries : allEntries.slice(0, COLLAPSED_ENTRY_COUNT);
  const toggle = {
    label: isExpanded ? 'Show less' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title="Timeline"
      action={allEntries.length > COLLAPSED_ENTRY_COUNT ? toggle : undefined}
    >
      <View role="list" className="px-1">
        {entries.map(({ id, title, text, at }, index) => (
          <View key={id} accessible role="listitem" className="flex-row gap-3">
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
    </Section>
  );
}
