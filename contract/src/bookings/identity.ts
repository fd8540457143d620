import { z } from 'zod';
import { defineEndpoint } from '../core';
import { vendorPageRequestSchema } from './vendor-pages';

export const identityResultSchema = z.object({
  status: z.enum(['none', 'pending', 'verified', 'failed']),
});
export type IdentityResult = z.infer<typeof identityResultSchema>;
export type IdentityStatus = IdentityResult['status'];

const identityStartSchema = vendorPageRequestSchema.extend({
  /** The user agreed to the check in the app. The time is recorded. */
  consent: z.literal(true, 'Agree to the identity check to continue.').optional(),
});
export type IdentityStart = z.infer<typeof identityStartSchema>;

const startedIdentityCheckSchema = identityResultSchema.extend({
  /** The verifier's page, while the check waits for the user. Given only with `consent`. */
  url: z.string().optional(),
});
export type StartedIdentityCheck = z.infer<typeof startedIdentityCheckSchema>;

export const identityEndpoints = {
  startIdentityCheck: defineEndpoint({
    method: 'post',
    path: '/identity/start',
    summary: 'Start an identity check, or continue the pending one',
    access: 'user',
    body: identityStartSchema,
    response: startedIdentityCheckSchema,
  }),
  getIdentityStatus: defineEndpoint({
    method: 'get',
    path: '/identity/status',
    summary: 'The status of the identity check',
    access: 'user',
    response: identityResultSchema,
  }),
  cancelIdentityCheck: defineEndpoint({
    method: 'post',
    path: '/identity/cancel',
    summary: 'Discard the pending check, so that a new one can start',
    access: 'user',
    response: identityResultSchema,
  }),
};
