import { z } from 'zod';
import { defineEndpoint } from '../core';
import {
  threadViewingSchema,
  viewingChoiceSchema,
  viewingProposalSchema,
  viewingSchema,
} from './viewing';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export const viewingEndpoints = {
  getThreadViewing: defineEndpoint({
    method: 'get',
    path: '/threads/:id/viewing',
    summary: "A thread's proposed or coming viewing, and the other member's time zone",
    access: 'user',
    response: threadViewingSchema,
  }),
  proposeViewing: defineEndpoint({
    method: 'post',
    path: '/threads/:id/viewings',
    summary: 'Proposes up to three times for a viewing. It replaces an open proposal',
    access: 'user',
    body: viewingProposalSchema,
    response: viewingSchema,
  }),
  confirmViewing: defineEndpoint({
    method: 'post',
    path: '/viewings/:id/confirm',
    summary: 'The other member picks one of the proposed times',
    access: 'user',
    body: viewingChoiceSchema,
    response: viewingSchema,
  }),
  cancelViewing: defineEndpoint({
    method: 'post',
    path: '/viewings/:id/cancel',
    summary: 'Either member cancels a proposal or a viewing',
    access: 'user',
  }),
  getViewingCalendar: defineEndpoint({
    method: 'get',
    path: '/viewings/:id/calendar.ics',
    summary: 'The iCalendar file of a confirmed viewing',
    access: 'public',
    query: z.object({ signature: z.string().default('') }),
  }),
  setTimeZone: defineEndpoint({
    method: 'put',
    path: '/me/time-zone',
    summary: "Stores the time zone in which the caller's viewings are shown",
    access: 'user',
    body: z.object({
      timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone, such as Europe/Lisbon.'),
    }),
  }),
};
