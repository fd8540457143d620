import { z } from 'zod';
import { createPageSchema, defineEndpoint, idSchema, pageQuerySchema } from '../core';
import { teamListingSchema, teamLookupSchema, teamSchema } from './team';

export const teamEndpoints = {
  inviteTeammate: defineEndpoint({
    method: 'post',
    path: '/teams',
    summary: 'Invites a match to team up, or accepts their open invitation',
    access: 'user',
    body: z.object({ userId: idSchema }),
    response: teamSchema,
  }),
  listTeams: defineEndpoint({
    method: 'get',
    path: '/teams',
    summary: "The caller's teams and invitations, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(teamSchema),
  }),
  getTeam: defineEndpoint({
    method: 'get',
    path: '/teams/:id',
    summary: 'One team or invitation',
    access: 'user',
    response: teamSchema,
  }),
  lookUpTeam: defineEndpoint({
    method: 'get',
    path: '/people/:id/team',
    summary: 'Whether the caller has a match and a team with this user',
    access: 'user',
    response: teamLookupSchema,
  }),
  acceptTeamInvitation: defineEndpoint({
    method: 'post',
    path: '/teams/:id/accept',
    summary: 'Accepts an invitation to team up',
    access: 'user',
    response: teamSchema,
  }),
  leaveTeam: defineEndpoint({
    method: 'delete',
    path: '/teams/:id',
    summary: 'Leaves a team, or declines or withdraws an invitation. Bookings are not affected',
    access: 'user',
  }),
  listTeamListings: defineEndpoint({
    method: 'get',
    path: '/teams/:id/listings',
    summary: 'The listings that both members saved; empty until the invitation is accepted',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(teamListingSchema),
  }),
};
