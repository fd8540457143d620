import type { RefusalDefinitions } from '../core';

export const operationsRefusals = {
  databaseUnavailable: {
    status: 503,
    reason: 'database_unavailable',
    message: 'Semestay is briefly unavailable. Try again in a moment.',
  },
} as const satisfies RefusalDefinitions;
