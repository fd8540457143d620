import { notifyTakedown, notifyTakedownJob } from '../workflows/safety/notify-takedown';
import { defineJob, type Job } from './job';

export const safetyJobs: Job[] = [defineJob(notifyTakedownJob, notifyTakedown)];
