import type { IncomingHttpHeaders } from 'node:http';
import { bookingRefusals } from '@semestay/contract/bookings';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../../context';
import { insertReversal } from '../../../queries/payment-reversals';
import {
  deleteUnmatchedEvents,
  insertProcessorEvents,
  listMatchedEvents,
  markEventApplied,
  type MatchedEvent,
} from '../../../queries/processor-events';
import { checkPendingPayments } from '../steps/advance-booking';
import { callVendorOrRefuse } from '../with-vendor-timeout';
import { pollPayoutAccount, requireProcessor } from './instruments';

const UNMATCHED_EVENT_RETENTION_DAYS = 30;

/** Only stores the events, so that the processor gets its answer at once. The sweep applies them. */
export async function receiveProcessorEvents(
  context: Context,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const call = requireProcessor(context).verifyEvents(body, headers);
  const events = await callVendorOrRefuse(context, call, bookingRefusals.unverifiedEvent);
  await insertProcessorEvents(context.database, events, context.clock.now());
}

/** An event only prompts the server to ask for the current state, so their order does not matter. */
async function applyEvent(context: Context, event: MatchedEvent): Promise<void> {
  if (event.userId === null) {
    if (event.reversal) await insertReversal(context.database, event.paymentId, event.reversal);
    await checkPendingPayments(context, event.bookingId);
  } else {
    await pollPayoutAccount(context, event.userId);
  }
  await markEventApplied(context.database, event.id, context.clock.now());
}

export async function sweepProcessorEvents(
  context: Context,
  stopSignal: AbortSignal,
): Promise<void> {
  const { database, clock } = context;
  const runTask = context.vendorTasks.createRunner(stopSignal);
  for (const event of await listMatchedEvents(database)) {
    await runTask(`event:${event.id}`, () => applyEvent(context, event));
  }
  await deleteUnmatchedEvents(database, subDays(clock.now(), UNMATCHED_EVENT_RETENTION_DAYS));
}
