import {
  sendSearchAlerts,
  sendSearchAlertsJob,
} from '../workflows/saved-searches/send-search-alerts';
import { sendSearchDigests } from '../workflows/saved-searches/send-search-digests';
import { defineJob, type Job, type Sweep } from './job';

export const discoveryJobs: Job[] = [defineJob(sendSearchAlertsJob, sendSearchAlerts)];

export const discoverySweeps: Sweep[] = [sendSearchDigests];
