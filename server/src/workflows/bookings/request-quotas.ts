import { limits } from '@semestay/contract/core';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { consumeQuota } from '../operations/quotas';

/** A cancelled request still counts, because each one mails the provider. */
export async function consumeRequestQuotas(
  context: Context,
  transaction: Transaction,
  userId: string,
  listingId: string,
): Promise<void> {
  await consumeQuota(context, transaction, {
    noun: 'booking requests',
    maxCount: limits.bookingRequestsPerDay,
    subjectIds: [userId],
  });
  await consumeQuota(context, transaction, {
    noun: 'requests for one place',
    maxCount: limits.bookingRequestsPerListingPerDay,
    subjectIds: [userId, listingId],
  });
}
