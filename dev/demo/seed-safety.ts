import { deleteAccount } from '../../server/src/workflows/accounts/delete-account';
import { blockUser } from '../../server/src/workflows/people/safety/blocks';
import { createReport } from '../../server/src/workflows/people/safety/create-report';
import { sweepBookings } from '../run-due-work';
import { bookingPlans } from './booking-plans';
import { schedulePaidBooking, scheduleRequest } from './booking-steps';
import type { DemoState } from './demo-state';
import { scheduleInquiry } from './seed-conversations';
import { DEMO_PASSWORD } from './test-logins';

/** Ana reports and blocks a scammer. Support takes the listing down, which ends her request. */
function scheduleTakedown(state: DemoState): void {
  const { users, listings, timeline } = state;
  const { tenantName, listingTitle, requestDay } = bookingPlans.takenDown;
  const [seekerId, listingId] = [users.getId(tenantName), listings.getId(listingTitle)];

  scheduleRequest(state, bookingPlans.takenDown);
  scheduleInquiry(state, { seekerName: tenantName, listingTitle, day: requestDay }, [
    { body: 'Could I see the apartment on a video call?' },
    { body: 'No time for that. Just Zelle me the deposit and it is yours.' },
    { body: 'I only pay in the app.' },
  ]);
  timeline.scheduleStep(requestDay + 0.1, async (context) => {
    await createReport(context, seekerId, {
      targetType: 'listing',
      targetId: listingId,
      reason: 'scam',
      details: 'He asks for the deposit by Zelle.',
    });
    await blockUser(context, seekerId, users.getId('Rex'));
  });
  timeline.scheduleStep(0, ({ database }) =>
    database.execute('SELECT support.take_down_listing($1, $2)', [
      listingId,
      'Asked for payment outside Semestay.',
    ]),
  );
}

/** Oliver has paid the same scammer, whose suspension pauses that booking. */
function scheduleSuspension(state: DemoState): void {
  schedulePaidBooking(state, bookingPlans.paused);
  state.timeline.scheduleStep(0, async (context) => {
    // The takedown, and not the suspension, ends Ana's request.
    await sweepBookings(context);
    await context.database.execute('SELECT support.suspend_account($1, $2)', [
      state.users.getId('Rex'),
      'Asked two people to use Zelle.',
    ]);
  });
}

function scheduleDeletedAccount(state: DemoState): void {
  scheduleInquiry(state, { seekerName: 'Tess', listingTitle: 'Burns Park', day: -12 }, [
    { body: 'Is there somewhere to park?' },
    { body: 'Only on the street, but there is always a space.' },
  ]);
  state.timeline.scheduleStep(-10, (context) =>
    deleteAccount(context, state.users.getId('Tess'), DEMO_PASSWORD),
  );
}

export function scheduleSafetyCases(state: DemoState): void {
  scheduleTakedown(state);
  scheduleSuspension(state);
  scheduleDeletedAccount(state);
  scheduleInquiry(state, { seekerName: 'Rex', listingTitle: 'Burns Park', day: -6 }, [
    { body: 'I will take a room. Can I send you the deposit by Zelle today?' },
    { body: 'Please send a request here instead.' },
  ]);
}
