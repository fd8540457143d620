import type { RefusalDefinitions } from '../core';

export const safetyRefusals = {
  // One answer for a block in either direction, a suspension and a deletion.
  userUnavailable: {
    status: 403,
    reason: 'user_unavailable',
    message: 'You can no longer contact this person.',
  },
  ownAccount: {
    status: 400,
    reason: 'own_account',
    message: 'You cannot block or report yourself.',
  },
} as const satisfies RefusalDefinitions;
