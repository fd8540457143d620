import type { RouteCases } from '../route-case';
import { defineOwnDataCase, definePublicCase } from '../scenarios';

export const paymentCases: RouteCases = {
  'GET /return': definePublicCase({ query: { path: '/payouts' } }),
  'POST /identity/cancel': defineOwnDataCase(),
};
