import type { CalendarDate } from '@semestay/contract/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps, ReactElement } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { fontFamilies, radii, typeScale, type Palette } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { DateBounds, PartialDateRange } from './date-range';
import { Icon } from './Icon';

const TARGET_SIZE = 44;
const WEEKDAY_ROW_HEIGHT = 32;
const MAX_WEEK_COUNT = 6;

const navigationIcons = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

function createCalendarStyles(colors: Palette): ComponentProps<typeof DateTimePicker>['styles'] {
  const label = {
    fontSize: typeScale.body.fontSize,
    fontFamily: fontFamilies.medium,
    color: colors.foreground,
  };
  const selectorLabel = { ...label, fontFamily: fontFamilies.extrabold };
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
    month_selector: target,
    year_selector: target,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    weekday_label: { ...label, fontSize: typeScale.caption.fontSize, color: colors.muted },
    day: cell,
    month: cell,
    year: cell,
    day_label: label,
    month_label: label,
    year_label: label,
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    range_fill: { backgroundColor: colors['accent-wash'] },
    range_middle: { backgroundColor: 'transparent' },
    range_middle_label: { color: colors.accent },
    disabled: { opacity: 0.3 },
  };
}

// The picker works in the device's zone, so both conversions use local midnight.
function toLocalDate(date: CalendarDate | null | undefined): Date | undefined {
  return date ? parseISO(date) : undefined;
}

function toCalendarDate(date: DateType): CalendarDate | null {
  return date ? format(date.valueOf(), 'yyyy-MM-dd') : null;
}

export interface RangeDatePickerProps extends DateBounds {
  value: PartialDateRange;
  onChange: (range: PartialDateRange) => void;
  /** One press chooses a range of that one day. */
  isSingleDay?: boolean;
  isDateDisabled?: (date: CalendarDate) => boolean;
}

export function RangeDatePicker({
  value,
  onChange,
  minDate,
  maxDate,
  isSingleDay,
  isDateDisabled,
}: RangeDatePickerProps): ReactElement {
  const { colors } = useTheme();

  function selectRange({ startDate, endDate }: { startDate: DateType; endDate: DateType }): void {
    onChange({ startDate: toCalendarDate(startDate), endDate: toCalendarDate(endDate) });
  }

  const selection = isSingleDay
    ? ({
        mode: 'single',
        date: toLocalDate(value.startDate),
        onChange: ({ date }: { date: DateType }) => selectRange({ startDate: date, endDate: date }),
      } as const)
    : ({
        mode: 'range',
        allowRangeReset: true,
        startDate: toLocalDate(value.startDate),
        endDate: toLocalDate(value.endDate),
        onChange: selectRange,
      } as const);

  return (
    <DateTimePicker
      {...selection}
      minDate={toLocalDate(minDate)}
      maxDate={toLocalDate(maxDate)}
      disabledDates={(date) => {
        const calendarDate = toCalendarDate(date);
        return Boolean(calendarDate && isDateDisabled?.(calendarDate));
      }}
      containerHeight={WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * (TARGET_SIZE + 2)}
      weekdaysHeight={WEEKDAY_ROW_HEIGHT}
      components={navigationIcons}
      styles={createCalendarStyles(colors)}
    />
  );
}
