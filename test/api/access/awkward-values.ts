import fc from 'fast-check';

const UNKNOWN_ID = '3f2b8c1e-9d4a-4e6b-8a7c-1b2c3d4e5f60';

const awkwardTexts = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '🏠'.repeat(30),
  '\u202Eشقة',
  'İß',
  '%',
  '_',
  '\\',
  '{',
  ',',
  '\u0301',
  "'; DROP TABLE users; --",
  '<script>alert(1)</script>',
  'a\r\nBcc: x@example.com',
  '=1+1',
  '__proto__',
  'constructor',
  'NaN',
  'Infinity',
  'x'.repeat(3000),
  UNKNOWN_ID,
  UNKNOWN_ID.toUpperCase(),
  `/media/${UNKNOWN_ID}`,
  '0000-01-01',
  '2000-01-01',
  '2027-02-30',
  '2199-12-31',
  '9999-12-31',
  '2027-05-15T00:00:00Z',
];

const extremeNumbers = [
  0,
  -1,
  0.5,
  90,
  -180,
  1e-320,
  32768,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
];

const scalar = fc.constantFrom(...awkwardTexts, ...extremeNumbers, null, true, false);

const forgedCursor = fc
  .oneof(
    scalar,
    fc.array(scalar, { maxLength: 3 }),
    fc.array(scalar, { maxLength: 3 }).map((key) => [...key, UNKNOWN_ID]),
  )
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const deeplyNestedArray = JSON.parse('['.repeat(500) + ']'.repeat(500));

/** Wrong types, extreme values and awkward text. */
const awkwardValue = fc.oneof(
  { weight: 8, arbitrary: scalar },
  fc.array(scalar, { maxLength: 8 }),
  fc.array(fc.record({ description: scalar, amountCents: scalar }), { maxLength: 2 }),
  fc.record({ lat: scalar, lng: scalar }),
  fc.constantFrom(undefined, deeplyNestedArray),
);

/** Replaces one of `fieldNames` with an awkward value. */
export function createMutationArbitrary(fieldNames: string[]) {
  return fc
    .constantFrom(...fieldNames)
    .chain((name) => fc.record({ [name]: name === 'cursor' ? forgedCursor : awkwardValue }));
}

export const awkwardPathIds = ['1', '%00', '%E0%A4%A', 'null', UNKNOWN_ID];
