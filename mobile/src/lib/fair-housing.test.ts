import { expect, test } from 'vitest';
import { findDiscriminatoryPhrase } from './fair-housing';

test.each([
  ['Quiet house, NO  KIDS please', 'NO KIDS'],
  ['Christians preferred', 'Christians preferred'],
  ['Sorry, no international students.', 'no international students'],
  ['Adults only building', 'Adults only'],
  ['No pets and no service animals', 'no service animals'],
])('finds the preference in %j', (text, expectedPhrase) => {
  expect(findDiscriminatoryPhrase(text)).toBe(expectedPhrase);
});

test.each([
  'No smoking, no pets, no parties',
  'Third floor with no wheelchair access',
  'Next to the only Indian restaurant in town',
  'Only white walls, please do not paint',
])('accepts %j', (text) => {
  expect(findDiscriminatoryPhrase(text)).toBeUndefined();
});
