import { expect, test } from 'vitest';
import { resolveSchoolName } from './resolve-school-name';

test.each([
  ['sam@umich.edu', 'University of Michigan'],
  ['sam@cs.ox.ac.uk', 'University of Oxford'],
  ['sam@mail.utoronto.ca', 'University of Toronto'],
])('names the school of %s', async (email, expected) => {
  expect(await resolveSchoolName(email)).toBe(expected);
});

test('names an unlisted .edu school by its registered domain', async () => {
  expect(await resolveSchoolName('sam@harvard.example.edu')).toBe('example.edu');
});

test.each([
  'sam@gmail.com',
  'sam@umich.edu.example.com',
  'umich.edu@example.com',
  'sam@free.edu.tf',
  'sam@australia.edu',
])('refuses %s', async (email) => {
  await expect(resolveSchoolName(email)).rejects.toMatchObject({
    refusal: { reason: 'unknown_school' },
  });
});
