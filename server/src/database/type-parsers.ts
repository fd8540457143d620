import { addCalendarDays, memoizeByDate, type DateRange } from '@semestay/contract/core';
import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const DATEMULTIRANGE = 4535;
const UUID_ARRAY = 2951;

const getPreviousDate = memoizeByDate((date) => addCalendarDays(date, -1));

/** PostgreSQL prints each range as "[first day,day after the last)". */
function parseDateRanges(text: string): DateRange[] {
  return (text.match(/[\d-]{10},[\d-]{10}/g) ?? []).map((bounds) => ({
    from: bounds.slice(0, 10),
    to: getPreviousDate(bounds.slice(-10)),
  }));
}

/** pg's own array parser reads one character at a time. */
function parseIds(text: string): (string | null)[] {
  const elements = text === '{}' ? [] : text.slice(1, -1).split(',');
  return elements.map((element) => (element === 'NULL' ? null : element));
}

/** In a UTC session, `text` is like "2027-05-15 09:30:00.25+00", with up to six decimals. */
function parseInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Makes rows match the contract: date strings, ISO instants, and numbers for sums and counts. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, (text) => text);
typeParsers.setTypeParser(DATEMULTIRANGE, parseDateRanges);
typeParsers.setTypeParser(UUID_ARRAY, parseIds);
typeParsers.setTypeParser(TIMESTAMPTZ, parseInstant);
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
