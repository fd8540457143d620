import { listingDefaults, type Listing, type NewListing } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { enqueueJob } from '../../database/job-queue';
import { getListingByClientId, insertListing } from '../../queries/listing-writes';
import type { ListingValues } from '../../queries/listings';
import { preventAccountDeletion } from '../accounts/lock-account';
import { flagReusedPhotosJob } from '../media/flag-reused-photos';
import { attachOwnPhotos } from '../media/own-photos';
import { resolveCity } from '../places/resolve-city';
import { assertValidDates } from './assert-valid-dates';
import { assertValidRestriction } from './assert-valid-restriction';
import { getListing } from './get-listing';
import { assertListingQuotas } from './listing-quotas';
import { resolvePosition } from './resolve-position';
import { updateListing } from './update-listing';

export async function createListing(
  context: Context,
  userId: string,
  { clientId, ...input }: NewListing,
): Promise<Listing> {
  const now = context.clock.now();
  const { photos = [] } = input;

  const inserted = await context.database.runTransaction(async (transaction) => {
    await preventAccountDeletion(transaction, [userId]);
    const city = await resolveCity(transaction, input.city);
    const values: ListingValues = {
      status: 'draft',
      depositCents: 0,
      ...listingDefaults,
      ...input,
      ...(await resolvePosition(transaction, city, { neighborhood: city.neighborhood, ...input })),
      cityId: city.id,
      photoIds: await attachOwnPhotos(context, transaction, { ownerId: userId, urls: photos }),
    };
    assertValidRestriction(values);
    assertValidDates(values, now, city.timeZone);

    const row = await insertListing(transaction, values, { providerId: userId, clientId, now });
    if (!row) return undefined;
    await assertListingQuotas(context, transaction, userId, null, values.status);
    if (photos.length > 0) {
      await enqueueJob(transaction, flagReusedPhotosJob, { listingId: row.id });
    }
    return row;
  });
  if (inserted) return getListing(context, userId, inserted.id);

  // A retry can carry edits that were made after the first response was lost.
  const existing = await getListingByClientId(context.database, userId, clientId);
  return updateListing(context, userId, existing.id, input);
}
