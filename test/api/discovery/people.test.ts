import {
  computeCompatibility,
  personCardSchema,
  publicProfileSchema,
} from '@semestay/contract/discovery';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildQuiz, listAllItems, swipePerson, toIds } from '../../support/discovery';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const SEED = 20270401;
const server = await startTestServer();
afterAll(server.stop);

const createSeeker = (options = {}) =>
  createUser(server, { lookingForRoommates: true, quiz: buildQuiz(4), ...options });
const viewer = await createSeeker({ quiz: buildQuiz(3) });
const preferences = {
  roommateCity: 'Ann Arbor, MI',
  roommateFrom: '2027-05-01',
  roommateTo: '2027-08-31',
  roommateBudgetCents: 900_00,
};

async function findPersonCard(person, filters = {}) {
  const cards = await listAllItems(viewer, '/people', filters);
  return cards.find(({ id }) => id === person.id);
}

test('a card has exactly the fields of the contract, so no contact or quiz answer', async () => {
  const card = await findPersonCard(await createSeeker());
  expect(personCardSchema.parse(card)).toEqual(card);
});

test('a card shows a profile edit at once', async () => {
  const person = await createSeeker();
  const changes = { name: 'Zoë "Z" 李', bio: 'Cooks\nand cleans', ...preferences };
  await person.patch('/me', { ...changes, quiz: buildQuiz(5) });
  expect(await findPersonCard(person)).toMatchObject({ ...changes, compatibility: 50 });
});

test('people with identical answers are paged once each, in id order', async () => {
  const ids = toIds(await Promise.all([createSeeker(), createSeeker(), createSeeker()]));
  const pagedIds = toIds(await listAllItems(viewer, '/people', { limit: 1 }));
  expect(pagedIds.filter((id) => ids.includes(id))).toEqual(ids.toSorted());
});

test('People leaves out the caller', async () => {
  expect(await findPersonCard(viewer)).toBeUndefined();
});

const accountHiders = [
  ['is blocked', (person) => viewer.post('/blocks', { userId: person.id })],
  ['blocked the caller', (person) => person.post('/blocks', { userId: viewer.id })],
  [
    'is suspended',
    ({ id }) =>
      server.database.execute('UPDATE users SET suspended_at = now() WHERE id = $1', [id]),
  ],
  [
    'is deleted',
    ({ id }) => server.database.execute('UPDATE users SET deleted_at = now() WHERE id = $1', [id]),
  ],
];

test.each([
  ['stopped looking', (person) => person.patch('/me', { lookingForRoommates: false })],
  ['was swiped', (person) => swipePerson(viewer, person, 'pass')],
  ...accountHiders,
])('People leaves out someone who %s', async (_case, hidePerson) => {
  const person = await createSeeker();
  await hidePerson(person);
  expect(await findPersonCard(person)).toBeUndefined();
});

describe('filters', () => {
  test.each([
    [{ city: 'ann arbor' }, true],
    [{ city: 'Ypsilanti, MI' }, true],
    [{ city: 'Ypsilanti, MI', radiusMiles: 3 }, false],
    [{ city: 'Detroit, MI' }, false],
    [{ city: 'Detroit, MI', radiusMiles: 50 }, true],
    [{ from: '2027-08-31', to: '2027-12-31' }, true],
    [{ from: '2027-09-01' }, false],
    [{ to: '2027-04-30' }, false],
    [{ minBudget: 900_00, maxBudget: 900_00 }, true],
    [{ minBudget: 900_01 }, false],
    [{ maxBudget: 899_99 }, false],
    [{ verifiedOnly: false }, true],
    [{ verifiedOnly: true }, false],
  ])('%j shows a person with preferences: %s', async (filters, isShown) => {
    const person = await createSeeker();
    await person.patch('/me', preferences);
    expect((await findPersonCard(person, filters)) !== undefined).toBe(isShown);
  });

  test('hide nobody who left their preferences empty', async () => {
    const filters = { city: 'Austin, TX', from: '2027-09-01', to: '2027-12-31', maxBudget: 1 };
    expect(await findPersonCard(await createSeeker(), filters)).toBeDefined();
  });

  test.each([
    ['woman', 'woman', true],
    ['woman', 'man', false],
    ['woman', null, false],
    [null, null, false],
  ])(
    'sameGender shows a viewer who stated %s a person who stated %s: %s',
    async (viewerGender, gender, isShown) => {
      const person = await createSeeker();
      await person.patch('/me', { gender });
      await viewer.patch('/me', { gender: viewerGender });
      expect((await findPersonCard(person, { sameGender: true })) !== undefined).toBe(isShown);
    },
  );

  test('count a confirmed school email as verified', async () => {
    const student = await createSeeker({ confirmedSchool: 'State University' });
    expect(await findPersonCard(student, { verifiedOnly: true })).toBeDefined();
  });
});

describe('a public profile', () => {
  test('has exactly the fields of the contract', async () => {
    const profile = await viewer.get(`/people/${(await createSeeker()).id}`);
    expect(publicProfileSchema.parse(profile)).toEqual(profile);
  });

  test('hides the preferences of someone who is not looking', async () => {
    const person = await createUser(server);
    await person.patch('/me', preferences);
    expect(await viewer.get(`/people/${person.id}`)).toMatchObject({
      roommateCity: null,
      roommateBudgetCents: null,
    });
  });

  test.each(accountHiders)('is a 404 for someone who %s', async (_case, hidePerson) => {
    const person = await createSeeker();
    await hidePerson(person);
    expect(await viewer.request('GET', `/people/${person.id}`)).toMatchObject({ status: 404 });
  });
});

describe('the order', () => {
  const pickQuiz = (maxAnswer) =>
    fc.array(fc.integer({ min: 1, max: maxAnswer }), { minLength: 8, maxLength: 8 });
  const incompleteQuiz = [...buildQuiz(3).slice(1), null];

  function insertSeekers(quizzes) {
    return server.database.execute(
      `INSERT INTO users (quiz, looking_for_roommates, created_at)
       SELECT quiz, true, now()
       FROM json_populate_recordset(NULL::users, $1)`,
      [JSON.stringify(quizzes.map((quiz) => ({ quiz })))],
    );
  }

  async function expectBestScoreFirst(quiz) {
    const seekers = await server.database.queryRows(
      `SELECT id, quiz FROM users
       WHERE looking_for_roommates AND suspended_at IS NULL AND deleted_at IS NULL ORDER BY id`,
    );
    const getScore = (seeker) => computeCompatibility(quiz, seeker.quiz) ?? -1;
    const cards = await listAllItems(await createUser(server, { quiz }), '/people', { limit: 37 });
    expect(toIds(cards)).toEqual(
      toIds(seekers.toSorted((left, right) => getScore(right) - getScore(left))),
    );
  }

  // Quizzes with answers up to 3 are close to each other, so they fill the small radii.
  const quizArbitrary = fc.oneof(pickQuiz(3), pickQuiz(5));

  beforeAll(() =>
    insertSeekers([
      ...fc.sample(quizArbitrary, { seed: SEED + 1, numRuns: 500 }),
      ...Array(40).fill(incompleteQuiz),
    ]),
  );

  test('is best score first and then no score', () =>
    fc.assert(fc.asyncProperty(quizArbitrary, expectBestScoreFirst), { seed: SEED, numRuns: 12 }));

  test('holds everyone for a viewer whose own quiz is incomplete', () =>
    expectBestScoreFirst(incompleteQuiz));
});
