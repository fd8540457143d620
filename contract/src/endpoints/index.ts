import { accountEndpoints } from '../accounts';
import {
  bookingEndpoints,
  identityEndpoints,
  moveInEndpoints,
  payerLinkEndpoints,
  paymentEndpoints,
  proposalEndpoints,
  splitStayEndpoints,
} from '../bookings';
import { chatEndpoints } from '../chat';
import type { Endpoint } from '../core';
import { discoveryEndpoints } from '../discovery';
import { listingEndpoints } from '../listings';
import { operationsEndpoints } from '../operations';
import { reviewEndpoints } from '../reviews';
import { safetyEndpoints } from '../safety';
import { teamEndpoints } from '../teams';
import { viewingEndpoints } from '../viewings';

/** Every REST route, by feature and operation name. */
export const endpointsByFeature: Record<string, Record<string, Endpoint>> = {
  accounts: accountEndpoints,
  listings: listingEndpoints,
  discovery: discoveryEndpoints,
  chat: chatEndpoints,
  viewings: viewingEndpoints,
  bookings: bookingEndpoints,
  proposals: proposalEndpoints,
  identity: identityEndpoints,
  payments: paymentEndpoints,
  payerLinks: payerLinkEndpoints,
  moveIn: moveInEndpoints,
  teams: teamEndpoints,
  splitStays: splitStayEndpoints,
  reviews: reviewEndpoints,
  safety: safetyEndpoints,
  operations: operationsEndpoints,
};
