import { expect, test } from 'vitest';
import { describeLocation, describeMove } from './listing-wording';

const listing = {
  city: 'Ann Arbor, MI',
  zip: '48104',
  neighborhood: null,
  positionSource: 'device',
  areaRadiusMiles: null,
};
const campus = { city: 'Ann Arbor, MI', originLabel: 'Huron College' };

test.each([
  [{ distanceMiles: null }, 'In Ann Arbor'],
  [{ distanceMiles: null, neighborhood: 'Kerrytown' }, 'In Kerrytown, Ann Arbor'],
  [{ distanceMiles: 0 }, 'Under 0.5 mi from Huron College'],
  [{ distanceMiles: 1.2, neighborhood: 'Kerrytown' }, 'Kerrytown, 1.2 mi from Huron College'],
  [{ distanceMiles: 1134.6, city: 'Austin, TX' }, 'Austin, 1,135 mi from Huron College'],
  [
    { distanceMiles: 2, positionSource: 'zip', areaRadiusMiles: 1 },
    'ZIP 48104 area, about 1 to 3 mi from Huron College',
  ],
  [
    { distanceMiles: 0.7, positionSource: 'zip', areaRadiusMiles: 2.2 },
    'ZIP 48104 area, up to about 3 mi from Huron College',
  ],
  [
    {
      distanceMiles: 3.4,
      positionSource: 'neighborhood',
      neighborhood: 'Bryant',
      areaRadiusMiles: 1,
    },
    'Bryant area, about 2 to 5 mi from Huron College',
  ],
])('describes %j as "%s"', (fields, expectedText) => {
  expect(describeLocation({ ...listing, ...fields }, campus)).toBe(expectedText);
});

test('names the searched city as the origin, not the city of the listing', () => {
  expect(describeLocation({ ...listing, distanceMiles: 7 }, { city: 'Ypsilanti, MI' })).toBe(
    'Ann Arbor, 7.0 mi from central Ypsilanti',
  );
});

test('ends on the distance without hasOrigin', () => {
  const nearListing = { ...listing, neighborhood: 'Kerrytown', distanceMiles: 1.2 };
  expect(describeLocation(nearListing, campus, { hasOrigin: false })).toBe('Kerrytown, 1.2 mi');
});

test.each([
  [2.8, null, null, 'about 3 mi apart'],
  [0, null, 1, 'about 1 mi apart'],
  [2.8, null, 1.5, 'about 3 mi apart, maybe up to 4'],
  [0, 2.2, 2.2, 'about 2 mi apart, maybe up to 4'],
])(
  'describes %d miles between areas of radius %s and %s',
  (distanceMiles, firstRadius, secondRadius, expected) => {
    const offer = {
      first: { listing: { areaRadiusMiles: firstRadius } },
      second: { listing: { areaRadiusMiles: secondRadius } },
      distanceMiles,
    };
    expect(describeMove(offer)).toBe(expected);
  },
);
