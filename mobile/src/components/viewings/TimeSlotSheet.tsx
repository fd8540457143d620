import { formatInZone } from '@semestay/contract/core';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { setMinutes } from 'date-fns/setMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, Chip, Sheet, SpringPressable, type SheetControlProps } from '@/components/ui';
import { getDeviceTimeZone, useServerNow } from '@/lib/api/server-info';
import { maxTitleFontScale } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/useFontScale';
import type { Counterpart } from './viewing-times';

const DAY_COUNT = 28;
/** Minutes after midnight: every half hour from 6:00 AM to 11:30 PM. */
const SLOT_MINUTES = Array.from({ length: 36 }, (_, index) => 360 + index * 30);

interface Day {
  label: string;
  slots: Date[];
}

function listDays(now: Date): Day[] {
  const days = Array.from({ length: DAY_COUNT }, (_, index) => {
    const midnight = startOfDay(addDays(now, index));
    return {
      label: ['Today', 'Tomorrow'][index] ?? format(midnight, 'EEE, MMM d'),
      slots: SLOT_MINUTES.map((minutes) => setMinutes(midnight, minutes)).filter(
        (slot) => slot > now,
      ),
    };
  });
  return days.filter(({ slots }) => slots.length > 0);
}

interface SlotButtonProps {
  slot: Date;
  timeZones: [own: string, other: string];
  onPress: () => void;
}

function SlotButton({ slot, timeZones, onPress }: SlotButtonProps): ReactElement {
  const [ownTime, otherTime] = timeZones.map((timeZone) =>
    formatInZone(slot, timeZone, { hour: 'numeric', minute: '2-digit' }),
  );
  const widthClass = useIsLargeText() ? 'w-1/2' : 'w-1/3';
  return (
    <View className={`p-1 ${widthClass}`}>
      <SpringPressable
        onPress={onPress}
        className="min-h-12 grow items-center justify-center rounded-tile bg-raised px-1 py-2"
      >
        <AppText variant="label" className="text-center">
          {ownTime}
        </AppText>
        {otherTime !== ownTime && (
          <AppText
            maxFontSizeMultiplier={maxTitleFontScale}
            variant="caption"
            color="muted"
            className="text-center"
          >
            {otherTime} there
          </AppText>
        )}
      </SpringPressable>
    </View>
  );
}

interface TimeSlotSheetProps extends SheetControlProps {
  counterpart: Counterpart;
  onChoose: (time: string) => void;
}

export function TimeSlotSheet({
  counterpart,
  onChoose,
  ...sheetProps
}: TimeSlotSheetProps): ReactElement {
  const days = listDays(useServerNow());
  const deviceTimeZone = getDeviceTimeZone();
  const [dayLabel, setDayLabel] = useState('Tomorrow');
  const selectedDay = days.find(({ label }) => label === dayLabel) ?? days[0];

  return (
    <Sheet title="Add a time" isTall {...sheetProps}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Day"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4 pb-1"
      >
        {days.map(({ label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === selectedDay?.label}
            onPress={() => setDayLabel(label)}
          />
        ))}
      </ScrollView>
      <View className="-m-1 flex-row flex-wrap">
        {selectedDay?.slots.map((slot) => (
          <SlotButton
            key={slot.getTime()}
            slot={slot}
            timeZones={[deviceTimeZone, counterpart.timeZone]}
            onPress={() => onChoose(slot.toISOString())}
          />
        ))}
      </View>
    </Sheet>
  );
}
