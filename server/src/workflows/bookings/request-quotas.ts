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
  await Promise.all([
    consumeQuota(context, transaction, {
      name: 'bookingRequestsPerDay',
      noun: 'booking requests',
      subjectIds: [userId],
    }),
    consumeQuota(context, transaction, {
      name: 'bookingRequestsPerListingPerDay',
      noun: 'requests for one place',
      subjectIds: [userId, listingId],
    }),
  ]);
}
