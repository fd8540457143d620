import { getContactKind } from '@semestay/contract/accounts';
import { enqueueJob, type JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import type { Mail } from '../../ports/mailer';
import type { Sms } from '../../ports/sms-sender';

export const sendMailJob: JobType<Mail> = { name: 'send_mail' };
export const sendSmsJob: JobType<Sms> = { name: 'send_sms' };

export function queueMail(database: Queryable, mail: Mail): Promise<void> {
  return enqueueJob(database, sendMailJob, mail);
}

export function queueSms(database: Queryable, sms: Sms): Promise<void> {
  return enqueueJob(database, sendSmsJob, sms);
}

export interface ContactMessage {
  /** An SMS has no subject, so `text` must stand alone. */
  subject: string;
  text: string;
}

/** Queues mail when `contact` is an email address, and an SMS when it is a phone number. */
export function queueContactMessage(
  database: Queryable,
  contact: string,
  { subject, text }: ContactMessage,
): Promise<void> {
  return getContactKind(contact) === 'email'
    ? queueMail(database, { to: contact, subject, text })
    : queueSms(database, { to: contact, text });
}
