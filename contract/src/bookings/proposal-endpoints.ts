import { defineEndpoint } from '../core';
import { confirmationSchema } from './inputs';
import {
  agreementDraftSchema,
  proposalAcceptanceSchema,
  proposalInputSchema,
  proposalSchema,
  termsChangeSchema,
} from './proposals';
import { bookingSchema } from './records';

const proposalAnswer = { method: 'post', access: 'user', response: bookingSchema } as const;

export const proposalEndpoints = {
  proposeChange: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/proposals',
    summary: 'Propose other dates or amounts, in place of any open proposal',
    access: 'user',
    body: proposalInputSchema.extend(confirmationSchema.shape),
    response: proposalSchema,
  }),
  previewProposal: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/proposals/preview',
    summary: 'The agreement that a proposal would ask the caller to sign. It changes nothing',
    access: 'user',
    body: termsChangeSchema,
    response: agreementDraftSchema,
  }),
  acceptProposal: defineEndpoint({
    ...proposalAnswer,
    path: '/bookings/:id/proposals/:proposalId/accept',
    summary: "Accept the other party's proposal",
    body: proposalAcceptanceSchema,
  }),
  declineProposal: defineEndpoint({
    ...proposalAnswer,
    path: '/bookings/:id/proposals/:proposalId/decline',
    summary: "Decline the other party's proposal",
  }),
  withdrawProposal: defineEndpoint({
    ...proposalAnswer,
    path: '/bookings/:id/proposals/:proposalId/withdraw',
    summary: "Take back the caller's own proposal",
  }),
};
