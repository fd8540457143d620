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

const features = {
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

/** Every REST route, by feature and operation name. */
export const endpointsByFeature: Record<string, Record<string, Endpoint>> = features;

type ValueOf<Group> = Group extends unknown ? Group[keyof Group] : never;

export type EndpointsByRoute = {
  [E in ValueOf<ValueOf<typeof features>> as `${Uppercase<E['method']>} ${E['path']}`]: E;
};

/** An endpoint's method and path, such as `GET /listings/:id`. */
export type ApiRoute = keyof EndpointsByRoute;
