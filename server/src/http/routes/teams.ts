import { teamEndpoints } from '@semestay/contract/teams';
import { listTeamListings } from '../../workflows/people/teams/list-team-listings';
import { getTeam, listTeams, lookUpTeam } from '../../workflows/people/teams/read-teams';
import {
  acceptTeamInvitation,
  inviteTeammate,
  leaveTeam,
} from '../../workflows/people/teams/team-membership';
import { defineRoute, type Route } from '../route';

export const teamRoutes: Route[] = [
  defineRoute(teamEndpoints.inviteTeammate, (context, { userId, body }) =>
    inviteTeammate(context, userId, body.userId),
  ),
  defineRoute(teamEndpoints.listTeams, (context, { userId, query }) =>
    listTeams(context, userId, query),
  ),
  defineRoute(teamEndpoints.getTeam, (context, { userId, params }) =>
    getTeam(context, userId, params.id),
  ),
  defineRoute(teamEndpoints.lookUpTeam, (context, { userId, params }) =>
    lookUpTeam(context, userId, params.id),
  ),
  defineRoute(teamEndpoints.acceptTeamInvitation, (context, { userId, params }) =>
    acceptTeamInvitation(context, userId, params.id),
  ),
  defineRoute(teamEndpoints.leaveTeam, (context, { userId, params }) =>
    leaveTeam(context, userId, params.id),
  ),
  defineRoute(teamEndpoints.listTeamListings, (context, { userId, params, query }) =>
    listTeamListings(context, userId, params.id, query),
  ),
];
