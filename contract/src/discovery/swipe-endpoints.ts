import { z } from 'zod';
import { createPageSchema, defineEndpoint, idSchema, pageQuerySchema } from '../core';
import { matchSchema, swipeRequestSchema, swipeSchema } from './swipes';

export const swipeEndpoints = {
  createSwipe: defineEndpoint({
    method: 'post',
    path: '/swipes',
    summary: 'Likes or passes a listing or a person, once for each clientId',
    access: 'user',
    body: swipeRequestSchema,
    response: swipeSchema,
  }),
  getLikeStatus: defineEndpoint({
    method: 'get',
    path: '/swipes/:targetId',
    summary: 'Whether the caller likes a listing or a person',
    access: 'user',
    response: z.object({ isLiked: z.boolean() }),
  }),
  undoSwipe: defineEndpoint({
    method: 'delete',
    path: '/swipes/:targetId',
    summary: "Takes back the caller's swipe on a listing or a person",
    access: 'user',
    query: z.object({ clientId: idSchema.optional() }),
  }),
  listMatches: defineEndpoint({
    method: 'get',
    path: '/matches',
    summary: "The caller's matches, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(matchSchema),
  }),
  endMatch: defineEndpoint({
    method: 'delete',
    path: '/people/:id/match',
    summary: "Ends the caller's match with a person, with its team, and closes its thread",
    access: 'user',
  }),
};
