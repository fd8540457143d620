import { afterAll, describe, expect, test } from 'vitest';
import { listDeckIds, publishAsNewProvider } from '../../support/discovery';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const city = 'Ann Arbor, MI';
const seeker = await createUser(server);

describe('q', async () => {
  const { listing } = await publishAsNewProvider(server, {
    title: 'Attic near the Café',
    description: 'Two balconies in a great location. Wi-Fi, nonsmoking and air conditioned.',
    neighborhood: 'Kerrytown',
  });

  test.each([
    ['BALCONY attic', true],
    ['cafe', true],
    ['kerrytown attic', true],
    ['the', true],
    ['wifi', true],
    ['wi-fi', true],
    ['non-smoking', true],
    ['air-conditioned', true],
    ["attic & ' % !", true],
    ['attic garden', false],
    ['cat', false],
  ])('"%s" finds the listing: %s', async (q, isFound) => {
    expect((await listDeckIds(seeker, { city, q })).includes(listing.id)).toBe(isFound);
  });
});

test.each([
  ['wi fi', 'WiFi'],
  ['wi\u00A0fi', 'WiFi'],
  ['wi–fi', 'WiFi'],
  ['wifi', 'Wi\u2011Fi'],
  ['wifi\u200E', 'WiFi'],
  ['wi-fi air-conditioned', 'WiFi, air conditioned'],
  ['A/C', 'Central AC'],
  ['ac', 'Central A/C'],
  ['nyu', 'Near N.Y.U.'],
  ['washer', 'Washer/dryer in unit'],
  ['washer/dryer', 'Washer and dryer'],
  ['“o’hare”', "Near O'Hare"],
  ['ohare', 'Near O’Hare'],
  ['stadium', 'Near the stadium.Great view'],
])('q=%s finds "%s"', async (q, description) => {
  const { listing } = await publishAsNewProvider(server, { description });
  expect(await listDeckIds(seeker, { city, q })).toContain(listing.id);
});

test('a q of only stop words leaves a rare amenity to filter', async () => {
  const { listing } = await publishAsNewProvider(server, { amenities: ['gym'] });
  expect(await listDeckIds(seeker, { city, q: 'the', amenities: 'gym' })).toEqual([listing.id]);
});

test('a rare word keeps to the area, and its pages are nearest first', async () => {
  const publishAt = async (place) =>
    (await publishAsNewProvider(server, { title: 'Yurt', ...place })).listing.id;
  const ids = [await publishAt({ zip: '48104' }), await publishAt({})];
  expect([
    await listDeckIds(seeker, { city, q: 'yurt', limit: 1 }),
    await listDeckIds(seeker, { city: 'Austin, TX', q: 'yurt' }),
  ]).toEqual([ids, []]);
});
