import { coreRefusals, getDateInZone, type Page } from '@semestay/contract/core';
import {
  hasBookableDates,
  isPublishedStatus,
  type ListingPreview,
} from '@semestay/contract/listings';
import type { Context } from '../../context';
import {
  findListingPreview,
  listRoomsAtSameAddress,
  type ListingPreviewRow,
} from '../../queries/listing-previews';
import { RefusalError } from '../../refusal-error';
import { buildPublicPhotoUrl } from '../media/photo-urls';
import { requireVisible } from './get-listing';
import { listOpenDates } from './list-open-dates';

/** `row` must be of a published listing. */
function toListingPreview(context: Context, row: ListingPreviewRow): ListingPreview {
  return {
    id: row.id,
    title: row.title,
    roomName: row.roomName,
    roomType: row.roomType,
    city: row.city,
    countryCode: row.countryCode,
    priceCents: row.priceCents,
    spotsTotal: row.spotsTotal,
    availableFrom: row.availableFrom,
    availableTo: row.availableTo,
    openDates: listOpenDates(context, row),
    photos: row.photoIds.map((photoId) => buildPublicPhotoUrl(context, photoId)),
  };
}

export async function getListingPreview(
  context: Context,
  listingId: string,
): Promise<ListingPreview> {
  const row = await findListingPreview(context.database, listingId);
  if (!row || !isPublishedStatus(row.status)) throw new RefusalError(coreRefusals.notFound);
  return toListingPreview(context, row);
}

export async function listOtherRooms(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Page<ListingPreview>> {
  const rows = await listRoomsAtSameAddress(context.database, listingId, userId);
  const { isBlocked } = requireVisible(rows[0], userId);
  const rooms = isBlocked ? [] : rows.filter((row) => row.id !== null);
  const items = rooms
    .filter((room) => hasBookableDates(room, getDateInZone(context.clock.now(), room.timeZone)))
    .map((room) => toListingPreview(context, room));
  return { items, nextCursor: null };
}
