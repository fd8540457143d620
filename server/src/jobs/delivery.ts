import { sendMailJob, sendSmsJob } from '../workflows/delivery/queue-delivery';
import { defineJob, type Job } from './job';

export const deliveryJobs: Job[] = [
  defineJob(sendMailJob, (context, mail) => context.mailer.sendMail(mail)),
  defineJob(sendSmsJob, async (context, sms) => context.smsSender?.sendSms(sms)),
];
