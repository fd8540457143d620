import { addHours } from 'date-fns/addHours';
import { getStartOfDateInZone } from '@semestay/contract/core';
import type { Context } from '../../server/src/context';
import { answerLandlordRequest } from '../../server/src/workflows/bookings/move-in/answer-landlord-request';
import { saveArrivalInstructions } from '../../server/src/workflows/bookings/move-in/arrival-instructions';
import {
  askLandlord,
  hashLandlordToken,
} from '../../server/src/workflows/bookings/move-in/ask-landlord';
import type { BookingKey } from '../../server/src/workflows/bookings/steps/perform-action';
import {
  proposeViewing,
  setTimeZone,
} from '../../server/src/workflows/chat/viewings/arrange-viewings';
import { getRelativeDate, type DemoState } from './demo-state';

/** The tenant's first booking, or else first request, as its provider addresses it. */
function getProviderKey(
  { context, users }: DemoState,
  tenantName: string,
): Promise<BookingKey & { threadId: string }> {
  return context.database.queryRow(
    `SELECT id AS booking_id, provider_id AS user_id, thread_id FROM bookings
     WHERE tenant_id = $1 ORDER BY state = 'requested', created_at LIMIT 1`,
    [users.getId(tenantName)],
  );
}

async function seedApproval(context: Context, provider: BookingKey): Promise<void> {
  await askLandlord(context, provider, { email: 'leasing@example.com' });
  // The mailed token cannot be read until the seed commits, so the request gets a known one.
  const token = provider.bookingId;
  await context.database.execute(
    'UPDATE landlord_requests SET token_hash = $2 WHERE booking_id = $1',
    [provider.bookingId, hashLandlordToken(token)],
  );
  await answerLandlordRequest(context, token, { outcome: 'approved', typedName: 'Ruth Alvarez' });
}

async function seedViewing(state: DemoState): Promise<void> {
  const { context, users } = state;
  const [seekerId, timeZone] = [users.getId('Lucía'), 'Europe/Madrid'];
  const { threadId } = await getProviderKey(state, 'Lucía');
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
export async function seedMoveIn(state: DemoState): Promise<void> {
  const { context } = state;
  const readyStay = await getProviderKey(state, 'Kenji');
  await seedApproval(context, readyStay);
  await saveArrivalInstructions(context, readyStay, {
    keys: 'In the lockbox on the porch railing, any time after 2 PM. The code is 4821.',
    door: 'Use the green side door. Your room is upstairs, second on the left.',
    wifi: 'FriendlyHouse, password maple-river-9',
    contact: 'Call or text me on +1 734 555 0110.',
  });
  await askLandlord(context, await getProviderKey(state, 'Ana'), { email: 'landlord@example.com' });
  await seedViewing(state);
}
