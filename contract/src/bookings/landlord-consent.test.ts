import { expect, test } from 'vitest';
import { getConsentStatus } from './landlord-consent';

const stay = { startDate: '2027-05-15', endDate: '2027-08-20' };
const approval = { ...stay, outcome: 'approved' };
const decline = { ...stay, outcome: 'declined' };

test.each([
  ['owner', 'not_needed'],
  ['not_required', 'not_needed'],
  ['granted', 'stated'],
  ['pending', 'missing'],
  ['not_stated', 'missing'],
])('without an answer, the statement %s gives %s', (statement, status) => {
  expect(getConsentStatus(statement, [], stay)).toBe(status);
});

test.each([
  [{}, 'approved'],
  [{ startDate: '2027-05-20', endDate: '2027-08-01' }, 'approved'],
  [{ endDate: '2027-08-21' }, 'outdated'],
  [{ startDate: '2027-05-14' }, 'outdated'],
])('an approval followed by the change %o gives %s', (change, status) => {
  expect(getConsentStatus('pending', [approval], { ...stay, ...change })).toBe(status);
});

test('a decline outranks the statement and an earlier approval', () => {
  expect(getConsentStatus('granted', [approval, decline], stay)).toBe('declined');
});

test('an approval outranks an earlier decline', () => {
  expect(getConsentStatus('pending', [decline, approval], stay)).toBe('approved');
});
