import type { Context } from '../../server/src/context';
import { sendAgreement } from '../../server/src/workflows/bookings/agreements/agreements';
import { signAgreement } from '../../server/src/workflows/bookings/agreements/sign-agreement';
import { acceptBooking } from '../../server/src/workflows/bookings/answer-request';
import { confirmMoveIn } from '../../server/src/workflows/bookings/confirm-move-in';
import { requestBooking } from '../../server/src/workflows/bookings/request-booking';
import { returnDeposit } from '../../server/src/workflows/bookings/deposits/return-deposit';
import {
  chargeBooking,
  setAutoPay,
} from '../../server/src/workflows/bookings/payments/charge-booking';
import { proposeEnd } from '../../server/src/workflows/bookings/proposals/make-proposal';
import { writeReview } from '../../server/src/workflows/bookings/reviews/write-review';
import { updateListing } from '../../server/src/workflows/listings/update-listing';
import { sweepBookings } from '../run-due-work';
import { getRelativeDate, shiftContext, type DemoState } from './demo-state';
import { markInboxRead } from './mark-inbox-read';
import { seedAgreedChange, seedProposal, buildSignature } from './seed-proposals';

interface BookingKey {
  userId: string;
  bookingId: string;
}

interface Parties {
  tenant: BookingKey;
  provider: BookingKey;
}

/** Days count from today. */
interface BookingPlan {
  tenantName: string;
  listingTitle: string;
  requestDay: number;
  startDay: number;
  endDay: number;
  note?: string;
}

async function seedRequest(
  { context, users, listings }: DemoState,
  plan: BookingPlan,
): Promise<Parties> {
  const booking = await requestBooking(
    shiftContext(context, plan.requestDay),
    users.getId(plan.tenantName),
    {
      listingId: listings.getId(plan.listingTitle),
      startDate: getRelativeDate(context, plan.startDay),
      endDate: getRelativeDate(context, plan.endDay),
      note: plan.note ?? '',
    },
  );
  return {
    tenant: { userId: booking.tenantId, bookingId: booking.id },
    provider: { userId: booking.providerId, bookingId: booking.id },
  };
}

export async function signWithProfileName(context: Context, party: BookingKey): Promise<void> {
  await signAgreement(context, party, await buildSignature(context, party));
}

export async function seedSentAgreement(state: DemoState, plan: BookingPlan): Promise<Parties> {
  const parties = await seedRequest(state, plan);
  const context = shiftContext(state.context, plan.requestDay + 0.1);
  await acceptBooking(context, parties.provider);
  await sendAgreement(context, parties.provider);
  await signWithProfileName(context, parties.provider);
  return parties;
}

async function seedPaidBooking(state: DemoState, plan: BookingPlan): Promise<Parties> {
  const parties = await seedSentAgreement(state, plan);
  const context = shiftContext(state.context, plan.requestDay + 0.3);
  await signWithProfileName(context, parties.tenant);
  await chargeBooking(context, parties.tenant);
  return parties;
}

async function seedRunningStay(state: DemoState, plan: BookingPlan): Promise<Parties> {
  const parties = await seedPaidBooking(state, plan);
  await confirmMoveIn(shiftContext(state.context, plan.startDay + 1), parties.tenant);
  return parties;
}

async function seedReviewedStay(state: DemoState): Promise<void> {
  const plan = {
    tenantName: 'Zainab',
    listingTitle: 'Garden studio',
    requestDay: -135,
    startDay: -125,
    endDay: -65,
  };
  const { tenant, provider } = await seedRunningStay(state, plan);

  const context = shiftContext(state.context, plan.endDay + 3);
  await sweepBookings(context);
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

/** A studio that is let for its first weeks, and stays in the deck for the rest. */
async function seedPartlyLetListing(state: DemoState): Promise<void> {
  const listingTitle = 'Compact studio';
  const { context, users, listings } = state;
  await updateListing(shiftContext(context, -4), users.getId('Mei'), listings.getId(listingTitle), {
    letRemainingDates: true,
  });
  await seedPaidBooking(state, {
    tenantName: 'Oliver',
    listingTitle,
    requestDay: -3,
    startDay: 9,
    endDay: 55,
  });
}

/** One booking in each stage, oldest first. */
export async function seedBookings(state: DemoState): Promise<void> {
  await seedReviewedStay(state);

  const runningStay = await seedRunningStay(state, {
    tenantName: 'Jamal',
    listingTitle: 'Two rooms',
    requestDay: -52,
    startDay: -45,
    endDay: 100,
  });
  const overdueStay = await seedRunningStay(state, {
    tenantName: 'Theo',
    listingTitle: 'Garden studio',
    requestDay: -40,
    startDay: -34,
    endDay: 10,
  });
  await setAutoPay(shiftContext(state.context, -30), overdueStay.tenant, { autoPay: false });
  const endingStay = await seedRunningStay(state, {
    tenantName: 'Ben',
    listingTitle: 'Two rooms',
    requestDay: -26,
    startDay: -20,
    endDay: 70,
  });
  await sweepBookings(shiftContext(state.context, -5));
  await markInboxRead(state.context, runningStay.provider.userId);

  const lateArrival = await seedPaidBooking(state, {
    tenantName: 'Kenji',
    listingTitle: 'Room in a friendly',
    requestDay: -8,
    startDay: -3,
    endDay: 97,
  });
  await seedPartlyLetListing(state);
  await seedAgreedChange(shiftContext(state.context, -7), lateArrival, {
    startDate: getRelativeDate(state.context, 0),
  });
  await seedProposal(shiftContext(state.context, -0.2), runningStay.tenant, {
    endDate: getRelativeDate(state.context, 114),
  });
  await proposeEnd(shiftContext(state.context, -0.2), endingStay.tenant);
  await seedSentAgreement(state, {
    tenantName: 'Ana',
    listingTitle: 'Attic room',
    requestDay: -0.3,
    startDay: 21,
    endDay: 130,
  });
  await seedRequest(state, {
    tenantName: 'Lucía',
    listingTitle: 'Two rooms',
    requestDay: -1.2,
    startDay: 20,
    endDay: 140,
    note: 'I land two days before classes start. Happy to have a video call first.',
  });
  const offeredRequest = await seedRequest(state, {
    tenantName: 'Dev',
    listingTitle: 'Garden studio',
    requestDay: -0.5,
    startDay: 12,
    endDay: 102,
    note: 'I work from home, quietly, and would love the garden view.',
  });
  await seedProposal(shiftContext(state.context, -0.4), offeredRequest.tenant, {
    rentCents: 1100_00,
  });
  await sweepBookings(state.context);
}
