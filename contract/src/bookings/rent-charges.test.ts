import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays } from '../core';
import { listRentCharges, listScheduledRent, planUnpaidRent } from './rent-charges';
import { getFirstPaymentCents, sumRent, type BookingTerms } from './rent-schedule';

const minimumChargeCents = 50;

const termsArbitrary = fc.record({
  startDate: fc.constant('2027-04-01'),
  endDate: fc.nat(150).map((dayCount) => addCalendarDays('2027-04-30', dayCount)),
  rentCents: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 20_00 })),
  depositCents: fc.nat(60),
});

const getTotalCents = (terms: BookingTerms) => sumRent(terms) + terms.depositCents;

function listChargeAmounts(terms: BookingTerms) {
  const plan = planUnpaidRent(terms, minimumChargeCents);
  const charges = listRentCharges({
    ...plan,
    state: 'signed',
    stayEndedAt: null,
    minimumChargeCents,
  });
  return [getFirstPaymentCents(plan), ...charges.map(({ amountCents }) => amountCents)];
}

test("the charges add up to the stay's rent and deposit", () => {
  const property = fc.property(termsArbitrary, (terms) => {
    expect(listChargeAmounts(terms).reduce((sum, cents) => sum + cents)).toBe(getTotalCents(terms));
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

test('no charge is below the minimum unless the whole stay is', () => {
  const property = fc.property(termsArbitrary, (terms) => {
    expect(Math.min(...listChargeAmounts(terms))).toBeGreaterThanOrEqual(
      Math.min(minimumChargeCents, getTotalCents(terms)),
    );
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

test('the schedule shows the rent of each charge', () => {
  const property = fc.property(termsArbitrary, (terms) => {
    const plan = { ...planUnpaidRent(terms, minimumChargeCents), minimumChargeCents };
    const amounts = listScheduledRent(plan).map(
      ({ amountCents }, index) => amountCents + (index === 0 ? terms.depositCents : 0),
    );
    expect(amounts).toEqual(listChargeAmounts(terms));
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

test('a deposit that lifts the first payment to the minimum leaves later rent alone', () => {
  const terms = { startDate: '2027-04-01', endDate: '2027-06-30', rentCents: 30, depositCents: 20 };
  expect(listChargeAmounts(terms)).toEqual([50, 60]);
});
