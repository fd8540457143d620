import { coreRefusals } from '@semestay/contract/core';
import { listingRefusals, type ListingStats } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { getListingStats } from '../../queries/listing-stats';
import { deleteUnusedListing, lockListingForDeletion } from '../../queries/listing-writes';
import { RefusalError } from '../../refusal-error';
import { publishListingChange } from '../alerts/events/publish-change';
import { attachOwnPhotos } from '../media/own-photos';
import { getVisibleListingRow } from './get-listing';

export function isListingUnused({ chatCount, requestCount }: ListingStats): boolean {
  return chatCount === 0 && requestCount === 0;
}

export function deleteListing(context: Context, userId: string, listingId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockListingForDeletion(transaction, userId, listingId);
    const stored = await getVisibleListingRow(transaction, userId, listingId);
    if (stored.provider.id !== userId) throw new RefusalError(coreRefusals.wrongParty);
    if (stored.isTakenDown) {
      const message = 'Support took this listing down, so it cannot be deleted.';
      throw new RefusalError(listingRefusals.listingTakenDown, { message });
    }
    if (!isListingUnused(await getListingStats(transaction, listingId))) {
      throw new RefusalError(listingRefusals.listingInUse);
    }
    // The recipients are found through rows that the deletion removes.
    await publishListingChange(context, transaction, listingId);
    await deleteUnusedListing(transaction, listingId);
    await attachOwnPhotos(context, transaction, {
      ownerId: userId,
      urls: [],
      replacedIds: stored.photoIds,
    });
  });
}
