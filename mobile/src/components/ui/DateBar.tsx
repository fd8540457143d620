import type { DateRange } from '@semestay/contract/core';
import { countDaysBetween } from '@semestay/contract/schemaless';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const fillClasses = {
  accent: 'bg-accent',
  good: 'bg-good',
  caution: 'bg-caution',
  neutral: 'bg-outline',
};

interface DateBarProps {
  /** The days that the whole width stands for. */
  scale: DateRange;
  segments: (DateRange & { tone: keyof typeof fillClasses })[];
}

/** Date ranges drawn to scale. It is decorative, so the caller also gives the dates as text. */
export function DateBar({ scale, segments }: DateBarProps): ReactElement {
  const dayCount = countDaysBetween(scale.from, scale.to) + 1;
  const toPercent = (days: number): `${number}%` => `${(100 * Math.max(days, 0)) / dayCount}%`;
  return (
    <View aria-hidden className="h-2.5 overflow-hidden rounded-full bg-hairline">
      {segments.map(({ from, to, tone }) => (
        <View
          key={`${tone} ${from}`}
          className={`absolute inset-y-0 rounded-full ${fillClasses[tone]}`}
          style={{
            left: toPercent(countDaysBetween(scale.from, from)),
            right: toPercent(countDaysBetween(to, scale.to)),
          }}
        />
      ))}
    </View>
  );
}
