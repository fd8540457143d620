import type { Context } from '../../server/src/context';
import { returnDeposit } from '../../server/src/workflows/bookings/deposits/return-deposit';
import { setAutoPay } from '../../server/src/workflows/bookings/payments/charge-booking';
import { proposeEnd } from '../../server/src/workflows/bookings/proposals/make-proposal';
import { reviewRequests } from '../../server/src/workflows/bookings/review-requests';
import { writeReview } from '../../server/src/workflows/bookings/reviews/write-review';
import { bookingPlans } from './booking-plans';
import {
  scheduleBookingStep,
  schedulePaidBooking,
  scheduleRequest,
  scheduleRunningStay,
  scheduleSentAgreement,
  type DemoBooking,
} from './booking-steps';
import { getRelativeDate, type DemoState } from './demo-state';
import { seedAgreedChange, seedProposal } from './seed-proposals';

async function settleStay(context: Context, { tenant, provider }: DemoBooking): Promise<void> {
  await returnDeposit(context, provider, { deductions: [] });
  await writeReview(context, tenant.userId, tenant.bookingId, {
    rating: 5,
    body: 'Exactly as pictured. Marcus fixed the heater the same day, and my deposit came back in three days.',
  });
  await writeReview(context, provider.userId, provider.bookingId, {
    rating: 5,
    body: 'Zainab left the studio cleaner than she found it.',
  });
}

function scheduleStays(state: DemoState): void {
  const { reviewed, extending, overdue, ending } = bookingPlans;
  for (const plan of [reviewed, extending, overdue, ending]) scheduleRunningStay(state, plan);

  scheduleBookingStep(state, reviewed, reviewed.days[1] + 3, settleStay);
  scheduleBookingStep(state, overdue, -30, (context, { tenant }) =>
    setAutoPay(context, tenant, { autoPay: false }),
  );
  scheduleBookingStep(state, extending, -0.2, (context, { tenant }) =>
    seedProposal(context, tenant, { endDate: getRelativeDate(state.context, 114) }),
  );
  scheduleBookingStep(state, ending, -0.15, (context, { tenant }) => proposeEnd(context, tenant));
}

/** Kenji's payment fills a room, which declines Ana's request. He then moves his arrival to today. */
function scheduleLateArrival(state: DemoState): void {
  const { arriving, filled } = bookingPlans;
  scheduleRequest(state, filled);
  schedulePaidBooking(state, arriving);
  state.timeline.scheduleStep(-7.6, (context) =>
    reviewRequests(context, { listingId: state.listings.getId(filled.listingTitle) }),
  );
  scheduleBookingStep(state, arriving, -7, (context, booking) =>
    seedAgreedChange(context, booking, { startDate: getRelativeDate(state.context, 0) }),
  );
}

/** One booking in each stage. */
export function scheduleBookings(state: DemoState): void {
  const { partlyLet, unsigned, requested, offered } = bookingPlans;
  scheduleStays(state);
  scheduleLateArrival(state);
  schedulePaidBooking(state, partlyLet);
  scheduleSentAgreement(state, unsigned);
  scheduleRequest(state, requested);
  scheduleRequest(state, offered);
  scheduleBookingStep(state, offered, -0.4, (context, { tenant }) =>
    seedProposal(context, tenant, { rentCents: 1100_00 }),
  );
}
