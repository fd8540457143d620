import { getContactKind } from '@semestay/contract/accounts';
import { getDisplayName } from '@semestay/contract/chat';
import { coreRefusals } from '@semestay/contract/core';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { lockCredentials } from '../../queries/credentials';
import { upsertNotificationSettings } from '../../queries/notification-settings';
import {
  claimUnexaminedThreads,
  listUnreadMessages,
  markMessagesReminded,
  markUnexamined,
  type UnreadMessages,
} from '../../queries/unread-reminders';
import { RefusalError } from '../../refusal-error';
import { computeSignature, isSignatureValid } from '../../signatures';
import { queueMail, queueSms } from '../alerts/delivery';
import { getNotificationSettings } from '../alerts/notification-settings';
import { tryConsumeQuota } from '../operations/quotas';

const UNREAD_MINUTES = 15;
// A backlog is spread over several passes, so that it delays no other sweep.
const THREADS_PER_PASS = 100;

function buildSignedMessage(userId: string): string {
  return `unsubscribe-unread:${userId}`;
}

/** It quotes no message: a scammer's words would arrive from our address, without their warning. */
function queueReminder(
  context: Context,
  transaction: Transaction,
  { threadId, userId, contact, senderName, listingTitle, messageCount }: UnreadMessages,
): Promise<void> {
  const { PUBLIC_URL } = context.settings;
  const noun = messageCount === 1 ? 'a message' : `${messageCount} messages`;
  const subject = `${getDisplayName(senderName)} sent you ${noun}`;
  const summary = listingTitle ? `${subject} about “${listingTitle}”.` : `${subject}.`;
  const text = `${summary}\n\nRead and reply: ${PUBLIC_URL}/app/chat/${threadId}`;
  if (getContactKind(contact) === 'phone') {
    return queueSms(transaction, { to: contact, text: `Semestay: ${text}` });
  }
  const signature = computeSignature(context, buildSignedMessage(userId));
  const unsubscribeUrl = `${PUBLIC_URL}/unsubscribe/messages?userId=${userId}&signature=${signature}`;
  return queueMail(transaction, {
    to: contact,
    subject,
    text: `${text}\n\nWe send no more about this chat until you read it. Unsubscribe: ${unsubscribeUrl}\n`,
    unsubscribeUrl,
  });
}

async function remindMember(
  context: Context,
  transaction: Transaction,
  unread: UnreadMessages,
): Promise<void> {
  const settings = await getNotificationSettings(transaction, unread.userId);
  if (!settings.message || !settings.unreadReminder) return;
  const isWithinQuota = await tryConsumeQuota(context, transaction, {
    name: 'unreadRemindersPerDay',
    subjectIds: [unread.userId],
  });
  if (!isWithinQuota) return;
  await queueReminder(context, transaction, unread);
  await markMessagesReminded(transaction, unread);
}

export function sendUnreadReminders(context: Context): Promise<void> {
  const sentBefore = subMinutes(context.clock.now(), UNREAD_MINUTES);
  return context.database.runTransaction(async (transaction) => {
    const threadIds = await claimUnexaminedThreads(transaction, sentBefore, THREADS_PER_PASS);
    if (threadIds.length === 0) return;
    for (const unread of await listUnreadMessages(transaction, threadIds)) {
      if (new Date(unread.firstSentAt) > sentBefore) await markUnexamined(transaction, unread);
      else await remindMember(context, transaction, unread);
    }
  });
}

export function assertUnsubscribeLink(
  context: Context,
  { userId, signature }: { userId: string; signature: string },
): void {
  if (!isSignatureValid(context, buildSignedMessage(userId), signature)) {
    throw new RefusalError(coreRefusals.notFound);
  }
}

/** Needs no session. For a deleted account it does nothing. */
export function stopUnreadReminders(context: Context, userId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const account = await lockCredentials(transaction, userId);
    if (account) await upsertNotificationSettings(transaction, userId, { unreadReminder: false });
  });
}
