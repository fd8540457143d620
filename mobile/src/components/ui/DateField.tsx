import type { CalendarDate } from '@semestay/contract/core';
import { formatCalendarDate } from '@semestay/contract/schemaless';
import { useState, type ReactElement } from 'react';
import type { DateBounds, PartialDateRange } from './date-range';
import { DateRangeCalendar } from './DateRangeCalendar';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface DateFieldProps extends DateBounds {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  error?: string;
}

/** A picker field for one day. Choosing a day closes its calendar sheet. */
export function DateField({
  label,
  value,
  onChange,
  error,
  ...bounds
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function applyDate({ startDate }: PartialDateRange): void {
    if (startDate) onChange(startDate);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        value={formatCalendarDate(value)}
        placeholder="Choose a day"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <DateRangeCalendar
          isSingleDay
          value={{ startDate: value, endDate: value }}
          onChange={applyDate}
          {...bounds}
        />
      </Sheet>
    </>
  );
}
