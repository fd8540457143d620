import { isDeepStrictEqual } from 'node:util';
import { coreRefusals, normalizePastedText } from '@semestay/contract/core';
import {
  isPublishedStatus,
  listingRefusals,
  type Listing,
  type ListingChanges,
} from '@semestay/contract/listings';
import type { Context } from '../../context';
import { enqueueJob } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import { getCity } from '../../queries/cities';
import { lockOwnListing, updateListingValues } from '../../queries/listing-writes';
import {
  hasLiveBookings,
  isSpellingVariant,
  type ListingRow,
  type ListingValues,
} from '../../queries/listings';
import { createFieldRefusal, RefusalError } from '../../refusal-error';
import { publishListingChange } from '../alerts/events/publish-change';
import { flagReusedPhotosJob } from '../media/flag-reused-photos';
import { attachOwnPhotos } from '../media/own-photos';
import { resolveCity, type ResolvedCity } from '../places/resolve-city';
import { assertValidDates } from './assert-valid-dates';
import { assertValidRestriction } from './assert-valid-restriction';
import { getListing, getVisibleListingRow } from './get-listing';
import { assertListingQuotas } from './listing-quotas';
import { resolvePosition } from './resolve-position';
import { assertBookingsFit } from './spots';

function findChangedAddressField(stored: ListingRow, edited: ListingValues): string | undefined {
  if (edited.cityId !== stored.cityId) return 'city';
  return (['addressLine', 'unit', 'zip'] as const).find((field) => edited[field] !== stored[field]);
}

async function applyChanges(
  context: Context,
  transaction: Queryable,
  stored: ListingRow,
  { photos, devicePosition, ...fields }: ListingChanges,
  city: Omit<ResolvedCity, 'origin'>,
): Promise<ListingValues> {
  const photoIds = photos
    ? await attachOwnPhotos(context, transaction, {
        ownerId: stored.provider.id,
        urls: photos,
        replacedIds: stored.photoIds,
      })
    : stored.photoIds;
  const edited = { ...stored, ...fields, photoIds, cityId: city.id };

  const isSameCity = edited.cityId === stored.cityId;
  const { neighborhood = city.neighborhood ?? (isSameCity ? stored.neighborhood : null) } = fields;
  // `resolvePosition` checks a stored ZIP code against a new city only in the US.
  const { zip = isSameCity || city.countryCode === 'US' ? stored.zip : null } = fields;

  // A stored device position belongs to the street address at which it was taken.
  const keepsDevicePosition =
    devicePosition === undefined &&
    stored.positionSource === 'device' &&
    isSameCity &&
    (await isSpellingVariant(
      transaction,
      normalizePastedText(stored.addressLine),
      normalizePastedText(edited.addressLine),
    ));
  const position = await resolvePosition(transaction, city, {
    zip,
    neighborhood,
    devicePosition: keepsDevicePosition ? stored : devicePosition,
  });
  return { ...edited, ...position, zip };
}

async function assertEditAllowed(
  transaction: Queryable,
  stored: ListingRow,
  edited: ListingValues,
): Promise<void> {
  if (stored.isTakenDown && isPublishedStatus(edited.status)) {
    throw new RefusalError(listingRefusals.listingTakenDown);
  }
  await assertBookingsFit(transaction, stored, edited);
  const changedField = findChangedAddressField(stored, edited);
  if (changedField && (await hasLiveBookings(transaction, stored.id))) {
    throw createFieldRefusal(listingRefusals.addressLocked, changedField);
  }
}

export async function updateListing(
  context: Context,
  userId: string,
  listingId: string,
  changes: ListingChanges,
): Promise<Listing> {
  const now = context.clock.now();
  await context.database.runTransaction(async (transaction) => {
    await lockOwnListing(transaction, userId, listingId);
    const stored = await getVisibleListingRow(transaction, userId, listingId);
    if (stored.provider.id !== userId) throw new RefusalError(coreRefusals.wrongParty);

    const city = await (changes.city === undefined
      ? getCity(transaction, stored.cityId)
      : resolveCity(transaction, changes.city));
    const edited = await applyChanges(context, transaction, stored, changes, city);
    assertValidRestriction(edited);
    assertValidDates(edited, now, city.timeZone, stored.status);
    await assertEditAllowed(transaction, stored, edited);

    await updateListingValues(transaction, listingId, edited, now);
    await assertListingQuotas(context, transaction, userId, stored.status, edited.status);
    if (!isDeepStrictEqual(edited.photoIds, stored.photoIds)) {
      await enqueueJob(transaction, flagReusedPhotosJob, { listingId });
    }
    await publishListingChange(context, transaction, listingId);
  });
  return getListing(context, userId, listingId);
}
