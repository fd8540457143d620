import { getContactKind, type CodeDelivery } from '@semestay/contract/accounts';
import type { Context } from '../../context';
import { enqueueJob, type JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import type { Mail } from '../../ports/mailer';
import { PermanentDeliveryError } from '../../ports/permanent-delivery-error';
import type { Sms } from '../../ports/sms-sender';
import { updateDeliveryStatus } from '../../queries/challenges';

/** Lower runs first, and the default is 0. */
const EXPIRING_MESSAGE_PRIORITY = -10;

interface DeliveryOptions {
  /** For a code: the message goes first in the queue, and is not sent from this instant on. */
  expiresAt?: string;
  /** The challenge that records whether the message was sent. */
  challengeId?: string;
}

export const sendMailJob: JobType<Mail & DeliveryOptions> = { name: 'send_mail' };
export const sendSmsJob: JobType<Sms & DeliveryOptions> = { name: 'send_sms' };

function getPriority({ expiresAt }: DeliveryOptions): number | undefined {
  return expiresAt ? EXPIRING_MESSAGE_PRIORITY : undefined;
}

export function queueMail(database: Queryable, mail: Mail & DeliveryOptions): Promise<void> {
  return enqueueJob(database, sendMailJob, mail, getPriority(mail));
}

export function queueSms(database: Queryable, sms: Sms & DeliveryOptions): Promise<void> {
  return enqueueJob(database, sendSmsJob, sms, getPriority(sms));
}

export interface ContactMessage extends DeliveryOptions {
  /** An SMS has no subject, so `text` must stand alone. */
  subject: string;
  text: string;
}

/** Queues mail when `contact` is an email address, and an SMS when it is a phone number. */
export function queueContactMessage(
  database: Queryable,
  contact: string,
  { subject, ...message }: ContactMessage,
): Promise<void> {
  return getContactKind(contact) === 'email'
    ? queueMail(database, { to: contact, subject, ...message })
    : queueSms(database, { to: contact, ...message });
}

/** Rejects only when a retry can still succeed. */
async function deliverMessage(
  { clock, database, logger }: Context,
  { expiresAt, challengeId }: DeliveryOptions,
  sendMessage: () => Promise<void> | undefined,
): Promise<void> {
  if (expiresAt && new Date(expiresAt) <= clock.now()) {
    logger.warn({ expiresAt }, 'Dropped a message that expired in the queue');
    return;
  }
  let status: CodeDelivery['status'] = 'sent';
  try {
    await sendMessage();
  } catch (error) {
    if (!(error instanceof PermanentDeliveryError)) throw error;
    logger.warn({ reason: error.message }, 'Dropped a message after a permanent failure');
    status = 'refused';
  }
  if (challengeId) await updateDeliveryStatus(database, challengeId, status);
}

export function deliverMail(
  context: Context,
  { expiresAt, challengeId, ...mail }: Mail & DeliveryOptions,
): Promise<void> {
  return deliverMessage(context, { expiresAt, challengeId }, () => context.mailer.sendMail(mail));
}

export function deliverSms(
  context: Context,
  { expiresAt, challengeId, ...sms }: Sms & DeliveryOptions,
): Promise<void> {
  return deliverMessage(context, { expiresAt, challengeId }, () => context.smsSender?.sendSms(sms));
}
