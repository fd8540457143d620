import { z } from 'zod';
import { defineEndpoint } from '../core';

export const operationsEndpoints = {
  getHealth: defineEndpoint({
    method: 'get',
    path: '/health',
    skipsCallerQueue: true,
    summary: 'Answers 200 once the server is ready to serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineEndpoint({
    method: 'get',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI 3.1 document',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
  getHelpPage: defineEndpoint({
    method: 'get',
    path: '/help',
    summary: 'The Help page, as HTML',
    access: 'public',
  }),
  getTermsPage: defineEndpoint({
    method: 'get',
    path: '/terms',
    summary: 'The Terms page, as HTML',
    access: 'public',
  }),
  getPrivacyPage: defineEndpoint({
    method: 'get',
    path: '/privacy',
    summary: 'The Privacy page, as HTML',
    access: 'public',
  }),
  getServerInfo: defineEndpoint({
    method: 'get',
    path: '/server-info',
    summary: "The server's time, and which optional services it has",
    access: 'public',
    response: z.object({
      now: z.iso.datetime(),
      supportEmail: z.string(),
      /** How soon support answers a reported problem. */
      supportResponseHours: z.int(),
      paymentMode: z.enum(['live', 'test', 'not_set_up']),
      /** The smallest amount that the payment processor charges. */
      minimumChargeCents: z.int(),
      hasIdentityChecks: z.boolean(),
      hasSms: z.boolean(),
    }),
  }),
};
