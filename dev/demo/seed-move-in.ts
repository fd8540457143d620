import { addHours } from 'date-fns/addHours';
import { getStartOfDateInZone } from '@semestay/contract/core';
import type { Context } from '../../server/src/context';
import { answerLandlordRequest } from '../../server/src/workflows/bookings/move-in/answer-landlord-request';
import { saveArrivalInstructions } from '../../server/src/workflows/bookings/move-in/arrival-instructions';
import {
  askLandlord,
  hashLandlordToken,
} from '../../server/src/workflows/bookings/move-in/ask-landlord';
import {
  proposeViewing,
  setTimeZone,
} from '../../server/src/workflows/chat/viewings/arrange-viewings';
import { bookingPlans } from './booking-plans';
import { scheduleBookingStep, type DemoBooking } from './booking-steps';
import { getRelativeDate, type DemoState } from './demo-state';

async function seedApproval(context: Context, { provider }: DemoBooking): Promise<void> {
  await askLandlord(context, provider, { email: 'leasing@example.com' });
  // The mailed token cannot be read until the seed commits, so the request gets a known one.
  const token = provider.bookingId;
  await context.database.execute(
    'UPDATE landlord_requests SET token_hash = $2 WHERE booking_id = $1',
    [provider.bookingId, hashLandlordToken(token)],
  );
  await answerLandlordRequest(context, token, { outcome: 'approved', typedName: 'Ruth Alvarez' });
}

async function seedViewing(context: Context, { tenant, threadId }: DemoBooking): Promise<void> {
  const [seekerId, timeZone] = [tenant.userId, 'Europe/Madrid'];
  const times = [2, 3, 5].map((dayOffset) =>
    addHours(getStartOfDateInZone(getRelativeDate(context, dayOffset), timeZone), 18).toISOString(),
  );
  await setTimeZone(context, seekerId, timeZone);
  await proposeViewing(context, seekerId, threadId, {
    kind: 'video',
    location: 'https://meet.example.com/lucia',
    times,
  });
}

/** Kenji is ready to move in, Ana's landlord has a link to answer, and Lucía asks for a viewing. */
export function scheduleMoveIn(state: DemoState): void {
  const { arriving, unsigned, requested } = bookingPlans;
  scheduleBookingStep(state, arriving, -5, seedApproval);
  scheduleBookingStep(state, arriving, -1, (context, { provider }) =>
    saveArrivalInstructions(context, provider, {
      keys: 'In the lockbox on the porch railing, any time after 2 PM. The code is 4821.',
      door: 'Use the green side door. Your room is upstairs, second on the left.',
      wifi: 'FriendlyHouse, password maple-river-9',
      contact: 'Call or text me on +1 734 555 0110.',
    }),
  );
  scheduleBookingStep(state, unsigned, -0.18, (context, { provider }) =>
    askLandlord(context, provider, { email: 'landlord@example.com' }),
  );
  scheduleBookingStep(state, requested, 0, seedViewing);
}
