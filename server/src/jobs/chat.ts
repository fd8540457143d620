import { sendPushJob } from '../workflows/alerts/queue-pushes';
import { defineJob, type Job } from './job';

export const chatJobs: Job[] = [
  defineJob(sendPushJob, async (context, push) => context.pushSender?.sendPush(push)),
];
