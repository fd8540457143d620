import { computeHousemateFit, type ListingCard, type Origin } from '@semestay/contract/discovery';
import { isPublishedStatus, measureMiles, toCardPhotoUrl } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { ListingCardRow } from '../../queries/listing-cards';
import { listOpenDates } from '../listings/list-open-dates';
import { buildPublicPhotoUrl } from '../media/photo-urls';

function measureDistance(row: ListingCardRow, { lat, lng }: Origin): number | null {
  if (lat === undefined || lng === undefined || row.positionSource === 'city') return null;
  return measureMiles({ lat, lng }, { lat: row.coarseLat, lng: row.coarseLng });
}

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
    distanceMiles: measureDistance(row, origin),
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
    photos: photoIds.map((photoId) => toCardPhotoUrl(buildPublicPhotoUrl(context, photoId))),
    coverPlaceholder: hasPublicPhotos ? row.coverPlaceholder : null,
    housemateFit: computeHousemateFit(row.viewerQuiz, row.housemateQuizzes),
  };
}
