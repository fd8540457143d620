import { z } from 'zod';
import { createTextSchema } from '../core';
import { isClosedState, type BookingState } from './transitions';

export const arrivalInstructionsSchema = z.object({
  keys: z.string(),
  door: z.string(),
  wifi: z.string(),
  contact: z.string(),
});
export type ArrivalInstructions = z.infer<typeof arrivalInstructionsSchema>;

const instructionSchema = createTextSchema({ maxLength: 1000 }).default('');

export const arrivalInstructionsInputSchema = z
  .object({
    keys: instructionSchema,
    door: instructionSchema,
    wifi: instructionSchema,
    contact: instructionSchema,
  })
  .refine((instructions) => Object.values(instructions).some(Boolean), {
    path: ['keys'],
    error: 'Fill in at least one of these.',
  });

/** Whether the provider may ask the landlord and write arrival instructions. */
export function isAcceptedAndLive(booking: {
  state: BookingState;
  stayEndedAt: string | null;
}): boolean {
  const { state, stayEndedAt } = booking;
  return state !== 'requested' && !isClosedState(state) && stayEndedAt === null;
}
