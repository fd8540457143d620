import type { Context } from '../../server/src/context';
import { requireFound } from '../../server/src/refusal-error';
import { openDispute } from '../../server/src/workflows/bookings/dispute-booking';
import { getBooking } from '../../server/src/workflows/bookings/get-booking';
import { setAutoPay } from '../../server/src/workflows/bookings/payments/charge-booking';
import { waiveRent } from '../../server/src/workflows/bookings/payments/waive-rent';
import { storePhoto } from '../../server/src/workflows/media/store-photo';
import { bookingPlans } from './booking-plans';
import { scheduleBookingStep, schedulePaidBooking, type DemoBooking } from './booking-steps';
import type { DemoState } from './demo-state';
import { renderRoom } from './illustrations/rooms';
import { scheduleInquiry } from './seed-conversations';

async function seedWaiver(context: Context, { tenant, provider }: DemoBooking): Promise<void> {
  const { amountDue } = await getBooking(context, tenant);
  await waiveRent(context, provider, requireFound(amountDue ?? undefined));
  await setAutoPay(context, tenant, { autoPay: true });
}

/** Marcus waives Jamal's second month, which falls due 14 to 17 days before today. */
function scheduleWaivedRent(state: DemoState): void {
  const plan = bookingPlans.extending;
  scheduleInquiry(
    state,
    { seekerName: plan.tenantName, listingTitle: plan.listingTitle, day: -19 },
    [
      { body: 'The roof leaks over my bed. I have turned off autopay until we have talked.' },
      { body: 'So sorry! Take the den until it is fixed, and I will waive the coming month.' },
    ],
  );
  scheduleBookingStep(state, plan, -19, (context, { tenant }) =>
    setAutoPay(context, tenant, { autoPay: false }),
  );
  scheduleBookingStep(state, plan, -13, seedWaiver);
}

async function seedDispute(context: Context, { tenant }: DemoBooking): Promise<void> {
  const photo = await storePhoto(context, tenant.userId, await renderRoom('bedroom', 0));
  await openDispute(context, tenant, {
    reason: 'occupied',
    details:
      'Someone is still living in my half of the room, and says he has it for another month.',
    photos: [photo.url],
  });
}

export function scheduleStayProblems(state: DemoState): void {
  scheduleWaivedRent(state);
  schedulePaidBooking(state, bookingPlans.disputed);
  scheduleBookingStep(state, bookingPlans.disputed, -0.6, seedDispute);
}
