import { sendPushJob } from '../workflows/alerts/queue-pushes';
import { eraseLateMessages, eraseLateMessagesJob } from '../workflows/chat/erase-late-messages';
import { defineJob, type Job } from './job';

export const chatJobs: Job[] = [
  defineJob(sendPushJob, async (context, push) => context.pushSender?.sendPush(push)),
  defineJob(eraseLateMessagesJob, eraseLateMessages),
];
