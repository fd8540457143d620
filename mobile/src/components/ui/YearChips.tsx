import type { ReactElement } from 'react';
import { Chip, ChipRow } from './Chip';
import type { CalendarDate } from '@semestay/contract/core';

const DEFAULT_YEAR_COUNT = 4;

interface YearChipsProps {
  firstDate: CalendarDate;
  lastDate?: CalendarDate;
  onSelect: (year: number) => void;
}

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** The picker's own list has fixed pages of twelve years, most of them past. */
export function YearChips({ firstDate, lastDate, onSelect }: YearChipsProps): ReactElement {
  const firstYear = getYear(firstDate);
  const yearCount = lastDate ? getYear(lastDate) - firstYear + 1 : DEFAULT_YEAR_COUNT;
  const years = Array.from({ length: yearCount }, (_, index) => firstYear + index);
  return (
    <ChipRow>
      {years.map((year) => (
        <Chip key={year} label={String(year)} onPress={() => onSelect(year)} />
      ))}
    </ChipRow>
  );
}
