import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays } from '../core';
import { planRentPeriods } from './rent-periods';
import { buildRentSchedule, sumAmounts } from './rent-schedule';

const terms = { startDate: '2027-05-15', endDate: '2027-08-20', rentCents: 950_00 };
const extendedTerms = { ...terms, endDate: '2027-09-03' };
const payAll = (periods) => periods.map((period) => ({ ...period, status: 'paid' }));

test('an unpaid part-month grows with an extension', () => {
  expect(planRentPeriods(extendedTerms, planRentPeriods(terms)).slice(3)).toMatchObject([
    { dueDate: '2027-08-15', endDate: '2027-09-03', amountCents: 612_90, status: 'due' },
  ]);
});

test('a paid part-month keeps its amount, and the extension is a period of its own', () => {
  expect(planRentPeriods(extendedTerms, payAll(planRentPeriods(terms))).slice(3)).toMatchObject([
    { dueDate: '2027-08-15', endDate: '2027-08-20', amountCents: 183_87, status: 'paid' },
    { dueDate: '2027-08-21', endDate: '2027-09-03', amountCents: 429_03, status: 'due' },
  ]);
});

test('repeated extensions leave paid periods alone and cost as much as one long stay', () => {
  const dayCounts = fc.array(fc.integer({ min: 1, max: 45 }), { maxLength: 6 });
  const property = fc.property(
    dayCounts,
    fc.integer({ min: 1, max: 5000_00 }),
    (counts, rentCents) => {
      const stay = { ...terms, rentCents };
      let periods = payAll(planRentPeriods(stay));
      for (const dayCount of counts) {
        stay.endDate = addCalendarDays(stay.endDate, dayCount);
        const extendedPeriods = planRentPeriods(stay, periods);
        expect(extendedPeriods.slice(0, periods.length)).toEqual(periods);
        periods = payAll(extendedPeriods);
      }
      expect(sumAmounts(periods)).toBe(sumAmounts(buildRentSchedule(stay)));
    },
  );
  fc.assert(property, { seed: 2027 });
});
