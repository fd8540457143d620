import {
  bookingRefusals,
  deductionSchema,
  sumAmounts,
  type Deduction,
} from '@semestay/contract/bookings';
import { typedAmountSchema } from '@semestay/contract/core';
import { z } from 'zod';

export interface DepositFormInput {
  /** `amountCents` holds the text of the amount field until it is parsed. */
  deductions: { description: string; amountCents: string }[];
}

export interface DepositFormOutput {
  deductions: Deduction[];
}

const typedDeductionSchema = deductionSchema.extend({
  amountCents: typedAmountSchema.pipe(deductionSchema.shape.amountCents),
});

export function createDepositFormSchema(
  depositCents: number,
): z.ZodType<DepositFormOutput, DepositFormInput> {
  return z
    .object({ deductions: z.array(typedDeductionSchema) })
    .superRefine(({ deductions }, context) => {
      if (sumAmounts(deductions) > depositCents) {
        context.addIssue({
          code: 'custom',
          path: ['deductions', deductions.length - 1, 'amountCents'],
          message: bookingRefusals.deductionsTooHigh.message,
        });
      }
    });
}
