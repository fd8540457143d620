import {
  findTermsProblem,
  offerSchema,
  type Booking,
  type BookingTerms,
} from '@semestay/contract/bookings';
import { calendarDateSchema, formatAmountInput, typedAmountSchema } from '@semestay/contract/core';
import { z } from 'zod';

/** The amounts hold the text of their fields until they are parsed. */
export type ChangeFormInput = Record<keyof BookingTerms, string>;

export const typedAmountsSchema = z.object({
  rentCents: typedAmountSchema.pipe(offerSchema.shape.rentCents.unwrap()),
  depositCents: typedAmountSchema,
});

export function toFormInput({
  startDate,
  endDate,
  rentCents,
  depositCents,
}: BookingTerms): ChangeFormInput {
  return {
    startDate,
    endDate,
    rentCents: formatAmountInput(rentCents),
    depositCents: formatAmountInput(depositCents),
  };
}

export function createChangeFormSchema(booking: Booking): z.ZodType<BookingTerms, ChangeFormInput> {
  return typedAmountsSchema
    .extend({ startDate: calendarDateSchema, endDate: calendarDateSchema })
    .superRefine((terms, context) => {
      const problem = findTermsProblem(booking, terms, booking.today);
      if (problem)
        context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    });
}
