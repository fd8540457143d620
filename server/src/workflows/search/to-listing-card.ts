import type { ListingCard, Origin } from '@semestay/contract/discovery';
import { isPublishedStatus, toCardPhotoUrl } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { ListingCardRow } from '../../queries/listing-cards';
import { getHousemateFit } from '../listings/get-housemate-fit';
import { listOpenDates } from '../listings/list-open-dates';
import { measureListingDistance } from '../listings/measure-listing-distance';
import { buildPublicPhotoUrl } from '../media/photo-urls';

/** The position and the quiz answers in `row` go no further. */
export function toListingCard(context: Context, row: ListingCardRow, origin: Origin): ListingCard {
  const hasPublicPhotos = isPublishedStatus(row.status);
  const photoIds = hasPublicPhotos ? row.photoIds : [];
  return {
    id: row.id,
    providerId: row.providerId,
    providerBadges: row.providerBadges,
    status: row.status,
    title: row.title,
    city: row.city,
    countryCode: row.countryCode,
    zip: row.zip,
    neighborhood: row.neighborhood,
    positionSource: row.positionSource,
    distanceMiles: measureListingDistance(row, origin),
    areaRadiusMiles: row.areaRadiusMiles,
    roomType: row.roomType,
    priceCents: row.priceCents,
    depositCents: row.depositCents,
    availableFrom: row.availableFrom,
    availableTo: row.availableTo,
    openDates: listOpenDates(context, row),
    spotsTotal: row.spotsTotal,
    spotsFilled: row.spotsFilled,
    spotsOpen: row.spotsOpen,
    furnished: row.furnished,
    utilitiesIncluded: row.utilitiesIncluded,
    petsAllowed: row.petsAllowed,
    restrictedToGender: row.restrictedToGender,
    photos: photoIds.map((photoId) => toCardPhotoUrl(buildPublicPhotoUrl(context, photoId))),
    coverPlaceholder: hasPublicPhotos ? row.coverPlaceholder : null,
    housemateFit: getHousemateFit(row),
  };
}
