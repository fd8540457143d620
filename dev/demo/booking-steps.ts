import type { BookingRequest } from '@semestay/contract/bookings';
import type { Context } from '../../server/src/context';
import { sendAgreement } from '../../server/src/workflows/bookings/agreements/agreements';
import { signAgreement } from '../../server/src/workflows/bookings/agreements/sign-agreement';
import { acceptBooking } from '../../server/src/workflows/bookings/answer-request';
import { confirmMoveIn } from '../../server/src/workflows/bookings/confirm-move-in';
import { saveArrivalInstructions } from '../../server/src/workflows/bookings/move-in/arrival-instructions';
import { chargeBooking } from '../../server/src/workflows/bookings/payments/charge-booking';
import { requestBooking } from '../../server/src/workflows/bookings/request-booking';
import type { BookingKey } from '../../server/src/workflows/bookings/steps/perform-action';
import type { BookingPlan } from './booking-plans';
import { getRelativeDate, type DemoState } from './demo-state';
import { buildSignature } from './seed-proposals';

export interface DemoBooking {
  tenant: BookingKey;
  provider: BookingKey;
  threadId: string;
}

async function getDemoBooking(
  { context, users, listings }: DemoState,
  plan: BookingPlan,
): Promise<DemoBooking> {
  const tenantId = users.getId(plan.tenantName);
  const { bookingId, providerId, threadId } = await context.database.queryRow<
    Record<'bookingId' | 'providerId' | 'threadId', string>
  >(
    `SELECT id AS booking_id, provider_id, thread_id FROM bookings
     WHERE tenant_id = $1 AND listing_id = $2`,
    [tenantId, listings.getId(plan.listingTitle)],
  );
  return {
    tenant: { userId: tenantId, bookingId },
    provider: { userId: providerId, bookingId },
    threadId,
  };
}

export function scheduleBookingStep(
  state: DemoState,
  plan: BookingPlan,
  day: number,
  step: (context: Context, booking: DemoBooking) => Promise<unknown>,
): void {
  state.timeline.scheduleStep(day, async (context) =>
    step(context, await getDemoBooking(state, plan)),
  );
}

export function buildRequest(
  { context, listings }: DemoState,
  { listingTitle, days, note = '' }: Pick<BookingPlan, 'listingTitle' | 'days' | 'note'>,
): BookingRequest {
  return {
    listingId: listings.getId(listingTitle),
    startDate: getRelativeDate(context, days[0]),
    endDate: getRelativeDate(context, days[1]),
    note,
  };
}

export async function signWithProfileName(context: Context, party: BookingKey): Promise<void> {
  await signAgreement(context, party, await buildSignature(context, party));
}

export function scheduleRequest(state: DemoState, plan: BookingPlan): void {
  state.timeline.scheduleStep(plan.requestDay, (context) =>
    requestBooking(context, state.users.getId(plan.tenantName), buildRequest(state, plan)),
  );
}

export function scheduleSentAgreement(state: DemoState, plan: BookingPlan): void {
  scheduleRequest(state, plan);
  scheduleBookingStep(state, plan, plan.requestDay + 0.1, async (context, { provider }) => {
    await acceptBooking(context, provider);
    await sendAgreement(context, provider);
    await signWithProfileName(context, provider);
  });
}

export function schedulePaidBooking(state: DemoState, plan: BookingPlan): void {
  scheduleSentAgreement(state, plan);
  scheduleBookingStep(state, plan, plan.requestDay + 0.3, async (context, { tenant }) => {
    await signWithProfileName(context, tenant);
    await chargeBooking(context, tenant);
  });
}

export function scheduleRunningStay(state: DemoState, plan: BookingPlan): void {
  const [startDay] = plan.days;
  schedulePaidBooking(state, plan);
  scheduleBookingStep(state, plan, startDay - 4, (context, { provider }) =>
    saveArrivalInstructions(context, provider, {
      keys: 'Ring at the front door, and I will hand them over.',
      door: '',
      wifi: 'HomeNetwork, password porch-swing-3',
      contact: '',
    }),
  );
  scheduleBookingStep(state, plan, startDay + 1, (context, { tenant }) =>
    confirmMoveIn(context, tenant),
  );
}
