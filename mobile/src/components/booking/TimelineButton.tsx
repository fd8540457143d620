import type { Booking } from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Sheet } from '@/components/ui';
import { formatInstantInZone } from '@/lib/format-instant';

export function TimelineButton({ booking }: { booking: Booking }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const entries = [...booking.timeline].reverse();
  return (
    <>
      <IconButton icon="time-outline" label="Timeline" onPress={() => setIsOpen(true)} />
      <Sheet title="Timeline" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="list" className="-mb-4">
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
                {text !== '' && (
                  <AppText variant="label" color="muted" className="font-regular">
                    {text}
                  </AppText>
                )}
                <AppText variant="caption" color="muted">
                  {formatInstantInZone(at, booking.timeZone)}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        {booking.note ? (
          <AppText variant="label" color="muted" className="font-regular">
            Note with the request: “{booking.note}”
          </AppText>
        ) : null}
      </Sheet>
    </>
  );
}
