import type { Queryable } from '../../database/queryable';
import type { Mail } from '../../ports/mailer';
import type { Sms } from '../../ports/sms-sender';
import { enqueueJob, type JobType } from '../../database/job-queue';

export const sendMailJob: JobType<Mail> = { name: 'send_mail' };
export const sendSmsJob: JobType<Sms> = { name: 'send_sms' };

export function queueMail(database: Queryable, mail: Mail): Promise<void> {
  return enqueueJob(database, sendMailJob, mail);
}

export function queueSms(database: Queryable, sms: Sms): Promise<void> {
  return enqueueJob(database, sendSmsJob, sms);
}
