import type { RefusalDefinitions } from '../core';
import { viewingLimits } from './viewing';

export const viewingRefusals = {
  timeOutOfRange: {
    status: 400,
    reason: 'viewing_time_out_of_range',
    message: `Choose times that are still ahead, within ${viewingLimits.daysAhead} days.`,
  },
  unavailable: {
    status: 409,
    reason: 'viewing_unavailable',
    message: 'A viewing can’t be arranged in this chat.',
  },
  alreadyConfirmed: {
    status: 409,
    reason: 'viewing_confirmed',
    message: 'A time is already confirmed. Cancel that viewing to arrange another.',
  },
  notOpen: {
    status: 409,
    reason: 'viewing_not_open',
    message: 'That viewing was changed or cancelled, or its time has passed.',
  },
} as const satisfies RefusalDefinitions;
