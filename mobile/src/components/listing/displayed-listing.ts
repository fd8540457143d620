import type { Listing } from '@semestay/contract/listings';

/** What Listing Detail and the editor's preview both show. */
export type DisplayedListing = Pick<
  Listing,
  | 'title'
  | 'description'
  | 'city'
  | 'zip'
  | 'countryCode'
  | 'addressLine'
  | 'unit'
  | 'roomType'
  | 'priceCents'
  | 'depositCents'
  | 'availableFrom'
  | 'availableTo'
  | 'openDates'
  | 'spotsTotal'
  | 'spotsOpen'
  | 'photos'
  | 'coverPlaceholder'
  | 'furnished'
  | 'utilitiesIncluded'
  | 'petsAllowed'
  | 'providerLivesHere'
  | 'amenities'
  | 'houseRules'
  | 'landlordConsent'
>;
