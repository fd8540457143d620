import type { Route } from '../route';
import { accountRoutes } from './accounts';
import { bookingRoutes } from './bookings';
import { chatRoutes } from './chat';
import { discoveryRoutes } from './discovery';
import { identityRoutes } from './identity';
import { listingRoutes } from './listings';
import { moveInRoutes } from './move-in';
import { operationsRoutes } from './operations';
import { payerLinkRoutes } from './payer-links';
import { paymentRoutes } from './payments';
import { proposalRoutes } from './proposals';
import { reviewRoutes } from './reviews';
import { safetyRoutes } from './safety';
import { splitStayRoutes } from './split-stays';
import { teamRoutes } from './teams';
import { viewingRoutes } from './viewings';

export const routes: Route[] = [
  ...discoveryRoutes,
  ...chatRoutes,
  ...viewingRoutes,
  ...listingRoutes,
  ...accountRoutes,
  ...bookingRoutes,
  ...proposalRoutes,
  ...identityRoutes,
  ...paymentRoutes,
  ...payerLinkRoutes,
  ...moveInRoutes,
  ...teamRoutes,
  ...splitStayRoutes,
  ...reviewRoutes,
  ...safetyRoutes,
  ...operationsRoutes,
];
