import {
  getEarliestEndDate,
  getLatestStartDate,
  meetsMinimumStay,
  sumRent,
} from '@semestay/contract/bookings';
import {
  addCalendarDays,
  intersectDates,
  type CalendarDate,
  type DateRange,
} from '@semestay/contract/core';
import {
  skipPastDays,
  type ListingFilters,
  type NearFit,
  type NearFits,
  type SplitStayOffer,
  type StayPart,
} from '@semestay/contract/discovery';
import { measureMiles } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { listDeckRows } from '../../queries/deck';
import type { ListingCardRow } from '../../queries/listing-cards';
import type { ListingSearch } from '../../queries/listing-search';
import { buildListingSearch, getSearchToday, toSqlDateRange } from './resolve-listing-search';
import { resolveSearchedCity } from './search-area';
import { toListingCard } from './to-listing-card';

const MAX_MISSING_DAYS = 14;
const MAX_MILES_APART = 3;
const MAX_OFFERS = 5;
/** Only this many listings, the nearest, are considered for each part of a stay. */
const CANDIDATE_COUNT = 30;

interface StaySearch {
  context: Context;
  search: ListingSearch;
  stay: DateRange;
}

/** A listing, with the days of the stay on which it is free. */
interface Candidate extends DateRange {
  row: ListingCardRow;
}

/** The listings that are free throughout `needed`, but not for the whole stay. */
async function listCandidates(
  { context, search, stay }: StaySearch,
  needed: DateRange,
  rowLimit = CANDIDATE_COUNT,
): Promise<Candidate[]> {
  const partSearch = {
    ...search,
    dates: toSqlDateRange(needed),
    uncoveredDates: toSqlDateRange(stay),
  };
  const rows = await listDeckRows(context.database, partSearch, { rowLimit });
  return rows.flatMap((row) =>
    row.freeDates
      .filter(({ from, to }) => from <= needed.from && to >= needed.to)
      .map((dates) => ({ row, ...intersectDates(dates, stay) })),
  );
}

function toStayPart({ context, search }: StaySearch, { row, from, to }: Candidate): StayPart {
  const dates = { startDate: from, endDate: to };
  return {
    ...dates,
    listing: toListingCard(context, row, search),
    totalRentCents: sumRent({ ...dates, rentCents: row.priceCents }),
  };
}

async function listNearFits(staySearch: StaySearch): Promise<NearFit[]> {
  const { stay } = staySearch;
  const lastStartDate = addCalendarDays(stay.from, MAX_MISSING_DAYS);
  const firstEndDate = addCalendarDays(stay.to, -MAX_MISSING_DAYS);
  if (lastStartDate > firstEndDate) return [];

  const needed = { from: lastStartDate, to: firstEndDate };
  // When `needed` is a month or more, the filter below drops no candidate.
  const rowLimit = meetsMinimumStay(needed.from, needed.to) ? MAX_OFFERS : CANDIDATE_COUNT;
  const candidates = await listCandidates(staySearch, needed, rowLimit);
  return candidates
    .filter(({ from, to }) => meetsMinimumStay(from, to))
    .slice(0, MAX_OFFERS)
    .map((candidate) => ({
      ...toStayPart(staySearch, candidate),
      missingDates: [
        { from: stay.from, to: addCalendarDays(candidate.from, -1) },
        { from: addCalendarDays(candidate.to, 1), to: stay.to },
      ].filter(({ from, to }) => from <= to),
    }));
}

/** A listing that is placed only by its city may be any distance from another. */
function hasPosition({ row }: Candidate): boolean {
  return row.positionSource !== 'city';
}

function measureMove({ row: first }: Candidate, { row: second }: Candidate): number {
  return measureMiles(
    { lat: first.coarseLat, lng: first.coarseLng },
    { lat: second.coarseLat, lng: second.coarseLng },
  );
}

function toOffer(
  staySearch: StaySearch,
  first: Candidate,
  second: Candidate,
  movingDate: CalendarDate,
): SplitStayOffer {
  const firstPart = toStayPart(staySearch, { ...first, to: addCalendarDays(movingDate, -1) });
  const secondPart = toStayPart(staySearch, { ...second, from: movingDate });
  return {
    first: firstPart,
    second: secondPart,
    distanceMiles: measureMove(first, second),
    totalRentCents: firstPart.totalRentCents + secondPart.totalRentCents,
  };
}

/** Pairs each place for the first part with the nearest unused place that can follow it. */
async function listSplitStays(staySearch: StaySearch): Promise<SplitStayOffer[]> {
  const { stay } = staySearch;
  const firstMonth = { from: stay.from, to: getEarliestEndDate(stay.from) };
  const lastMonth = { from: getLatestStartDate(stay.to), to: stay.to };
  if (firstMonth.to >= lastMonth.from) return [];

  const firsts = (await listCandidates(staySearch, firstMonth)).filter(hasPosition);
  if (firsts.length === 0) return [];

  let seconds = (await listCandidates(staySearch, lastMonth)).filter(hasPosition);
  const offers: SplitStayOffer[] = [];
  for (const first of firsts) {
    const dayAfterFirst = addCalendarDays(first.to, 1);
    const second = seconds.find(
      (next) => next.from <= dayAfterFirst && measureMove(first, next) <= MAX_MILES_APART,
    );
    if (!second) continue;

    // The moving day leaves a month at each place, and as long as possible at the cheaper one.
    const latestMove = dayAfterFirst < lastMonth.from ? dayAfterFirst : lastMonth.from;
    const earliestMove =
      second.from > firstMonth.to ? second.from : addCalendarDays(firstMonth.to, 1);
    const isSecondCheaper = second.row.priceCents < first.row.priceCents;
    offers.push(toOffer(staySearch, first, second, isSecondCheaper ? earliestMove : latestMove));
    if (offers.length === MAX_OFFERS) break;
    seconds = seconds.filter((other) => other !== second);
  }
  return offers;
}

/** Both lists are empty unless `filters` hold dates that can be booked. */
export async function getNearFits(
  context: Context,
  userId: string,
  filters: ListingFilters,
): Promise<NearFits> {
  const city = await resolveSearchedCity(context, filters);
  const now = context.clock.now();
  const today = getSearchToday(now, city);
  const { from, to } = skipPastDays(filters, today);
  if (!from || !to || to < today || !meetsMinimumStay(from, to))
    return { places: [], splitStays: [] };

  const staySearch = {
    context,
    search: buildListingSearch(userId, filters, city, now),
    stay: { from, to },
  };
  return { places: await listNearFits(staySearch), splitStays: await listSplitStays(staySearch) };
}
