import { z } from 'zod';
import { addCalendarDays, defineEndpoint } from '../core';
import { bookingRequestSchema } from './inputs';
import { bookingSchema } from './records';

const splitStayRequestSchema = z
  .object({ first: bookingRequestSchema, second: bookingRequestSchema })
  .refine(({ first, second }) => first.listingId !== second.listingId, {
    path: ['second', 'listingId'],
    error: 'Choose two different places.',
  })
  .refine(({ first, second }) => second.startDate === addCalendarDays(first.endDate, 1), {
    path: ['second', 'startDate'],
    error: 'The second stay must start the day after the first ends.',
  });
export type SplitStayRequest = z.infer<typeof splitStayRequestSchema>;

const splitStaySchema = z.object({ first: bookingSchema, second: bookingSchema });
export type SplitStay = z.infer<typeof splitStaySchema>;

export const splitStayEndpoints = {
  requestSplitStay: defineEndpoint({
    method: 'post',
    path: '/split-stays',
    summary: 'Requests two sublets back to back: both, or neither',
    access: 'user',
    body: splitStayRequestSchema,
    response: splitStaySchema,
  }),
};
