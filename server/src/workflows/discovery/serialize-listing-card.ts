import type { ListingCard } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { extendJsonObject, JsonText } from '../../json-text';
import type { ListingCardRow } from '../../queries/listing-cards';
import { buildCoverPhotoUrl } from '../media/photo-urls';
import { toHousemateFit } from './get-housemate-fit';

const EARTH_RADIUS_MILES = 3958.8;

type StoredCard = Omit<ListingCard, 'photos' | 'distanceMiles' | 'housemateFit'>;

function toDistanceMiles({ hasPosition, distance }: ListingCardRow): number | null {
  if (!hasPosition || distance === null) return null;
  const angle = 2 * Math.asin(Math.min(distance / 2, 1));
  return Math.round(angle * EARTH_RADIUS_MILES * 10) / 10;
}

/** Completes a stored card for one viewer. Parsing it first would halve the deck's throughput. */
export function serializeListingCard(
  context: Context,
  viewerId: string,
  row: ListingCardRow,
): JsonText<ListingCard> {
  const coverUrl = buildCoverPhotoUrl(context, row.coverPhotoId, 'active');
  return extendJsonObject(new JsonText<StoredCard>(row.cardJson), {
    photos: coverUrl ? [coverUrl] : [],
    distanceMiles: toDistanceMiles(row),
    housemateFit: toHousemateFit(viewerId, row),
  });
}
