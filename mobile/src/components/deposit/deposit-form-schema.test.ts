import { expect, test } from 'vitest';
import { createDepositFormSchema } from './deposit-form-schema';

function parseAmounts(...typedAmounts: string[]) {
  const deductions = typedAmounts.map((amountCents) => ({ description: 'Repair', amountCents }));
  return createDepositFormSchema(500_00).safeParse({ deductions });
}

test('accepts deductions that add up to exactly the deposit', () => {
  expect(parseAmounts('$499.50', '0,5').data?.deductions).toMatchObject([
    { amountCents: 499_50 },
    { amountCents: 50 },
  ]);
});

test('reports a total above the deposit at the last amount', () => {
  expect(parseAmounts('500', '0.01').error?.issues).toMatchObject([
    {
      path: ['deductions', 1, 'amountCents'],
      message: 'Deductions cannot add up to more than the deposit.',
    },
  ]);
});

test('reports an unparseable amount at its own field only', () => {
  expect(parseAmounts('9e2', '20').error?.issues).toMatchObject([
    { path: ['deductions', 0, 'amountCents'] },
  ]);
});
