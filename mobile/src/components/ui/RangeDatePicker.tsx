import type { CalendarDate } from '@semestay/contract/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useLayoutEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import DateTimePicker, { type CalendarDay, type DateType } from 'react-native-ui-datepicker';
import { useToday } from '@/lib/api/server-info';
import { fontFamilies, maxTitleFontScale, radii, typeScale, type Palette } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { CalendarDayCell, SelectedRangeContext } from './CalendarDayCell';
import { extendRange, type DateBounds, type PartialDateRange } from './date-range';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { YearChips } from './YearChips';

const TARGET_SIZE = 44;
const WEEKDAY_ROW_HEIGHT = 32;
const MAX_WEEK_COUNT = 6;

function toCalendarDate(date: DateType): CalendarDate {
  return format(Number(date), 'yyyy-MM-dd');
}

interface SelectorProps {
  text: string;
  isOpen: boolean;
  onPress: () => void;
}

function SelectorButton({
  label,
  text,
  isOpen,
  onPress,
}: SelectorProps & { label: string }): ReactElement {
  return (
    <SpringPressable
      aria-label={`${label}: ${text}`}
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <AppText maxFontSizeMultiplier={maxTitleFontScale} className="font-extrabold">
        {text}
      </AppText>
    </SpringPressable>
  );
}

const calendarParts = {
  MonthSelector: (props: SelectorProps) => <SelectorButton label="Month" {...props} />,
  Day: ({ date, text }: CalendarDay) => <CalendarDayCell date={toCalendarDate(date)} text={text} />,
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

function createCalendarStyles(colors: Palette): ComponentProps<typeof DateTimePicker>['styles'] {
  const label = {
    fontSize: typeScale.body.fontSize,
    fontFamily: fontFamilies.medium,
    color: colors.foreground,
  };
  const selectedLabel = { fontFamily: fontFamilies.bold, color: colors['on-accent'] };
  const selected = { backgroundColor: colors.accent };
  const cell = { borderRadius: radii.tile };
  const target = {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const navigationButton = { ...target, borderRadius: TARGET_SIZE, backgroundColor: colors.raised };

  return {
    button_prev: navigationButton,
    button_next: navigationButton,
    weekday_label: { ...label, fontSize: typeScale.caption.fontSize, color: colors.muted },
    day: cell,
    month: cell,
    month_label: label,
    selected_month: selected,
    selected_month_label: selectedLabel,
    disabled: { opacity: 0.3 },
  };
}

export interface RangeDatePickerProps extends DateBounds {
  value: PartialDateRange;
  onChange: (range: PartialDateRange) => void;
  /** One press chooses a range of that one day. */
  isSingleDay?: boolean;
  isDateDisabled?: (date: CalendarDate) => boolean;
}

/**
 * The library's own selection passes through dayjs.tz, which is wrong on Hermes: iOS mislabels the
 * parts of "GMT+2", and no platform parses a locale string. Only `multiple` mode reports the pressed
 * day without it, so that mode shows the month, and the range is kept and drawn here.
 */
export function RangeDatePicker({
  value,
  onChange,
  minDate,
  maxDate,
  isSingleDay,
  isDateDisabled,
}: RangeDatePickerProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const firstDate = minDate && minDate > today ? minDate : today;
  const [openingDates] = useState([parseISO(`${value.startDate ?? firstDate}T12:00`)]);
  const [year, setYear] = useState<number | 'choosing'>();

  // The library keeps the first onChange that it is given.
  const latestProps = useRef({ value, onChange });
  useLayoutEffect(() => {
    latestProps.current = { value, onChange };
  });

  function selectDate({ datePressed }: { datePressed?: DateType }): void {
    const { value, onChange } = latestProps.current;
    const date = toCalendarDate(datePressed);
    onChange(isSingleDay ? { startDate: date, endDate: date } : extendRange(value, date));
  }

  const renderYearButton = (shown: { year: string }): ReactElement => (
    <SelectorButton
      label="Year"
      text={shown.year}
      isOpen={year === 'choosing'}
      onPress={() => setYear((current) => (current === 'choosing' ? undefined : 'choosing'))}
    />
  );

  return (
    <SelectedRangeContext value={value}>
      {year === 'choosing' && (
        <YearChips firstDate={firstDate} lastDate={maxDate} onSelect={setYear} />
      )}
      <DateTimePicker
        mode="multiple"
        dates={openingDates}
        onChange={selectDate}
        year={year === 'choosing' ? undefined : year}
        minDate={minDate}
        maxDate={maxDate}
        disabledDates={(date) => Boolean(isDateDisabled?.(toCalendarDate(date)))}
        containerHeight={WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * (TARGET_SIZE + 2)}
        weekdaysHeight={WEEKDAY_ROW_HEIGHT}
        components={{ ...calendarParts, YearSelector: renderYearButton }}
        styles={createCalendarStyles(colors)}
      />
    </SelectedRangeContext>
  );
}
