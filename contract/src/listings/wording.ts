import type { DateRange } from '../core';
import { formatDateRange } from '../core/dates';
import { formatList } from '../core/format-list';
import { formatMoney } from '../core/format-money';
import { isPublishedStatus } from './availability';
import type { Listing } from './listing';
import { genderRestrictionLabels, roomTypeLabels } from './option-labels';

/** "$950.00", or "$950.00 USD" for a listing outside the US. */
export function formatListingAmount(cents: number, countryCode: string): string {
  return countryCode === 'US' ? formatMoney(cents) : `${formatMoney(cents)} USD`;
}

/** Appends "per spot" to `text` when the listing has several. */
export function appendPerSpot(text: string, { spotsTotal }: Pick<Listing, 'spotsTotal'>): string {
  return spotsTotal > 1 ? `${text} per spot` : text;
}

/** "May 1 – May 31, 2027 and Jul 1 – Aug 20, 2027" */
export function formatDateRanges(dates: DateRange[]): string {
  return formatList(dates.map(({ from, to }) => formatDateRange(from, to)));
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
  listing: Pick<Listing, 'furnished' | 'utilitiesIncluded' | 'petsAllowed' | 'restrictedToGender'>,
): string[] {
  return [
    ...(listing.restrictedToGender ? [genderRestrictionLabels[listing.restrictedToGender]] : []),
    ...(listing.furnished ? ['Furnished'] : []),
    ...(listing.utilitiesIncluded ? ['Utilities included'] : []),
    ...(listing.petsAllowed ? ['Pets allowed'] : []),
  ];
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatHousemateCount(count: number): string {
  return count === 0 ? 'No housemates' : formatCount(count, 'housemate');
}

/** ["3 bedrooms", "1.5 bathrooms", "2 housemates"], without what the provider left out. */
export function listHomeSizeLabels({
  bedrooms,
  bathrooms,
  housemateCount,
}: Pick<Listing, 'bedrooms' | 'bathrooms' | 'housemateCount'>): string[] {
  const labels: string[] = [];
  if (bedrooms !== null) labels.push(bedrooms === 0 ? 'Studio' : formatCount(bedrooms, 'bedroom'));
  if (bathrooms !== null) labels.push(formatCount(bathrooms, 'bathroom'));
  if (housemateCount !== null) labels.push(formatHousemateCount(housemateCount));
  return labels;
}

/** "Private room in Allston, Boston, MA" */
export function formatRoomSummary({
  roomType,
  neighborhood,
  city,
}: Pick<Listing, 'roomType' | 'neighborhood' | 'city'>): string {
  return `${roomTypeLabels[roomType]} in ${neighborhood ? `${neighborhood}, ${city}` : city}`;
}

/** Why a seeker cannot request this listing, or null when they can. */
export function describeUnavailability(
  listing: Pick<Listing, 'status' | 'hasBookableDates'>,
): string | null {
  if (!isPublishedStatus(listing.status)) return 'This place is not published right now.';
  if (listing.status === 'filled') return 'Every spot here is taken.';
  if (!listing.hasBookableDates) return 'Less than a month of these dates is left to book.';
  return null;
}
