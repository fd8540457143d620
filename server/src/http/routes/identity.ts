import { identityEndpoints as endpoints } from '@semestay/contract/bookings';
import {
  cancelIdentityCheck,
  getIdentityStatus,
  startIdentityCheck,
} from '../../workflows/bookings/identity/verify-identity';
import { defineRoute, type Route } from '../route';

export const identityRoutes: Route[] = [
  defineRoute(endpoints.startIdentityCheck, (context, { userId, body }) =>
    startIdentityCheck(context, userId, body),
  ),
  defineRoute(endpoints.getIdentityStatus, (context, { userId }) =>
    getIdentityStatus(context, userId),
  ),
  defineRoute(endpoints.cancelIdentityCheck, (context, { userId }) =>
    cancelIdentityCheck(context, userId),
  ),
];
