import { sweepBookings } from '../workflows/booking-steps/sweep-bookings';
import { sweepIdentityChecks } from '../workflows/identity/poll-identity-check';
import type { Sweep } from './job';

/** Identity checks go first, so that overdue payouts are not held for a check that has passed. */
export const bookingSweeps: Sweep[] = [sweepIdentityChecks, sweepBookings];
