import { getEarliestEndDate } from '@semestay/contract/bookings';
import {
  addCalendarDays,
  getDateInZone,
  type CalendarDate,
  type DateRange,
} from '@semestay/contract/core';
import { skipPastDays, type ListingFilters } from '@semestay/contract/discovery';
import { roomTypeSchema } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { City } from '../../queries/cities';
import type { ListingSearch } from '../../queries/listing-search';
import { buildSearchArea, resolveSearchedCity, type SearchedCity } from './search-area';

export function toSqlDateRange({ from, to }: DateRange): string {
  return `[${from},${to}]`;
}

export function getSearchToday(now: Date, city: Pick<City, 'timeZone'> | undefined): CalendarDate {
  return getDateInZone(now, city?.timeZone ?? 'UTC');
}

export function buildListingSearch(
  viewerId: string,
  filters: ListingFilters,
  city: SearchedCity | undefined,
  now: Date,
): ListingSearch {
  const { from, to } = skipPastDays(filters, getSearchToday(now, city));
  const localDates = [-1, 0, 1].map((days) => addCalendarDays(getDateInZone(now, 'UTC'), days));
  const firstDate = from ?? to;
  return {
    viewerId,
    now,
    localDates,
    earliestEndDates: localDates.map(getEarliestEndDate),
    dates: firstDate && toSqlDateRange({ from: firstDate, to: to ?? firstDate }),
    roomTypes: filters.roomType ? [filters.roomType] : roomTypeSchema.options,
    ...filters,
    ...buildSearchArea(filters, city),
  };
}

export async function resolveListingSearch(
  context: Context,
  viewerId: string,
  filters: ListingFilters,
): Promise<ListingSearch> {
  const city = await resolveSearchedCity(context, filters);
  return buildListingSearch(viewerId, filters, city, context.clock.now());
}
