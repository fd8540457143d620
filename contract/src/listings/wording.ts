import { formatDateRange, formatMoney, type DateRange } from '../core';
import type { Listing } from './listing';

/** "$950.00", or "$950.00 USD" for a listing outside the US. */
export function formatListingAmount(cents: number, countryCode: string): string {
  return countryCode === 'US' ? formatMoney(cents) : `${formatMoney(cents)} USD`;
}

/** "May 1 – May 31, 2027 and Jul 1 – Aug 20, 2027" */
export function formatDateRanges(dates: DateRange[]): string {
  return dates.map(({ from, to }) => formatDateRange(from, to)).join(' and ');
}

export function formatOpenSpots({
  spotsOpen,
  spotsTotal,
  status,
}: Pick<Listing, 'spotsOpen' | 'spotsTotal'> & Partial<Pick<Listing, 'status'>>): string {
  if (spotsOpen === 0) return status === 'active' ? 'Reserved for now' : 'No open spots';
  if (spotsOpen < spotsTotal) return `${spotsOpen} of ${spotsTotal} spots open`;
  return spotsOpen === 1 ? '1 spot open' : `${spotsOpen} spots open`;
}

export function listFeatureLabels(
  listing: Pick<Listing, 'furnished' | 'utilitiesIncluded' | 'petsAllowed'>,
): string[] {
  return [
    ...(listing.furnished ? ['Furnished'] : []),
    ...(listing.utilitiesIncluded ? ['Utilities included'] : []),
    ...(listing.petsAllowed ? ['Pets allowed'] : []),
  ];
}
