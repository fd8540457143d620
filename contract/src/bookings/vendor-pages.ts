import { z } from 'zod';
import { defineEndpoint } from '../core';

const clientSchema = z.enum(['phone', 'web']);
export type Client = z.infer<typeof clientSchema>;

/** The body of a request that may lead to the processor's or the verifier's page. */
export const vendorPageRequestSchema = z.object({
  /** The build of the app to which that page returns. The default is `phone`. */
  client: clientSchema.optional(),
});

const routePathSchema = z.string().regex(/^(\/[\w-]{1,40}){1,4}$/, 'Name a screen of the app.');

export const instrumentSetupSchema = vendorPageRequestSchema.extend({
  /** The app's route to return to. */
  returnPath: routePathSchema.optional(),
});
export type InstrumentSetup = z.infer<typeof instrumentSetupSchema>;

export const vendorPageEndpoints = {
  getReturnPage: defineEndpoint({
    method: 'get',
    path: '/return',
    summary: "An HTML page that leads from a vendor's page back to the phone app",
    access: 'public',
    query: z.object({ path: routePathSchema }),
  }),
};
