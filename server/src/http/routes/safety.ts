import { safetyEndpoints } from '@semestay/contract/safety';
import { blockUser } from '../../workflows/safety/block-user';
import { createReport } from '../../workflows/safety/create-report';
import { getBlockStatus } from '../../workflows/safety/get-block-status';
import { listBlockedUsers } from '../../workflows/safety/list-blocked-users';
import { unblockUser } from '../../workflows/safety/unblock-user';
import { defineRoute, type Route } from '../route';

export const safetyRoutes: Route[] = [
  defineRoute(safetyEndpoints.blockUser, (context, { userId, body }) =>
    blockUser(context, userId, body.userId),
  ),
  defineRoute(safetyEndpoints.listBlockedUsers, (context, { userId, query }) =>
    listBlockedUsers(context, userId, query),
  ),
  defineRoute(safetyEndpoints.getBlockStatus, (context, { userId, params }) =>
    getBlockStatus(context, userId, params.userId),
  ),
  defineRoute(safetyEndpoints.unblockUser, (context, { userId, params }) =>
    unblockUser(context, userId, params.userId),
  ),
  defineRoute(safetyEndpoints.createReport, (context, { userId, body }) =>
    createReport(context, userId, body),
  ),
];
