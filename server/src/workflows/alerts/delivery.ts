import { getContactKind } from '@semestay/contract/accounts';
import type { Context } from '../../context';
import { enqueueJob, type JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import type { Mail } from '../../ports/mailer';
import { PermanentDeliveryError } from '../../ports/permanent-delivery-error';
import type { Sms } from '../../ports/sms-sender';

/** Lower runs first, and the default is 0. */
const EXPIRING_MESSAGE_PRIORITY = -10;

interface Expiry {
  /** For a code: the message goes first in the queue, and is not sent from this instant on. */
  expiresAt?: string;
}

export const sendMailJob: JobType<Mail & Expiry> = { name: 'send_mail' };
export const sendSmsJob: JobType<Sms & Expiry> = { name: 'send_sms' };

function getPriority({ expiresAt }: Expiry): number | undefined {
  return expiresAt ? EXPIRING_MESSAGE_PRIORITY : undefined;
}

export function queueMail(database: Queryable, mail: Mail & Expiry): Promise<void> {
  return enqueueJob(database, sendMailJob, mail, getPriority(mail));
}

export function queueSms(database: Queryable, sms: Sms & Expiry): Promise<void> {
  return enqueueJob(database, sendSmsJob, sms, getPriority(sms));
}

export interface ContactMessage extends Expiry {
  /** An SMS has no subject, so `text` must stand alone. */
  subject: string;
  text: string;
}

/** Queues mail when `contact` is an email address, and an SMS when it is a phone number. */
export function queueContactMessage(
  database: Queryable,
  contact: string,
  { subject, text, expiresAt }: ContactMessage,
): Promise<void> {
  return getContactKind(contact) === 'email'
    ? queueMail(database, { to: contact, subject, text, expiresAt })
    : queueSms(database, { to: contact, text, expiresAt });
}

/** Rejects only when a retry can still succeed. */
async function deliverMessage(
  { clock, logger }: Context,
  expiresAt: string | undefined,
  sendMessage: () => Promise<void> | undefined,
): Promise<void> {
  if (expiresAt && new Date(expiresAt) <= clock.now()) {
    logger.warn({ expiresAt }, 'Dropped a message that expired in the queue');
    return;
  }
  try {
    await sendMessage();
  } catch (error) {
    if (!(error instanceof PermanentDeliveryError)) throw error;
    logger.warn({ reason: error.message }, 'Dropped a message after a permanent failure');
  }
}

export function deliverMail(
  context: Context,
  { expiresAt, ...mail }: Mail & Expiry,
): Promise<void> {
  return deliverMessage(context, expiresAt, () => context.mailer.sendMail(mail));
}

export function deliverSms(context: Context, { expiresAt, ...sms }: Sms & Expiry): Promise<void> {
  return deliverMessage(context, expiresAt, () => context.smsSender?.sendSms(sms));
}
