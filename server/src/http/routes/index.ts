import type { Route } from '../route';
import { accountRoutes } from './accounts';
import { bookingRoutes } from './bookings';
import { chatRoutes } from './chat';
import { discoveryRoutes } from './discovery';
import { listingRoutes } from './listings';
import { operationsRoutes } from './operations';
import { reviewRoutes } from './reviews';
import { safetyRoutes } from './safety';
import { teamRoutes } from './teams';

export const routes: Route[] = [
  ...discoveryRoutes,
  ...chatRoutes,
  ...listingRoutes,
  ...accountRoutes,
  ...bookingRoutes,
  ...teamRoutes,
  ...reviewRoutes,
  ...safetyRoutes,
  ...operationsRoutes,
];
