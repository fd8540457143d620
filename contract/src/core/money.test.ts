import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from './limits';
import { formatAmountInput, formatMoney } from './format-money';
import { typedAmountSchema } from './money';

test.each([
  ['950', 95000],
  ['950.00', 95000],
  ['$950', 95000],
  [' 950 ', 95000],
  ['950 USD', 95000],
  ['９５０', 95000],
  ['٩٥٠', 95000],
  ['۱٬۲۵۰٫۵', 125050],
  ['९५०', 95000],
  ['1,250', 125000],
  ['1,250.00', 125000],
  ['1.250,00', 125000],
  ['1\u00a0250', 125000],
  ['1024.10', 102410],
  ['950,5', 95050],
  ['100,000.00', 10000000],
])('parses the typed amount %j to %i cents', (typed, expectedCents) => {
  expect(typedAmountSchema.parse(typed)).toBe(expectedCents);
});

test.each([
  ['1.250', 'comma for thousands'],
  ['950.999', 'two decimals'],
  ['-5', 'negative'],
  ['9e2', 'digits only'],
  ['', 'Enter an amount'],
  ['100,000.01', '$100,000.00'],
])('refuses the typed amount %j and names the cause', (typed, expectedCause) => {
  expect(typedAmountSchema.safeParse(typed).error.issues[0].message).toContain(expectedCause);
});

test.each([formatMoney, formatAmountInput])(
  'parses the output of %o to the same cents',
  (format) => {
    fc.assert(
      fc.property(fc.nat(limits.amountCents), (cents) => {
        expect(typedAmountSchema.parse(format(cents))).toBe(cents);
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
