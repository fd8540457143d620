import { listingRefusals } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { getSpotUsage, recountDueSpots } from '../../queries/listing-spots';
import type { ListingRow, ListingValues } from '../../queries/listings';
import { createFieldRefusal } from '../../refusal-error';

const RECOUNT_BATCH_SIZE = 20;

export async function assertBookingsFit(
  transaction: Queryable,
  stored: ListingRow,
  { spotsTotal, letRemainingDates }: ListingValues,
): Promise<void> {
  if (spotsTotal === stored.spotsTotal && letRemainingDates === stored.letRemainingDates) return;
  const { bookingCount, peakCount } = await getSpotUsage(transaction, stored.id);
  const takenCount = letRemainingDates ? peakCount : bookingCount;
  if (takenCount <= spotsTotal) return;
  if (stored.letRemainingDates && peakCount <= spotsTotal) {
    const message =
      'Your bookings follow one another in the same spot, so “Let the remaining dates” has to stay on.';
    throw createFieldRefusal(listingRefusals.spotsBelowTaken, 'letRemainingDates', message);
  }
  const message = `${takenCount} spots are already taken, so offer at least ${takenCount}.`;
  throw createFieldRefusal(listingRefusals.spotsBelowTaken, 'spotsTotal', message);
}

/** The days before a stay stop being bookable once less than a month of them is left. */
export async function sweepSpotCounts(context: Context, stopSignal?: AbortSignal): Promise<void> {
  const now = context.clock.now();
  while (!stopSignal?.aborted) {
    if ((await recountDueSpots(context.database, now, RECOUNT_BATCH_SIZE)) < RECOUNT_BATCH_SIZE)
      return;
  }
}
