import type { RefusalDefinitions } from '../core';

export const chatRefusals = {
  malformedFrame: {
    status: 400,
    reason: 'malformed_frame',
    message: 'Send a JSON text frame with a known "event" and its "data".',
  },
  frameTooLarge: {
    status: 413,
    reason: 'frame_too_large',
    message: 'That is too much to send at once. The limit is 16 kB.',
  },
  threadClosed: {
    status: 403,
    reason: 'thread_closed',
    message: 'You can no longer send messages in this chat.',
  },
  ownListing: {
    status: 403,
    reason: 'own_listing',
    message: 'This is your own listing.',
  },
  listingNotShareable: {
    status: 404,
    reason: 'listing_not_shareable',
    message: 'This place is no longer listed.',
  },
} as const satisfies RefusalDefinitions;
