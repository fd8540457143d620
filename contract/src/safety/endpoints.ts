import { z } from 'zod';
import {
  createPageSchema,
  defineEndpoint,
  idSchema,
  pageQuerySchema,
  userSummarySchema,
} from '../core';
import { reportInputSchema } from './reports';

export const safetyEndpoints = {
  blockUser: defineEndpoint({
    method: 'post',
    path: '/blocks',
    summary: 'Blocks a user',
    access: 'user',
    body: z.object({ userId: idSchema }),
  }),
  listBlockedUsers: defineEndpoint({
    method: 'get',
    path: '/blocks',
    summary: 'The users whom the caller blocked, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  }),
  getBlockStatus: defineEndpoint({
    method: 'get',
    path: '/blocks/:userId',
    summary: 'Whether the caller blocked this user',
    access: 'user',
    response: z.object({ isBlocked: z.boolean() }),
  }),
  unblockUser: defineEndpoint({
    method: 'delete',
    path: '/blocks/:userId',
    summary: "Removes the caller's block of a user",
    access: 'user',
  }),
  createReport: defineEndpoint({
    method: 'post',
    path: '/reports',
    summary: 'Reports a user, listing or message to support',
    access: 'user',
    body: reportInputSchema,
  }),
};
