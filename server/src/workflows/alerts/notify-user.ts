import type { Alert } from '@semestay/contract/chat';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import type { MailAttachment } from '../../ports/mailer';
import { insertAlert, type InsertedAlert, type NewAlertRow } from '../../queries/alerts';
import { queueMail, queueSms } from './delivery';
import { queuePushes } from './pushes';

export interface NewAlert extends NewAlertRow {
  /** Also sends the alert by mail, or by SMS to an account without an email address. */
  hasDeadlineOrMoney?: boolean;
  /** Files for that mail. */
  attachments?: MailAttachment[];
}

/**
 * Adds an alert to the user's activity list and delivers it once `transaction` commits.
 * `title` and `body` name people with `referToUser` and listings with `referToListing`.
 */
export async function notifyUser(
  context: Context,
  transaction: Transaction,
  newAlert: NewAlert,
): Promise<void> {
  const inserted = await insertAlert(transaction, newAlert, context.clock.now());
  if (!inserted) return;

  const { userId, category, path } = newAlert;
  const { id, title, body } = inserted;
  const alert: Alert = { id, category, title, body, path };
  await context.userEventBus.publishEvents(transaction, [
    { userIds: [userId], frame: { event: 'alert:new', data: alert } },
  ]);
  await queuePushes(context, transaction, [{ userId, alert }]);
  if (newAlert.hasDeadlineOrMoney) {
    await queueMailOrSms(context, transaction, inserted, alert, newAlert.attachments);
  }
}

async function queueMailOrSms(
  context: Context,
  transaction: Transaction,
  { email, phone }: InsertedAlert,
  { title, body, path }: Alert,
  attachments?: MailAttachment[],
): Promise<void> {
  const url = `${context.settings.PUBLIC_URL}/app${path}`;
  if (email) {
    const text = `${body}\n\nOpen in Semestay: ${url}\n`;
    await queueMail(transaction, { to: email, subject: title, text, attachments });
  } else if (phone) {
    await queueSms(transaction, { to: phone, text: `Semestay: ${title}\n${body}\n${url}` });
  }
}
