import { userSchema } from '@semestay/contract/accounts';
import { afterAll, describe, expect, test } from 'vitest';
import { advanceClock } from '../../support/accounts';
import { uploadPhoto } from '../../support/listings';
import { createMatchedPair } from '../../support/teams';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

test('GET /me holds exactly the fields of the contract', async () => {
  const me = await (await createUser(server)).get('/me');
  expect(userSchema.strict().parse(me)).toEqual(me);
});

test('stores text as typed', async () => {
  const user = await createUser(server);
  const profile = { name: "Zoë O'Test 李", school: '<b>100%</b>', bio: 'مرحبا 🏠\nSecond line' };
  await user.patch('/me', profile);
  expect(await user.get('/me')).toMatchObject(profile);
});

test('keeps the fields that a patch omits', async () => {
  const user = await createUser(server);
  const before = await user.patch('/me', { school: 'Michigan', roommateCity: 'Ann Arbor, MI' });
  expect(await user.patch('/me', { bio: 'Hello' })).toEqual({ ...before, bio: 'Hello' });
});

test('keeps both of two simultaneous patches', async () => {
  const user = await createUser(server);
  await Promise.all([
    user.patch('/me', { bio: 'Hello' }),
    user.patch('/me', { school: 'Michigan' }),
  ]);
  expect(await user.get('/me')).toMatchObject({ bio: 'Hello', school: 'Michigan' });
});

test('stores an incomplete quiz', async () => {
  const quiz = [1, null, 5, null, null, 3, null, null];
  expect((await (await createUser(server)).patch('/me', { quiz })).quiz).toEqual(quiz);
});

test('resolves the typed roommate city', async () => {
  const me = await (await createUser(server)).patch('/me', { roommateCity: 'ann arbor' });
  expect(me.roommateCity).toBe('Ann Arbor, MI');
});

test('clears roommate preferences with null', async () => {
  const user = await createUser(server);
  await user.patch('/me', {
    roommateCity: 'ann arbor',
    roommateFrom: '2027-05-01',
    roommateBudgetCents: 90000,
  });
  const cleared = { roommateCity: null, roommateFrom: null, roommateBudgetCents: null };
  expect(await user.patch('/me', cleared)).toMatchObject(cleared);
});

test.each([
  ['name', { name: '  ' }],
  ['name', { name: '\u200b' }],
  ['name', { name: 'Sam\nRivera' }],
  ['name', { name: 'a'.repeat(81) }],
  ['name', { name: 'Deleted account' }],
  ['name', { name: 'deleted\u200b  ACCOUNT.' }],
  ['bio', { bio: 'a\0b' }],
  ['quiz', { quiz: [1, 2, 3] }],
  ['quiz', { quiz: [0, 1, 2, 3, 4, 5, 6, 1] }],
  ['roommateTo', { roommateFrom: '2027-08-01', roommateTo: '2027-05-01' }],
  ['roommateCity', { roommateCity: 'Cambridge' }],
])('refuses an invalid %s and changes nothing (case %#)', async (field, patch) => {
  const user = await createUser(server);
  const before = await user.get('/me');
  const response = await user.request('PATCH', '/me', { school: 'Michigan', ...patch });
  expect(response).toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.any(String) } },
  });
  expect(await user.get('/me')).toEqual(before);
});

test('ignores fields that only the server sets', async () => {
  const user = await createUser(server);
  const before = await user.get('/me');
  const patch = {
    idStatus: 'verified',
    email: 'other@example.com',
    badges: { idVerified: true },
    confirmedSchool: 'MIT',
  };
  expect(await user.patch('/me', patch)).toEqual(before);
});

test('a typed school earns no badge', async () => {
  const me = await (await createUser(server)).patch('/me', { school: 'University of Michigan' });
  expect(me.badges.confirmedSchool).toBeNull();
});

test('changing a verified name resets the ID check', async () => {
  const user = await createUser(server, { idStatus: 'verified' });
  expect(await user.patch('/me', { name: 'Someone Else' })).toMatchObject({
    idStatus: 'none',
    badges: { idVerified: false },
  });
});

test('saving the same name keeps the ID check', async () => {
  const user = await createUser(server, { idStatus: 'verified' });
  expect((await user.patch('/me', { name: ` ${user.name} ` })).idStatus).toBe('verified');
});

test('a check that was started under the previous name does not verify the new one', async () => {
  const user = await createUser(server);
  await user.post('/identity/start');
  await user.patch('/me', { name: 'Someone Else' });
  expect(await user.get('/identity/status')).toMatchObject({ status: 'none' });
});

test('a profile photo is served without a signature', async () => {
  const user = await createUser(server);
  const { photoUrl } = await user.patch('/me', { photoUrl: await uploadPhoto(user) });
  expect((await fetch(photoUrl.split('?')[0])).status).toBe(200);
});

test("refuses another user's upload as the profile photo", async () => {
  const photoUrl = await uploadPhoto(await createUser(server));
  const response = await (await createUser(server)).request('PATCH', '/me', { photoUrl });
  expect(response.body.fields).toHaveProperty('photoUrl');
});

const buildQuiz = (answer) => Array(8).fill(answer);

describe('quiz topics', () => {
  const createSeeker = () => createUser(server, { quiz: buildQuiz(3), lookingForRoommates: true });

  async function listAgreedTopicCounts(viewer, person) {
    const { items } = await viewer.get('/people?limit=50');
    const cards = [
      items.find(({ id }) => id === person.id),
      await viewer.get(`/people/${person.id}`),
    ];
    return cards.map(({ agreesOn }) => agreesOn.length);
  }

  test('are hidden by default, even from a viewer who shows their own', async () => {
    const viewer = await createSeeker();
    await viewer.patch('/me', { showQuizAnswers: true });
    expect(await listAgreedTopicCounts(viewer, await createSeeker())).toEqual([0, 0]);
  });

  test('show for a person who turned them on', async () => {
    const person = await createSeeker();
    await person.patch('/me', { showQuizAnswers: true });
    expect(await listAgreedTopicCounts(await createSeeker(), person)).toEqual([8, 8]);
  });

  test('show between matches', async () => {
    const { inviter, invitee } = await createMatchedPair(server);
    await inviter.patch('/me', { quiz: buildQuiz(1) });
    await invitee.patch('/me', { quiz: buildQuiz(5) });
    expect((await inviter.get(`/people/${invitee.id}`)).differsOn).toHaveLength(8);
  });
});

describe('a completed quiz', () => {
  async function saveQuizzes(user, answers) {
    const statuses = [];
    for (const answer of answers) {
      statuses.push((await user.request('PATCH', '/me', { quiz: buildQuiz(answer) })).status);
    }
    return statuses;
  }

  async function createLimitedUser() {
    const user = await createUser(server, { quiz: buildQuiz(1) });
    await saveQuizzes(user, [2, 3, 4]);
    return user;
  }

  test('can be changed three times', async () => {
    expect(await saveQuizzes(await createUser(server), [1, 2, 3, 4, 5])).toEqual([
      200, 200, 200, 200, 429,
    ]);
  });

  test('can be saved unchanged past the limit', async () => {
    expect(await saveQuizzes(await createLimitedUser(), [4])).toEqual([200]);
  });

  test('can be cleared past the limit, which allows no further change', async () => {
    expect(await saveQuizzes(await createLimitedUser(), [null, 5])).toEqual([200, 429]);
  });

  test('can be changed again after 30 days', async () => {
    const user = await createLimitedUser();
    await advanceClock(server, 29.5 * 24 * 3600);
    expect((await user.request('PATCH', '/me', { quiz: buildQuiz(5) })).body.message).toContain(
      'in 1 day',
    );
    await advanceClock(server, 24 * 3600);
    expect(await saveQuizzes(user, [5])).toEqual([200]);
  });
});
