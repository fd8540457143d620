import type { RefusalDefinitions } from '../core';

export const MAX_SAVED_SEARCHES = 20;

export const discoveryRefusals = {
  ownTarget: {
    status: 403,
    reason: 'own_target',
    message: 'You cannot swipe on yourself or on your own place.',
  },
  clientIdReused: {
    status: 409,
    reason: 'client_id_reused',
    message: 'This clientId belongs to a swipe on something else.',
  },
  alreadyMatched: {
    status: 409,
    reason: 'already_matched',
    message: 'You two already matched. You can unmatch from the menu in your chat.',
  },
  swipeReplaced: {
    status: 409,
    reason: 'swipe_replaced',
    message: 'You have made another choice for that one since, so it stays.',
  },
  tooManySavedSearches: {
    status: 400,
    reason: 'too_many_saved_searches',
    message: `You can keep ${MAX_SAVED_SEARCHES} saved searches. Delete one to save another.`,
  },
} as const satisfies RefusalDefinitions;
