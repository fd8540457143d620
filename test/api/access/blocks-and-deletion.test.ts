import { addCalendarDays } from '@semestay/contract/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { deleteUser, requestCode } from '../../support/accounts';
import { createBooking, setClockToDate } from '../../support/bookings';
import { listHistory, sendAlert } from '../../support/chat';
import { createListing, uploadPhoto } from '../../support/listings';
import { connectSocket, sendMessage } from '../../support/socket-client';
import { createTeam, saveListingForAll } from '../../support/teams';
import { startTestServer } from '../../support/test-server';
import { buildViewingProposal } from '../../support/viewings';
import { getPhotoId, listRoutesHolding, readAllAnswers } from './read-all-answers';

const server = await startTestServer();
afterAll(server.stop);

// The two have matched, teamed up and chatted, and each has stayed at the other's place.
const { id: teamId, inviter: subject, invitee: viewer } = await createTeam(server);
for (const user of [subject, viewer]) {
  await user.patch('/me', { quiz: Array(8).fill(3) });
  await server.database.execute("UPDATE users SET id_status = 'verified' WHERE id = $1", [user.id]);
}
await viewer.post('/saved-searches', { city: 'Ann Arbor, MI' });
const pastStay = { state: 'released', startDate: '2027-04-01', endDate: '2027-04-30' } as const;
const stay = await createBooking(server, {
  ...pastStay,
  provider: subject,
  tenant: viewer,
  listingOverrides: { title: 'Original title', providerLivesHere: true },
});
const hostedStay = await createBooking(server, { ...pastStay, provider: viewer, tenant: subject });
await setClockToDate(server, '2027-05-02');
for (const { path, provider, tenant } of [stay, hostedStay]) {
  await provider.post(`${path}/deposit/return`, { deductions: [] });
  for (const user of [provider, tenant])
    await user.post(`${path}/reviews`, { rating: 5, body: '' });
}
const liveStay = await createBooking(server, {
  state: 'paid_escrow',
  provider: subject,
  tenant: viewer,
});
const overlappingStay = await createBooking(server, { state: 'accepted', tenant: viewer });
await saveListingForAll([viewer], stay.listing.id);
const { threadId } = stay.booking;
const proposal = buildViewingProposal(server);
const viewing = await viewer.post(`/threads/${threadId}/viewings`, proposal);
await subject.post(`/viewings/${viewing.id}/confirm`, { startsAt: proposal.times[0] });
const unreadMessage = await sendMessage(viewer, threadId, 'Are you there?');
const { items: threads } = await viewer.get('/threads');
const recordIds = [
  subject,
  viewer,
  stay,
  stay.listing,
  hostedStay,
  hostedStay.listing,
  liveStay,
  liveStay.listing,
  overlappingStay,
  ...threads,
]
  .map(({ id }) => id)
  .concat(teamId, viewing.id);

// They need no sign-in, so they have no caller to block.
const SHARE_ROUTES = ['GET /l/:id', 'GET /l/:id/flyer', 'GET /listings/:id/preview'];

const knownValues = ['Okafor', 'Original title'];

test.each(knownValues)('at first, answers to the viewer hold "%s"', async (value) => {
  const answers = await readAllAnswers(viewer, [stay.id]);
  expect(listRoutesHolding(answers, value)).toEqual(
    expect.arrayContaining(['GET /activity', 'GET /threads', 'GET /bookings/:id']),
  );
});

describe('a blocked caller', async () => {
  const [profilePhoto, coverPhoto] = [await uploadPhoto(subject), await uploadPhoto(subject)];
  let answers;
  let socket;

  /** Events arrive in order, so the alert named `title` follows any that are under way. */
  async function flushEvents(title: string) {
    await server.runDueWork();
    await sendAlert(server, viewer, { title });
    await socket.waitForEvent('alert:new', (alert) => alert.title === title);
  }

  beforeAll(async () => {
    await subject.post('/blocks', { userId: viewer.id });
    socket = await connectSocket(viewer);
    // The block itself cancels the viewing.
    await flushEvents('First event');
    socket.frames.length = 0;
    await subject.patch('/me', {
      name: 'Newfirst Newlast',
      bio: 'New bio',
      photoUrl: profilePhoto,
      quiz: Array(8).fill(1),
    });
    await subject.put('/me/time-zone', { timeZone: 'Europe/Lisbon' });
    const schoolEmail = { email: 'subject@umich.edu' };
    await subject.post(
      '/me/school-email/verify',
      await requestCode(server, '/me/school-email', schoolEmail, subject),
    );
    for (const { listing } of [stay, liveStay]) {
      await subject.patch(`/listings/${listing.id}`, {
        title: 'New title',
        description: 'New description',
        priceCents: 4321_87,
        photos: [coverPhoto],
      });
    }
    const newListing = await createListing(subject, {
      title: 'New listing',
      availableFrom: '2027-06-01',
    });
    const subjectSocket = await connectSocket(subject);
    subjectSocket.sendEvent('message:read', { threadId, messageId: unreadMessage.id });
    await subjectSocket.waitForEvent('message:read');
    await subjectSocket.close();
    await flushEvents('Last event');
    await socket.close();
    await viewer.post('/blocks', { userId: subject.id });
    answers = await readAllAnswers(viewer, [...recordIds, newListing.id]);
    const thread = await viewer.post('/threads', { listingId: stay.listing.id });
    answers.push({ routeName: 'POST /threads', text: JSON.stringify(thread) });
    const endDate = addCalendarDays(liveStay.booking.endDate, 1);
    const { terms } = await viewer.post(`${liveStay.path}/proposals/preview`, { endDate });
    // Only the title, because a signature needs the current name.
    answers.push({ routeName: 'POST /bookings/:id/proposals/preview', text: terms.listingTitle });
  });

  test.each([
    ['first name', 'Newfirst'],
    ['bio', 'New bio'],
    ['photo', getPhotoId(profilePhoto)],
    ['school badge', 'University of Michigan'],
    ['time zone', 'Lisbon'],
    ['listing title', 'New title'],
    ['listing description', 'New description'],
    ['price', ':432187'],
    ['cover photo', getPhotoId(coverPhoto)],
    ['listing', 'New listing'],
    ['score', '"compatibility":50'],
    ['housemate fit', '"housemateFit":50'],
  ])("does not get the blocker's new %s", (_description, value) => {
    const routes = listRoutesHolding(answers, value).filter(
      (route) => !SHARE_ROUTES.includes(route),
    );
    expect(routes).toEqual([]);
  });

  test('gets no socket event from those changes, not even a read receipt', () => {
    expect(socket.frames).toMatchObject([{ data: { title: 'Last event' } }]);
  });

  test('keeps the address of a live booking', async () => {
    expect((await viewer.get(`/listings/${liveStay.listing.id}`)).addressLine).toBe(
      '412 Hill Street',
    );
  });

  test('finds no read receipt in the history', async () => {
    const history = await listHistory(viewer, threadId);
    expect(history.find(({ id }) => id === unreadMessage.id).readBy).toEqual([viewer.id]);
  });
});

describe('after a deletion, no answer to someone who knew the user holds', () => {
  let answers;

  beforeAll(async () => {
    await viewer.post(`${liveStay.path}/cancel`);
    await deleteUser(server, subject);
    await server.runDueWork();
    answers = await readAllAnswers(viewer, recordIds);
  });

  const listLeakingRoutes = (value: string) =>
    listRoutesHolding(answers, value).filter((route) => !/\/agreement|\/me\/export/.test(route));

  test.each([...knownValues, 'Ada ', 'Newfirst', 'New title', 'New bio'])(
    '"%s", outside the signed agreements',
    (value) => {
      expect(listLeakingRoutes(value)).toEqual([]);
    },
  );

  test.each(knownValues)('"%s" in the rest of the export', (value) => {
    const { text } = answers.find(({ routeName }) => routeName === 'GET /me/export');
    const { agreements, ...records } = JSON.parse(text).records;
    expect(JSON.stringify(records)).not.toContain(value);
  });
});
