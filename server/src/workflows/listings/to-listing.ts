import { getDateInZone } from '@semestay/contract/core';
import { hasBookableDates, type Listing, type Position } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { ListingRow } from '../../queries/listings';
import { toUserSummary } from '../accounts/to-user-summary';
import { buildListingPhotoUrl } from '../media/photo-urls';
import { listOpenDates } from './list-open-dates';
import { measureListingDistance } from './measure-listing-distance';

interface ViewerFacts {
  maySeeAddress: boolean;
  liveBookingId?: string | null;
  housemateFit?: number | null;
  origin?: Position;
}

export function toListing(
  context: Context,
  row: ListingRow,
  { maySeeAddress, liveBookingId = null, housemateFit = null, origin }: ViewerFacts,
): Listing {
  const { freeDates, timeZone } = row;
  const spotsOpen = row.spotsTotal - row.spotsFilled - row.spotsReserved;
  return {
    id: row.id,
    providerId: row.provider.id,
    provider: toUserSummary(context, row.provider),
    status: row.status,
    isTakenDown: row.isTakenDown,
    title: row.title,
    description: row.description,
    addressLine: maySeeAddress ? row.addressLine : null,
    unit: maySeeAddress ? row.unit : null,
    lat: maySeeAddress ? row.lat : null,
    lng: maySeeAddress ? row.lng : null,
    city: row.city,
    zip: row.zip,
    countryCode: row.countryCode,
    timeZone,
    neighborhood: row.neighborhood,
    positionSource: row.positionSource,
    distanceMiles: measureListingDistance(row, origin),
    areaRadiusMiles: row.areaRadiusMiles,
    roomType: row.roomType,
    roomName: row.roomName,
    bedrooms: row.bedrooms,
    bathrooms: row.bathrooms,
    housemateCount: row.housemateCount,
    utilitiesCents: row.utilitiesIncluded ? null : row.utilitiesCents,
    priceCents: row.priceCents,
    depositCents: row.depositCents,
    availableFrom: row.availableFrom,
    availableTo: row.availableTo,
    hasBookableDates: hasBookableDates(row, getDateInZone(context.clock.now(), timeZone)),
    spotsTotal: row.spotsTotal,
    spotsFilled: row.spotsFilled,
    spotsOpen,
    openDates: listOpenDates(context, { freeDates, spotsOpen, timeZone }),
    letRemainingDates: row.letRemainingDates,
    photos: row.photoIds.map((photoId) => buildListingPhotoUrl(context, photoId, row.status)),
    coverPlaceholder: row.coverPlaceholder,
    furnished: row.furnished,
    utilitiesIncluded: row.utilitiesIncluded,
    petsAllowed: row.petsAllowed,
    restrictedToGender: row.restrictedToGender,
    providerLivesHere: row.providerLivesHere,
    amenities: row.amenities,
    houseRules: row.houseRules,
    landlordConsent: row.landlordConsent,
    builtBefore1978: row.builtBefore1978,
    myBookingId: liveBookingId,
    housemateFit,
    shareUrl: `${context.settings.PUBLIC_URL}/l/${row.id}`,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}
