import { expect, test } from 'vitest';
import { describeLocation } from './listing-wording';

test.each([
  [null, 'Huron College', 'In Ann Arbor'],
  [0, 'Huron College', 'Under 0.5 mi from Huron College'],
  [2, undefined, '2.0 mi from central Ann Arbor'],
  [1134.6, 'Austin, TX 78705', '1,135 mi from Austin, TX 78705'],
])('describes %s miles from %s as "%s"', (distanceMiles, originLabel, expectedText) => {
  expect(describeLocation({ distanceMiles, city: 'Ann Arbor, MI' }, originLabel)).toBe(
    expectedText,
  );
});
