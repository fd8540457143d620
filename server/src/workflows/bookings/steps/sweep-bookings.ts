import type { Context } from '../../../context';
import type { TimeAndIdKey } from '../../../database/paging';
import { claimDueBookings, selectDueBookings } from '../../../queries/booking-schedule';
import { advanceBooking } from './advance-booking';

const CONCURRENCY = 4;
const MIN_KEY: TimeAndIdKey = ['-infinity', '00000000-0000-0000-0000-000000000000'];

/**
 * Advances each booking only to its own due time, so work happens in time order across bookings.
 * A booking that cannot advance keeps its due time and so stays behind the key.
 */
async function advanceDueBookings(
  context: Context,
  findDueBookings: typeof selectDueBookings,
  stopSignal?: AbortSignal,
): Promise<void> {
  const now = context.clock.now();
  let afterKey = MIN_KEY;
  while (!stopSignal?.aborted) {
    const batch = await findDueBookings(context.database, { now, afterKey, rowCount: CONCURRENCY });
    const last = batch.at(-1);
    if (!last) return;
    await Promise.all(
      batch.map(({ id, nextDueAt }) =>
        advanceBooking(context, id, { now, until: new Date(nextDueAt) }).catch((error: unknown) => {
          context.logger.error({ err: error, bookingId: id }, 'Advancing a booking failed');
        }),
      ),
    );
    afterKey = [last.nextDueAt, last.id];
  }
}

/**
 * Resolves when no booking has due work left, apart from payments that the processor leaves open.
 * Once `stopSignal` aborts, it resolves after the batch in progress.
 */
export async function sweepBookings(context: Context, stopSignal?: AbortSignal): Promise<void> {
  await advanceDueBookings(context, claimDueBookings, stopSignal);
  // What remains is claimed by another process, which may have died. Finishing it here is safe.
  await advanceDueBookings(context, selectDueBookings, stopSignal);
}
