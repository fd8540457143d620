import { z } from 'zod';
import { createPageSchema, defineEndpoint, pageQuerySchema } from '../core';
import { agreementSchema, signatureInputSchema } from './agreement';
import {
  bookingListQuerySchema,
  bookingRequestSchema,
  bookingScopeSchema,
  conditionPhotosInputSchema,
  confirmationSchema,
  depositReturnInputSchema,
  disputeInputSchema,
  disputeReplyInputSchema,
  statementInputSchema,
} from './inputs';
import {
  identityResultSchema,
  payoutListQuerySchema,
  payoutSchema,
  payoutSummarySchema,
} from './payouts';
import {
  bookingCountsSchema,
  bookingSchema,
  bookingSummarySchema,
  chargeResultSchema,
} from './records';

const bookingPageSchema = createPageSchema(bookingSummarySchema);
const bookingCommand = { method: 'post', access: 'user', response: bookingSchema } as const;

export const bookingEndpoints = {
  requestBooking: defineEndpoint({
    method: 'post',
    path: '/bookings',
    summary: 'Request to book a spot, or two with a teammate',
    access: 'user',
    body: bookingRequestSchema,
    response: bookingSchema,
  }),
  listBookings: defineEndpoint({
    method: 'get',
    path: '/bookings',
    summary: "The caller's bookings in either role, newest first",
    access: 'user',
    query: bookingListQuerySchema,
    response: bookingPageSchema,
  }),
  countBookings: defineEndpoint({
    method: 'get',
    path: '/me/booking-counts',
    summary: "The number of the caller's bookings in each group",
    access: 'user',
    query: bookingScopeSchema,
    response: bookingCountsSchema,
  }),
  listBookingsNeedingMe: defineEndpoint({
    method: 'get',
    path: '/me/booking-tasks',
    summary: 'Bookings that await an action by the caller',
    access: 'user',
    query: pageQuerySchema,
    response: bookingPageSchema,
  }),
  getBooking: defineEndpoint({
    method: 'get',
    path: '/bookings/:id',
    summary: 'One booking with its money, timeline and evidence',
    access: 'user',
    response: bookingSchema,
  }),
  acceptBooking: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/accept',
    summary: 'Accept a request and reserve its spot; for a pair, both',
    body: confirmationSchema,
  }),
  declineBooking: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/decline',
    summary: 'Decline a request; for a pair, both',
    body: confirmationSchema,
  }),
  cancelBooking: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/cancel',
    summary: 'Cancel before the stay, with a full refund of any payment',
    body: confirmationSchema,
  }),
  sendAgreement: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/agreement',
    summary: 'Freeze the agreement and send it for signing',
    access: 'user',
    body: confirmationSchema,
    response: agreementSchema,
  }),
  getAgreement: defineEndpoint({
    method: 'get',
    path: '/bookings/:id/agreement',
    summary: 'The agreement and its signatures',
    access: 'user',
    response: agreementSchema,
  }),
  signAgreement: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/agreement/sign',
    summary: 'Sign the agreement',
    access: 'user',
    body: signatureInputSchema,
    response: agreementSchema,
  }),
  chargeBooking: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/charge',
    summary: 'Pay the oldest amount due',
    access: 'user',
    response: chargeResultSchema,
  }),
  setAutoPay: defineEndpoint({
    method: 'put',
    path: '/bookings/:id/auto-pay',
    summary: 'Switch automatic rent charges on or off',
    access: 'user',
    body: z.object({ autoPay: z.boolean() }),
    response: bookingSchema,
  }),
  confirmMoveIn: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/confirm-move-in',
    summary: 'Confirm move-in and release the escrow',
  }),
  openDispute: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/dispute',
    summary: 'Report a problem within the dispute window',
    body: disputeInputSchema,
  }),
  replyToDispute: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/dispute/reply',
    summary: "Give the provider's side of a dispute",
    body: disputeReplyInputSchema,
  }),
  proposeEnd: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/end/propose',
    summary: 'Ask to end a running stay with the period already paid',
  }),
  agreeToEnd: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/end/agree',
    summary: "Agree to the other party's proposal to end the stay",
  }),
  dismissEnd: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/end/dismiss',
    summary: 'Withdraw or turn down a proposal to end the stay',
  }),
  addConditionPhotos: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/condition-photos',
    summary: 'Add photos to the move-in or move-out record',
    body: conditionPhotosInputSchema,
  }),
  returnDeposit: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/deposit/return',
    summary: 'Return the deposit, less itemized deductions',
    body: depositReturnInputSchema,
  }),
  payDeposit: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/deposit/pay',
    summary: "Retry the provider's failed charge for the deposit",
    body: confirmationSchema,
  }),
  acceptDeductions: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/deposit/accept',
    summary: 'Accept the deductions',
  }),
  contestDeductions: defineEndpoint({
    ...bookingCommand,
    path: '/bookings/:id/deposit/contest',
    summary: 'Send the deductions to support',
    body: statementInputSchema,
  }),
  listPayouts: defineEndpoint({
    method: 'get',
    path: '/payouts',
    summary: "The caller's payouts",
    access: 'user',
    query: payoutListQuerySchema,
    response: createPageSchema(payoutSchema),
  }),
  getPayoutSummary: defineEndpoint({
    method: 'get',
    path: '/payouts/summary',
    summary: "The caller's balances, next payout and totals by month",
    access: 'user',
    response: payoutSummarySchema,
  }),
  startIdentityCheck: defineEndpoint({
    method: 'post',
    path: '/identity/start',
    summary: 'Start the identity check, or start a failed one again',
    access: 'user',
    response: identityResultSchema,
  }),
  getIdentityStatus: defineEndpoint({
    method: 'get',
    path: '/identity/status',
    summary: 'The status of the identity check',
    access: 'user',
    response: identityResultSchema,
  }),
};
