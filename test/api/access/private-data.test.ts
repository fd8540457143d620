import { afterAll, describe, expect, test } from 'vitest';
import { createBooking } from '../../support/bookings';
import { createListing, uploadPhoto } from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import { saveListingForAll } from '../../support/teams';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';
import { getPhotoId, listRoutesHolding, readAllAnswers } from './read-all-answers';

const server = await startTestServer();
afterAll(server.stop);

const quiz = [5, 1, 4, 2, 3, 5, 1, 4];
const provider = await createUser(server, {
  email: 'provider@private.example',
  phone: '+12025550171',
  quiz,
  lookingForRoommates: true,
});
const tenant = await createUser(server, {
  email: 'tenant@private.example',
  quiz,
  lookingForRoommates: true,
});
const {
  id: bookingId,
  path,
  listing,
} = await createBooking(server, {
  state: 'released',
  provider,
  tenant,
  listingOverrides: {
    addressLine: '77 Hidden Street',
    unit: 'Flat 9Z',
    devicePosition: { lat: 42.271234, lng: -83.741234 },
    providerLivesHere: true,
    spotsTotal: 4,
  },
});

const [draftPhoto, chatPhoto, roomPhoto] = await Promise.all(
  [1, 2, 3].map(() => uploadPhoto(provider)),
);
const draft = await createListing(provider, { status: 'draft', photos: [draftPhoto] });
const thread = await tenant.post('/threads', { listingId: listing.id });
await sendMessage(provider, thread.id, 'The key is under the mat', { photoUrl: chatPhoto });
await provider.post(`${path}/condition-photos`, { phase: 'move_in', photos: [roomPhoto] });
const privatePhotoIds = [draftPhoto, chatPhoto, roomPhoto].map(getPhotoId);

const stranger = await createUser(server, { quiz: Array(8).fill(3), lookingForRoommates: true });
await saveListingForAll([stranger], listing.id);
const strangerThread = await stranger.post('/threads', { listingId: listing.id });
const application = await createBooking(server, { state: 'accepted', provider, listing });

const recordIds = [
  provider.id,
  tenant.id,
  listing.id,
  draft.id,
  bookingId,
  application.id,
  thread.id,
  strangerThread.id,
  ...privatePhotoIds,
];

const secrets = [
  ['an email address', '@private.example'],
  ['a phone number', '2025550171'],
  ['the street address', 'Hidden Street'],
  ['the unit', 'Flat 9Z'],
  ['the exact latitude', '42.2712'],
  ['the exact longitude', '-83.7412'],
  ['raw quiz answers', JSON.stringify(quiz)],
  ['a private message', 'under the mat'],
  ...privatePhotoIds.map((id) => ['a private photo', id]),
];

test("the provider's own answers hold every value that the other tests look for", async () => {
  const answers = await readAllAnswers(provider, recordIds);
  expect(secrets.filter(([, secret]) => listRoutesHolding(answers, secret).length === 0)).toEqual(
    [],
  );
});

describe.each([
  ['a signed-out caller', await readAllAnswers(server.api, recordIds)],
  ['a stranger', await readAllAnswers(stranger, recordIds)],
  ['an accepted applicant', await readAllAnswers(application.tenant, recordIds)],
])('no answer to %s holds', (_caller, answers) => {
  test.each(secrets)('%s', (_description, secret) => {
    expect(listRoutesHolding(answers, secret)).toEqual([]);
  });
});

test.each(privatePhotoIds)(
  'a private photo is not served without its signature (%#)',
  async (id) => {
    expect((await stranger.request('GET', `/media/${id}`)).status).toBe(404);
  },
);
