import { expect, test } from 'vitest';
import { buildCities } from './build-cities';

const position = { lat: 50.45, lng: 30.52, countryCode: 'UA', timeZone: 'Europe/Kyiv' };
const town = {
  ...position,
  id: 1,
  name: 'Kyiv',
  asciiName: 'Kyiv',
  alternateNames: '',
  featureCode: 'PPLC',
  admin1: '12',
  admin2: '',
  population: 2_800_000,
};
const storedCity = {
  ...position,
  id: 1,
  name: 'Kiev',
  label: 'Kiev, Ukraine',
  regionCode: null,
  population: 2_000_000,
};

test('a renamed city keeps its label and is found by both names', () => {
  expect(buildCities([town], [{ ...storedCity }])).toMatchObject([
    {
      city: { label: 'Kiev, Ukraine', population: 2_800_000 },
      primaryNames: ['Kiev', 'Kyiv', 'Kyiv'],
    },
  ]);
});

test('a city that left the data stays, and is found by its label', () => {
  expect(buildCities([], [storedCity])).toMatchObject([
    { city: storedCity, alternateNames: ['Kiev, Ukraine'] },
  ]);
});

test('a new city does not take the label of a stored one', () => {
  const namesake = { ...town, id: 2, name: 'Kiev', population: 3000 };
  const labels = buildCities([town, namesake], [{ ...storedCity }]).map(({ city }) => city.label);
  expect(labels).toEqual(['Kiev, Ukraine', 'Kiev (near Kyiv), Ukraine']);
});
