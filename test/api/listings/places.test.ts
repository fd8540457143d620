import { readFileSync } from 'node:fs';
import { measureDistanceKm } from '@semestay/contract/listings';
import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { readDataFile } from '../../../server/src/database/place-data/read-data-file';
import { importCampuses } from '../../../server/src/workflows/places/import-campuses';
import { parseCampusCsv } from '../../../server/src/workflows/places/parse-campus-csv';
import { resolveCity } from '../../../server/src/workflows/places/resolve-city';
import { createListing, listingInput } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
const user = await createUser(server);

const postListingIn = (city) => user.request('POST', '/listings', { ...listingInput, city });

async function searchPlaces(q, parameters = {}) {
  const { items } = await user.get(`/places?${new URLSearchParams({ q, ...parameters })}`);
  return items;
}

describe('a typed city', () => {
  test.each([
    ['ann arbor', 'Ann Arbor, MI'],
    ['Ann Arbor, MI', 'Ann Arbor, MI'],
    ['Ann Arbor, Michigan', 'Ann Arbor, MI'],
    [' ANN  ARBOR mi ', 'Ann Arbor, MI'],
    ['Ann Arbor, MI 48104, USA', 'Ann Arbor, MI'],
    ['Sao Paulo, Brazil', 'São Paulo, Brazil'],
    ['St Paul, MN', 'Saint Paul, MN'],
    ['Saint Louis, Missouri', 'St. Louis, MO'],
    ['Fort St. John, BC', 'Fort St. John, BC, Canada'],
    ['New York', 'New York City, NY'],
    ['New York, NY', 'New York City, NY'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Winston Salem, NC', 'Winston-Salem, NC'],
    ['München, Bavaria, Germany', 'Munich, Germany'],
    ['Cologne', 'Köln, Germany'],
    ['Lodz', 'Łódź, Poland'],
    ['Cambridge, UK', 'Cambridge, United Kingdom'],
    ['London, Ontario', 'London, ON, Canada'],
    ['Berlin', 'Berlin, Germany'],
    ['서울', 'Seoul, South Korea'],
    ['Harlem', 'Manhattan, NY'],
    ['Allston, MA', 'Boston, MA'],
    ['Westwood, CA', 'Westwood, CA'],
    ['Dinkytown', 'Minneapolis, MN'],
    ['Oakland, Pittsburgh', 'Pittsburgh, PA'],
  ])('%j is %s', async (city, expectedLabel) => {
    expect((await createListing(user, { city })).city).toBe(expectedLabel);
  });

  test.each([
    ['Oakland', 'Oakland, CA'],
    ['Pilsen', 'Pilsen, Czechia'],
    ['Hyde Park, NY', 'Hyde Park, NY'],
  ])('%j is %s, not a bundled neighborhood of that name', async (city, label) => {
    expect(await resolveCity(server.database, city)).toMatchObject({ label });
  });

  test('that several cities share is refused with the choices', async () => {
    const { body } = await postListingIn('Cambridge');
    expect(body.reason).toBe('city_ambiguous');
    expect(body.fields.city).toMatch(/Cambridge, United Kingdom.*Cambridge, MA/);
  });

  test.each(['Nowhereville', 'Google', 'Ann Arbr', 'Ann Arbor, OH', '%', ', ,'])(
    '%j is unknown',
    async (city) => {
      expect((await postListingIn(city)).body.reason).toBe('city_unknown');
    },
  );

  test("that is a city's label resolves to that city", async () => {
    const sample = await server.database.queryRows('SELECT * FROM cities WHERE id % 150 = 0');
    for (const { id, label } of sample) {
      expect(await resolveCity(server.database, label)).toMatchObject({ id, label });
    }
  });
});

describe('place search', () => {
  test.each([
    ['ann ar', 'Ann Arbor, MI'],
    ['sao p', 'São Paulo, Brazil'],
    ['st. lou', 'St. Louis, MO'],
    ['nyc', 'New York City, NY'],
    ['cambridge, mass', 'Cambridge, MA'],
    ['provo, u', 'Provo, UT'],
    ['portland me', 'Portland, ME'],
    ['s', 'Shanghai, China'],
  ])('for %j ranks %s first', async (q, label) => {
    expect((await searchPlaces(q))[0]).toMatchObject({ kind: 'city', label });
  });

  test.each([
    ['mich state', 'Michigan State University'],
    ['univeristy of michigan', 'University of Michigan'],
    ['Harlem', 'Harlem, Manhattan, NY'],
    ['Cambridgeport', 'Cambridgeport, Cambridge, MA'],
    ['cincinatti', 'Cincinnati, OH'],
    ['boston u', 'Boston University'],
    ['bed stuy', 'Bedford-Stuyvesant, Brooklyn, NY'],
    ['capitol hill seattle', 'Capitol Hill, Seattle, WA'],
    ['le marais', 'Le Marais, Paris, France'],
  ])('for %j ranks %s first', async (q, label) => {
    expect((await searchPlaces(q))[0].label).toBe(label);
  });

  // Model-written, before the ranking was.
  const queries = parse(readFileSync(`${import.meta.dirname}/place-queries.csv`), {
    columns: true,
    cast: true,
  });

  test.each(queries)(
    'for $query ranks the intended $kind first',
    async ({ query, kind, ...position }) => {
      const [first] = await searchPlaces(query);
      expect(first.kind).toBe(kind);
      expect(measureDistanceKm(first, position)).toBeLessThan(kind === 'campus' ? 3 : 8);
    },
  );

  test('ranks a whole name above a larger place that it is a prefix of', async () => {
    expect((await searchPlaces('Kent'))[0].label).toBe('Kent, WA');
  });

  test.each([{ city: 'Boston, MA' }, { lat: 42.36, lng: -71.06 }])(
    'near %j ranks the nearer namesake first',
    async (origin) => {
      expect((await searchPlaces('Portland', origin))[0].label).toBe('Portland, ME');
    },
  );

  test('does not find a US city by a former name', async () => {
    expect(JSON.stringify(await searchPlaces('Google'))).not.toContain('Topeka');
  });

  test('offers each of the Cambridges', async () => {
    const labels = (await searchPlaces('Cambridge')).map((place) => place.label);
    expect(labels).toEqual(expect.arrayContaining(['Cambridge, MA', 'Cambridge, United Kingdom']));
  });

  test('finds a ZIP code with its city', async () => {
    expect(await searchPlaces('48104')).toEqual([
      {
        kind: 'zip',
        label: 'Ann Arbor, MI 48104',
        city: 'Ann Arbor, MI',
        lat: 42.2694,
        lng: -83.7282,
      },
    ]);
  });

  test('keeps to the requested kind', async () => {
    expect(await searchPlaces('48104', { kind: 'city' })).toEqual([]);
  });

  test('keeps to the limit', async () => {
    expect(await searchPlaces('san', { limit: 3 })).toHaveLength(3);
  });

  test.each(['', '%', '_', "'", '🏠'])('for %j finds nothing', async (q) => {
    expect(await searchPlaces(q)).toEqual([]);
  });
});

test('each bundled neighborhood is loaded once, within 20 km of its city', async () => {
  const rows = readDataFile('neighborhoods.csv', z.object({ name: z.string(), city: z.string() }));
  const loadedRows = await server.database.queryRows(
    `SELECT place.name, cities.name AS city, place.lat, place.lng, to_json(cities) AS centre
     FROM neighborhoods place JOIN cities ON cities.id = city_ids[1]
     WHERE place.name = ANY ($1)`,
    [rows.map(({ name }) => name)],
  );
  for (const { name, city } of rows) {
    const matches = loadedRows.filter(
      (row) => row.name === name && row.city === city && measureDistanceKm(row, row.centre) < 20,
    );
    expect(matches, `${name}, ${city}`).toHaveLength(1);
  }
});

test('a position on the edge of a large city belongs to that city, not to a suburb', async () => {
  const city = await user.get('/places/nearest?lat=30.4&lng=-97.72');
  expect(city.label).toBe('Austin, TX');
});

describe('the campus import', () => {
  const huron = 'COLLEGE OF HURON-ANN ARBOR,ANN ARBOR,MI,42.277,-83.738';
  const bayou = 'Bayou Bend University,Houston,TX,29.717,-95.402';

  function importRows(...rows) {
    const text = ['name,city,state,latitude,longitude', ...rows].join('\n');
    const records = parseCampusCsv(Buffer.from(text));
    return server.database.runTransaction((transaction) => importCampuses(transaction, records));
  }

  test.each(['college of hur', 'Huron Ann Arbor', 'CH Ann Arbor', 'CHAA'])(
    'makes %j find the campus',
    async (q) => {
      await importRows(huron);
      expect(await searchPlaces(q)).toContainEqual({
        kind: 'campus',
        label: 'College of Huron-Ann Arbor',
        city: 'Ann Arbor, MI',
        lat: 42.277,
        lng: -83.738,
      });
    },
  );

  test('merges a repeated campus however it is spelled', async () => {
    await importRows(huron);
    const respelled = 'College of Huron (Ann Arbor),Ann Arbor,Michigan,42.277,-83.738';
    expect(await importRows(respelled, huron)).toMatchObject({ addedCount: 0 });
  });

  test.each([
    'UNIVERSITY OF MICHIGAN-ANN ARBOR,ANN ARBOR,MI,42.277,-83.738',
    'OHIO STATE UNIVERSITY-MAIN CAMPUS,COLUMBUS,OH,40,-83.01',
    'CUNY HUNTER COLLEGE,NEW YORK,NY,40.77,-73.96',
  ])('does not double the bundled campus %j', async (row) => {
    expect(await importRows(row)).toMatchObject({ addedCount: 0 });
  });

  test('adds a branch of a bundled campus', async () => {
    const branch = 'UNIVERSITY OF HOUSTON-CLEAR LAKE,HOUSTON,TX,29.58,-95.1';
    expect(await importRows(branch)).toMatchObject({ addedCount: 1 });
  });

  test('refuses a longitude that lost its minus sign', async () => {
    await expect(importRows(bayou.replace('-95', '95'))).rejects.toThrow('Line 2: the position');
  });

  test('loads nothing when a later row is invalid', async () => {
    await expect(importRows(bayou, huron.replace('-83', '83'))).rejects.toThrow();
    expect(await searchPlaces('bayou bend university')).toEqual([]);
  });
});
