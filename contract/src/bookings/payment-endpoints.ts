import { z } from 'zod';
import { defineEndpoint } from '../core';
import { savedInstrumentSchema } from './payments';
import { bookingSchema } from './records';
import { instrumentSetupSchema, vendorPageEndpoints } from './vendor-pages';

const instrumentRead = { method: 'get', access: 'user', response: savedInstrumentSchema } as const;
const instrumentSetup = {
  method: 'post',
  access: 'user',
  body: instrumentSetupSchema,
  response: z.object({ url: z.string() }),
} as const;

export const paymentEndpoints = {
  getPaymentMethod: defineEndpoint({
    ...instrumentRead,
    path: '/me/payment-method',
    summary: 'The card or wallet that the caller is charged on',
  }),
  setUpPaymentMethod: defineEndpoint({
    ...instrumentSetup,
    path: '/me/payment-method/setup',
    summary: "The processor's page that adds or replaces a card or wallet",
  }),
  getPayoutAccount: defineEndpoint({
    ...instrumentRead,
    path: '/me/payout-account',
    summary: "The account that receives the caller's payouts",
  }),
  setUpPayoutAccount: defineEndpoint({
    ...instrumentSetup,
    path: '/me/payout-account/setup',
    summary: "The processor's page that adds or replaces a payout account",
  }),
  checkPayment: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/charge/check',
    summary: "Ask the processor now about the booking's payments in progress",
    access: 'user',
    response: bookingSchema,
  }),
  cancelPayment: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/charge/cancel',
    summary: 'Cancel a charge that waits for approval',
    access: 'user',
    response: bookingSchema,
  }),
  receiveProcessorEvents: defineEndpoint({
    method: 'post',
    path: '/processor/events',
    summary: "The processor's signed events, in its own format",
    access: 'public',
  }),
  ...vendorPageEndpoints,
};
