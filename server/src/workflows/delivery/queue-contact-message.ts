import { getContactKind } from '@semestay/contract/accounts';
import type { Queryable } from '../../database/queryable';
import { queueMail, queueSms } from './queue-delivery';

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
