import { formatDateRange, type DateRange } from '@semestay/contract/core';
import { findCoveringDates, formatDateRanges } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { Chip, ChipRow, DateRangeCalendar, Section, type PartialDateRange } from '@/components/ui';
import { fitOneMonth } from './fit-one-month';

interface StayDatesSectionProps {
  requestableDates: DateRange[];
  value: PartialDateRange;
  onChange: (range: PartialDateRange) => void;
}

export function StayDatesSection({
  requestableDates,
  value,
  onChange,
}: StayDatesSectionProps): ReactElement {
  const [firstStretch] = requestableDates;
  const hasOneStretch = requestableDates.length === 1;
  const selectDates = ({ from, to }: DateRange): void => onChange({ startDate: from, endDate: to });

  function selectOneMonth(): void {
    const { startDate } = value;
    const stretch = startDate && findCoveringDates(requestableDates, startDate);
    if (stretch) selectDates(fitOneMonth(stretch, startDate));
    else if (firstStretch) selectDates(fitOneMonth(firstStretch));
  }

  return (
    <Section
      title="Your dates"
      description={
        hasOneStretch
          ? `Available ${formatDateRanges(requestableDates)}`
          : `Available in ${requestableDates.length} separate periods`
      }
    >
      <ChipRow>
        {requestableDates.map((stretch) => (
          <Chip
            key={stretch.from}
            label={
              hasOneStretch ? 'All available dates' : formatDateRange(stretch.from, stretch.to)
            }
            onPress={() => selectDates(stretch)}
          />
        ))}
        <Chip label="One month" onPress={selectOneMonth} />
      </ChipRow>
      <DateRangeCalendar
        // The calendar reads its opening month once, and the server's date may arrive after that.
        key={firstStretch?.from}
        value={value}
        onChange={onChange}
        minDate={firstStretch?.from}
        maxDate={requestableDates.at(-1)?.to}
        isDateDisabled={(date) => !findCoveringDates(requestableDates, date)}
      />
    </Section>
  );
}
