import { purgeExpiredAuthRecords } from '../workflows/auth/purge-expired-records';
import { chatJobs } from './chat';
import { unlockAbandonedJobs } from '../workflows/operations/unlock-abandoned-jobs';
import { deliveryJobs } from './delivery';
import type { Job, Sweep } from './job';

export const jobs: Job[] = [...deliveryJobs, ...chatJobs];

/** Run in this order. */
export const sweeps: Sweep[] = [unlockAbandonedJobs];
