import type { RefusalDefinitions } from '../core';

export const teamRefusals = {
  notMatched: {
    status: 409,
    reason: 'not_matched',
    message: 'You can team up once you have matched with each other.',
  },
} as const satisfies RefusalDefinitions;
