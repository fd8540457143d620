import { z } from 'zod';
import { defineEndpoint } from '../core';

const clientSchema = z.enum(['phone', 'web']);
export type Client = z.infer<typeof clientSchema>;

/** The body of a request that may lead to the processor's or the verifier's page. */
export const vendorPageRequestSchema = z.object({
  /** The build of the app to which that page returns. The default is `phone`. */
  client: clientSchema.optional(),
});
export type VendorPageRequest = z.infer<typeof vendorPageRequestSchema>;

export const vendorPageEndpoints = {
  getReturnPage: defineEndpoint({
    method: 'get',
    path: '/return',
    summary: "An HTML page that leads from a vendor's page back to the phone app",
    access: 'public',
    query: z.object({ path: z.string().regex(/^(\/[\w-]+){1,4}$/, 'This link is incomplete.') }),
  }),
};
