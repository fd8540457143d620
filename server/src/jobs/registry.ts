import { purgeExpiredAuthRecords } from '../workflows/auth/purge-expired-records';
import { bookingSweeps } from './bookings';
import { chatJobs } from './chat';
import { unlockAbandonedJobs } from '../workflows/operations/unlock-abandoned-jobs';
import { deliveryJobs } from './delivery';
import { discoveryJobs, discoverySweeps } from './discovery';
import type { Job, Sweep } from './job';
import { listingJobs, listingSweeps } from './listings';
import { safetyJobs } from './safety';

export const jobs: Job[] = [
  ...deliveryJobs,
  ...safetyJobs,
  ...listingJobs,
  ...chatJobs,
  ...discoveryJobs,
];

/** Run in this order. */
export const sweeps: Sweep[] = [
  unlockAbandonedJobs,
  purgeExpiredAuthRecords,
  ...bookingSweeps,
  ...listingSweeps,
  ...discoverySweeps,
];
