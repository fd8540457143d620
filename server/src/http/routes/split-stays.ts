import { splitStayEndpoints as endpoints } from '@semestay/contract/bookings';
import { requestSplitStay } from '../../workflows/bookings/split-stays/request-split-stay';
import { defineRoute, type Route } from '../route';

export const splitStayRoutes: Route[] = [
  defineRoute(endpoints.requestSplitStay, (context, { userId, body }) =>
    requestSplitStay(context, userId, body),
  ),
];
