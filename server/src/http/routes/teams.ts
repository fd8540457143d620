import { teamEndpoints } from '@semestay/contract/teams';
import { acceptTeamInvitation } from '../../workflows/teams/accept-team-invitation';
import { getTeam } from '../../workflows/teams/get-team';
import { inviteTeammate } from '../../workflows/teams/invite-teammate';
import { leaveTeam } from '../../workflows/teams/leave-team';
import { listTeamListings } from '../../workflows/teams/list-team-listings';
import { listTeams } from '../../workflows/teams/list-teams';
import { lookUpTeam } from '../../workflows/teams/look-up-team';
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
