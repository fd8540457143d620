import { z } from 'zod';
import { emailSchema } from '../accounts';
import { defineEndpoint, type RefusalDefinitions } from '../core';
import { arrivalInstructionsInputSchema } from './arrival-instructions';
import { landlordOutcomeSchema } from './landlord-consent';
import { bookingSchema } from './records';

export const landlordRequestSchema = z.object({ email: emailSchema });

const linkQuerySchema = z.object({ token: z.string().default('') });

export const moveInEndpoints = {
  askLandlord: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/landlord-consent',
    summary: 'The provider mails the landlord a link to approve or decline the sublease',
    access: 'user',
    body: landlordRequestSchema,
    response: bookingSchema,
  }),
  getLandlordPage: defineEndpoint({
    method: 'get',
    path: '/landlord',
    summary: "The HTML page of a landlord's link. It changes nothing",
    access: 'public',
    query: linkQuerySchema,
  }),
  answerLandlordRequest: defineEndpoint({
    method: 'post',
    path: '/landlord',
    summary: "Records the landlord's answer, and answers with an HTML page",
    access: 'public',
    query: linkQuerySchema,
    body: z.object({
      outcome: landlordOutcomeSchema,
      typedName: z.string().default(''),
      /** The page's digest of the sublease that it showed. */
      digest: z.string().optional(),
    }),
    acceptsForm: true,
  }),
  saveArrivalInstructions: defineEndpoint({
    method: 'put',
    path: '/bookings/:id/arrival-instructions',
    summary: 'The provider writes what the tenant needs to get in',
    access: 'user',
    body: arrivalInstructionsInputSchema,
    response: bookingSchema,
  }),
};

export const moveInRefusals = {
  ownEmail: {
    status: 400,
    reason: 'own_email',
    message: 'That is your own address. Enter your landlord’s.',
  },
} as const satisfies RefusalDefinitions;
