import { afterAll, expect, test } from 'vitest';
import { release1 } from './released-data';
import { startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release1);
afterAll(() => server.stop());

async function searchLabels(q) {
  const { items } = await server.api.get(`/places?${new URLSearchParams({ q })}`);
  return items.map((place) => place.label);
}

test('the current place data is loaded', async () => {
  expect(await searchLabels('Allston')).toContain('Allston, Boston, MA');
});

test('a stored city keeps its id and label', async () => {
  const cities = await server.database.queryRows(
    "SELECT id FROM cities WHERE label = 'Manhattan, NY'",
  );
  expect(cities).toEqual([{ id: 5125771 }]);
});

test('an imported campus that is now bundled is listed once', async () => {
  expect(await searchLabels('university of california berkeley')).toEqual([
    'University of California, Berkeley',
  ]);
});

test('a listing that was placed by its ZIP code gets an area radius', async () => {
  const rows = await server.database.queryRows(
    "SELECT area_radius_miles FROM listings WHERE position_source = 'zip'",
  );
  expect(rows).toEqual([{ areaRadiusMiles: expect.any(Number) }]);
});
