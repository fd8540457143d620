import { coreRefusals, limits } from '@semestay/contract/core';
import { isPublishedStatus, type ListingStatus } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { countPublishedListings, lockListingQuotas } from '../../queries/quotas';
import { RefusalError } from '../../refusal-error';
import { consumeQuota } from '../operations/quotas';

/** Call it after writing the listing. `previousStatus` is null for a new one. */
export async function assertListingQuotas(
  context: Context,
  transaction: Transaction,
  providerId: string,
  previousStatus: ListingStatus | null,
  status: ListingStatus,
): Promise<void> {
  const isNew = previousStatus === null;
  const isNewlyPublished =
    isPublishedStatus(status) && (isNew || !isPublishedStatus(previousStatus));
  if (!isNew && !isNewlyPublished) return;

  const overrides = await lockListingQuotas(transaction, providerId);
  if (isNew) {
    await consumeQuota(context, transaction, {
      name: 'newListingsPerDay',
      noun: 'new listings',
      maxCount: overrides.dailyListingQuota,
      subjectIds: [providerId],
    });
  }
  const maxActiveCount = overrides.activeListingQuota ?? limits.activeListings;
  if (
    isNewlyPublished &&
    (await countPublishedListings(transaction, providerId)) > maxActiveCount
  ) {
    throw new RefusalError(coreRefusals.quotaExceeded, {
      message: `You have reached the limit of ${maxActiveCount} active listings. Archive one, or ask support for a higher limit.`,
    });
  }
}
