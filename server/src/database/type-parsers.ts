import { addCalendarDays, type DateRange } from '@semestay/contract/core';
import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const DATEMULTIRANGE = 4535;

/** PostgreSQL prints each range as "[first day,day after the last)". */
function parseDateRanges(text: string): DateRange[] {
  return Array.from(text.matchAll(/\[([\d-]+),([\d-]+)\)/g), ([, from = '', dayAfter = '']) => ({
    from,
    to: addCalendarDays(dayAfter, -1),
  }));
}

/** Makes rows match the contract: date strings, ISO instants, and numbers for sums and counts. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, (text) => text);
typeParsers.setTypeParser(DATEMULTIRANGE, parseDateRanges);
typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
