import { vendorPageEndpoints } from '@semestay/contract/bookings';
import { sendReturnPage } from '../pages/return-page';
import { defineRoute, type Route } from '../route';

export const paymentRoutes: Route[] = [
  defineRoute(vendorPageEndpoints.getReturnPage, (_context, { query, response }) =>
    sendReturnPage(response, query.path),
  ),
];
