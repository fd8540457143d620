import { userSchema } from '@semestay/contract/accounts';
import { afterAll, expect, test } from 'vitest';
import { uploadPhoto } from '../../support/listings';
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
