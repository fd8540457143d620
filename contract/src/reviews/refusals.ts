import type { RefusalDefinitions } from '../core';
import { REVIEW_WINDOW_DAYS } from './review';

export const reviewRefusals = {
  stayNotEnded: {
    status: 409,
    reason: 'review_too_early',
    message: 'You can write a review once a paid stay has ended.',
  },
  windowClosed: {
    status: 409,
    reason: 'review_window_closed',
    message: `Reviews close ${REVIEW_WINDOW_DAYS} days after a stay ends.`,
  },
  alreadyWritten: {
    status: 409,
    reason: 'review_already_written',
    message: 'You have already reviewed this stay.',
  },
} as const satisfies RefusalDefinitions;
