import { z } from 'zod';
import { emailSchema } from '../accounts';
import { calendarDateSchema, createTextSchema, defineEndpoint } from '../core';

export const payerLinkSchema = z.object({
  /** Who has agreed to cover later rent, and how much of it is left. */
  rentCover: z.object({ payerName: z.string(), remainingCents: z.int() }).nullable(),
});

export const payerDetailsSchema = z.object({
  name: createTextSchema({ maxLength: 80, requiredMessage: 'Enter your name.' }).transform((name) =>
    name.replace(/\s+/g, ' '),
  ),
  email: emailSchema,
});

const formCentsSchema = z.coerce.number().int().min(1);

const payerFormSchema = z.object({
  intent: z.enum(['add_card', 'pay', 'cover_rent', 'stop_cover']),
  /** `add_card` checks these two with `payerDetailsSchema`, so that the page can show the errors. */
  name: z.string().default(''),
  email: z.string().default(''),
  /** The payment and the later rent that the page showed. */
  dueDate: calendarDateSchema.optional(),
  amountCents: formCentsSchema.optional(),
  coverCents: formCentsSchema.optional(),
});
export type PayerForm = z.infer<typeof payerFormSchema>;

const tokenQuerySchema = z.object({ token: z.string().default('') });

export const payerLinkEndpoints = {
  createPayerLink: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/payer-link',
    summary: 'A link with which someone else can pay for the tenant. It is the same until revoked',
    access: 'user',
    response: z.object({ url: z.string() }),
  }),
  revokePayerLink: defineEndpoint({
    method: 'delete',
    path: '/bookings/:id/payer-link',
    summary: 'Revoke the link, and stop automatic charges to its payer',
    access: 'user',
  }),
  getPayerPage: defineEndpoint({
    method: 'get',
    path: '/pay',
    summary: 'The HTML page of a payer link. It starts no payment',
    access: 'public',
    query: tokenQuerySchema,
  }),
  submitPayerForm: defineEndpoint({
    method: 'post',
    path: '/pay',
    summary: "Handles a form of the payer's page, and answers with an HTML page",
    access: 'public',
    query: tokenQuerySchema,
    body: payerFormSchema,
    acceptsForm: true,
  }),
};
