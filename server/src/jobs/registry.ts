import { deliveryJobs } from './delivery';
import type { Job, Sweep } from './job';

export const jobs: Job[] = [...deliveryJobs];

/** Run in this order. */
export const sweeps: Sweep[] = [];
