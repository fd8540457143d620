import type { RouteCases } from '../route-case';
import { definePublicCase } from '../scenarios';
import { accountCases } from './accounts';
import { bookingCases } from './bookings';
import { chatCases } from './chat';
import { discoveryCases } from './discovery';
import { listingCases } from './listings';
import { paymentCases } from './payments';
import { moveInCases } from './move-in';
import { proposalCases } from './proposals';
import { safetyCases } from './safety';
import { teamCases } from './teams';
import { viewingCases } from './viewings';

/** One row for each route. The access test and the input test both run on it. */
export const routeCases: RouteCases = {
  'GET /health': definePublicCase(),
  'GET /openapi.json': definePublicCase(),
  'GET /server-info': definePublicCase(),
  'GET /help': definePublicCase(),
  'GET /terms': definePublicCase(),
  'GET /privacy': definePublicCase(),
  ...accountCases,
  ...listingCases,
  ...discoveryCases,
  ...chatCases,
  ...viewingCases,
  ...teamCases,
  ...safetyCases,
  ...paymentCases,
  ...moveInCases,
  ...proposalCases,
  ...bookingCases,
};
