import type { Context } from '../../../context';
import type { TimeAndIdKey } from '../../../database/paging';
import { claimDueBookings, selectDueBookings } from '../../../queries/booking-schedule';
import type { RunVendorTask } from '../../../vendor-tasks';
import { advanceToNextPayment, completeDuePayments } from './advance-booking';
import { findDuePayment, type StepHorizon } from './run-due-steps';

const CONCURRENCY = 4;
const MIN_KEY: TimeAndIdKey = ['-infinity', '00000000-0000-0000-0000-000000000000'];

async function advanceBooking(
  context: Context,
  bookingId: string,
  horizon: StepHorizon,
  runTask: RunVendorTask,
): Promise<void> {
  const taskKey = `booking:${bookingId}`;
  if (context.vendorTasks.hasTask(taskKey)) return;
  const booking = await advanceToNextPayment(context, bookingId, horizon);
  if (findDuePayment(booking, horizon.until)) {
    await runTask(taskKey, () => completeDuePayments(context, booking, horizon));
  }
}

/**
 * Advances each booking only to its own due time, so work happens in time order across bookings.
 * A booking that cannot advance keeps its due time and so stays behind the key.
 */
async function advanceDueBookings(
  context: Context,
  findDueBookings: typeof selectDueBookings,
  runTask: RunVendorTask,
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
        advanceBooking(context, id, { now, until: new Date(nextDueAt) }, runTask).catch(
          (error: unknown) => {
            context.logger.error({ err: error, bookingId: id }, 'Advancing a booking failed');
          },
        ),
      ),
    );
    afterKey = [last.nextDueAt, last.id];
  }
}

/**
 * Does the due work of all bookings, and leaves slow calls to the processor running.
 * Once `stopSignal` aborts, it resolves after the batch in progress.
 */
export async function startDueBookingWork(
  context: Context,
  stopSignal?: AbortSignal,
): Promise<void> {
  const runTask = context.vendorTasks.createRunner(stopSignal);
  await advanceDueBookings(context, claimDueBookings, runTask, stopSignal);
  // What remains is claimed by another process, which may have died. Finishing it here is safe.
  await advanceDueBookings(context, selectDueBookings, runTask, stopSignal);
}
