import type { CalendarDate } from '@semestay/contract/core';
import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { maxTitleFontScale } from '@/theme/tokens';
import { AppText } from './AppText';
import { emptyRange } from './date-range';

/** The picker memoizes its days, so the range reaches them through context. */
export const SelectedRangeContext = createContext(emptyRange);

export function CalendarDayCell({
  date,
  text,
}: {
  date: CalendarDate;
  text: string;
}): ReactElement {
  const { startDate, endDate } = use(SelectedRangeContext);
  const isEndpoint = date === startDate || date === endDate;
  const isInRange = startDate !== null && endDate !== null && date >= startDate && date <= endDate;
  const plainColor = isInRange ? 'accent' : 'foreground';

  return (
    <View className="flex-1 items-center justify-center self-stretch">
      {isInRange && (
        <View
          className={mergeClasses(
            'absolute inset-y-0 bg-accent-wash',
            date === startDate ? 'left-1/2' : 'left-0',
            date === endDate ? 'right-1/2' : 'right-0',
          )}
        />
      )}
      {isEndpoint && <View className="absolute inset-0 rounded-tile bg-accent" />}
      <AppText
        color={isEndpoint ? 'on-accent' : plainColor}
        maxFontSizeMultiplier={maxTitleFontScale}
        className={isEndpoint ? 'font-bold' : 'font-medium'}
      >
        {text}
      </AppText>
    </View>
  );
}
