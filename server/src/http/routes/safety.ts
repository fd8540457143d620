import { safetyEndpoints } from '@semestay/contract/safety';
import {
  blockUser,
  getBlockStatus,
  listBlockedUsers,
  unblockUser,
} from '../../workflows/people/safety/blocks';
import { createReport } from '../../workflows/people/safety/create-report';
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
