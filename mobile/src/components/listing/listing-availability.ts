import { isPublishedStatus, type Listing } from '@semestay/contract/listings';

/** Why a seeker cannot request this listing, or null when they can. */
export function describeUnavailability(listing: Listing): string | null {
  if (!isPublishedStatus(listing.status)) return 'This place is not published right now.';
  if (listing.spotsOpen === 0) return 'Every spot here is taken.';
  if (!listing.hasBookableDates) return 'Less than a month of these dates is left to book.';
  return null;
}
