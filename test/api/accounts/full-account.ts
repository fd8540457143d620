import { randomUUID } from 'node:crypto';
import {
  createUserWithPassword,
  generateEmail,
  generatePhone,
  requestCode,
} from '../../support/accounts';
import { createBooking, setClockToDate } from '../../support/bookings';
import { createListing, uploadPhoto } from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createUser } from '../../support/users';
import { buildViewingProposal } from '../../support/viewings';

/** Stands in every text of the account that deletion must erase. */
export const ERASABLE_TEXT = 'Erasable text';

const swipeOnUser = (user, target, direction) =>
  user.post('/swipes', {
    clientId: randomUUID(),
    targetType: 'user',
    targetId: target.id,
    direction,
  });

/** An account that has used every feature and has no active booking. Moves the clock to May 2. */
export async function createFullAccount(server: TestServer) {
  const user = await createUserWithPassword(server, {
    phone: generatePhone(),
    lookingForRoommates: true,
    idStatus: 'verified',
  });
  const friend = await createUser(server, { name: 'Robin Okafor', lookingForRoommates: true });
  const stranger = await createUser(server);

  const pastStay = await createBooking(server, {
    state: 'released',
    provider: user,
    tenant: friend,
    startDate: '2027-04-01',
    endDate: '2027-04-30',
  });
  await setClockToDate(server, '2027-05-02');
  await user.post(`${pastStay.path}/deposit/return`, { deductions: [] });
  await user.post(`${pastStay.path}/reviews`, { rating: 5, body: ERASABLE_TEXT });
  const cancelledStay = await createBooking(server, { state: 'paid_escrow', tenant: user });
  await user.post(`${cancelledStay.path}/cancel`);
  const { listingId, startDate, endDate } = cancelledStay.booking;
  const request = await user.post('/bookings', {
    listingId,
    startDate,
    endDate,
    note: ERASABLE_TEXT,
  });
  const unsignedPath = `/bookings/${request.id}`;
  await cancelledStay.provider.post(`${unsignedPath}/accept`);
  await cancelledStay.provider.post(`${unsignedPath}/agreement`);
  await user.post(`${unsignedPath}/cancel`);
  await user.post(`/threads/${request.threadId}/viewings`, {
    ...buildViewingProposal(server),
    kind: 'in_person',
    location: ERASABLE_TEXT,
  });
  const unsignedStay = { path: unsignedPath, provider: cancelledStay.provider };

  const photoUrl = await uploadPhoto(user);
  const schoolEmail = generateEmail('example.edu');
  await user.patch('/me', {
    name: 'Samuel Rivera',
    bio: ERASABLE_TEXT,
    school: ERASABLE_TEXT,
    photoUrl,
  });
  await user.post('/identity/start', { consent: true });
  await user.post(
    '/me/school-email/verify',
    await requestCode(server, '/me/school-email', { email: schoolEmail }, user),
  );
  const listing = await createListing(user, {
    title: ERASABLE_TEXT,
    description: ERASABLE_TEXT,
    addressLine: ERASABLE_TEXT,
    neighborhood: ERASABLE_TEXT,
    roomName: ERASABLE_TEXT,
  });
  await user.get(`/listings/${listingId}`);
  await server.runDueWork();

  await swipeOnUser(user, friend, 'pass');
  await swipeOnUser(user, friend, 'like');
  const { match } = await swipeOnUser(friend, user, 'like');
  await sendMessage(user, match.threadId, ERASABLE_TEXT);
  await sendMessage(friend, match.threadId, 'See you on Friday');
  await user.post('/teams', { userId: friend.id });
  await user.post('/saved-searches', { city: 'Ann Arbor, MI' });
  await user.patch('/me/notification-settings', { search: false });
  await user.post('/reports', { targetType: 'user', targetId: stranger.id, reason: 'scam' });
  await user.post('/blocks', { userId: stranger.id });

  return {
    user,
    friend,
    pastStay,
    unsignedStay,
    listing,
    photoUrl,
    schoolEmail,
    threadId: match.threadId,
  };
}
