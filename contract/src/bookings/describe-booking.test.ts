import { describe, expect, test } from 'vitest';
import { requestFacts } from '../../../test/support/booking-facts';
import type { BookingFacts } from './booking-facts';
import { describeBooking } from './describe-booking';
import { bookingRoles, bookingStates, type BookingRole } from './transitions';

const BEFORE_START = '2027-05-15T03:59:59Z';
const AT_START = '2027-05-15T04:00:00Z';

function describeWith(
  facts: Partial<BookingFacts>,
  role: BookingRole = 'tenant',
  now = BEFORE_START,
) {
  return describeBooking({ ...requestFacts, ...facts }, role, new Date(now));
}

test.each(bookingStates)('the wording of %s is not its raw name', (state) => {
  for (const role of bookingRoles) {
    const { label, sentence } = describeWith({ state }, role).status;
    expect(label.toLowerCase()).not.toBe(state);
    expect(`${label} ${sentence}`).not.toMatch(/_|undefined|null/);
  }
});

test.each([
  [{}, 'tenant', null],
  [{}, 'provider', 'accept'],
  [{ proposal: { kind: 'change', proposedBy: 'tenant' } }, 'provider', 'answer_proposal'],
  [{ proposal: { kind: 'change', proposedBy: 'provider' } }, 'provider', null],
  [{ state: 'accepted' }, 'provider', 'send_agreement'],
  [{ state: 'accepted', hasAgreement: true }, 'tenant', 'sign'],
  [{ state: 'accepted', hasAgreement: true, hasTenantSigned: true }, 'tenant', null],
  [{ state: 'signed' }, 'tenant', 'pay'],
  [{ state: 'disputed' }, 'provider', 'reply_to_dispute'],
  [{ state: 'released', heldPayoutReason: 'identity' }, 'provider', 'verify_identity'],
  [{ state: 'released', heldPayoutReason: 'account' }, 'provider', 'add_payout_account'],
  [
    { state: 'released', proposal: { kind: 'early_end', proposedBy: 'tenant' } },
    'provider',
    'agree_to_end',
  ],
  [{ state: 'released', proposal: { kind: 'early_end', proposedBy: 'tenant' } }, 'tenant', null],
] as const)('with %j, the main action of the %s is %s', (facts, role, expected) => {
  expect(describeWith(facts, role).mainAction).toBe(expected);
});

describe('in escrow', () => {
  test('the tenant can cancel for a full refund until the start date', () => {
    expect(describeWith({ state: 'paid_escrow' }, 'tenant', BEFORE_START)).toMatchObject({
      mainAction: null,
      cancellationRefundCents: 1450_00,
    });
  });

  test('from midnight in the listing zone, the tenant confirms instead', () => {
    expect(describeWith({ state: 'paid_escrow' }, 'tenant', AT_START)).toMatchObject({
      mainAction: 'confirm_move_in',
      cancellationRefundCents: null,
    });
  });

  test('the provider can still cancel after the start', () => {
    expect(describeWith({ state: 'paid_escrow' }, 'provider', AT_START).actions).toContain(
      'cancel',
    );
  });
});

test.each([
  ['a request is 7 days', {}, '2027-04-08T15:00:00.000Z'],
  ['signing is 72 hours', { state: 'accepted' }, '2027-04-04T15:00:00.000Z'],
  [
    'paying is the end of the start date when that is sooner',
    { state: 'signed', startDate: '2027-04-02' },
    '2027-04-03T04:00:00.000Z',
  ],
  [
    'a dispute is 72 elapsed hours, also when the clocks change',
    { state: 'paid_escrow', startDate: '2027-11-06' },
    '2027-11-09T04:00:00.000Z',
  ],
  [
    'the deposit is day 14 after the last day',
    { state: 'released', stayEndedAt: '2027-08-21T04:00:00.000Z', depositStatus: 'due' },
    '2027-09-03T04:00:00.000Z',
  ],
  [
    'the deposit counts from an early end that came after the last paid day',
    {
      state: 'cancelled',
      endDate: '2027-06-14',
      stayEndedAt: '2027-07-10T16:00:00.000Z',
      depositStatus: 'due',
    },
    '2027-07-23T04:00:00.000Z',
  ],
] as const)('the deadline for %s', (_name, facts, expected) => {
  expect(describeWith(facts).deadline?.at).toBe(expected);
});

test('a release without a confirmation does not say that the tenant moved in', () => {
  expect(describeWith({ state: 'released' }).status.sentence).not.toContain('moved in');
});

test('a cancellation names a refund that is on its way', () => {
  const refund = { owedCents: 1450_00, sentCents: 0 };
  expect(describeWith({ state: 'cancelled', closureCause: 'tenant', refund }).status.sentence).toBe(
    'You cancelled. A refund of $1,450.00 is on its way to you.',
  );
});
