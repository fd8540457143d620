import { randomUUID } from 'node:crypto';
import {
  buildMessageAlert,
  chatRefusals,
  getMessageKind,
  type Message,
} from '@semestay/contract/chat';
import { coreRefusals, type RefusalDefinition } from '@semestay/contract/core';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import {
  disableSequentialScans,
  selectMessagesByClientId,
  type MessageRow,
} from '../../queries/messages';
import type { AddressedAlert } from '../../queries/push-registrations';
import { lockAvailableThreads, type LockedThread } from '../../queries/thread-writes';
import { queuePushes } from '../alerts/pushes';
import { appendMessages } from './append-messages';
import { detectSafetyNotice } from './detect-safety-notice';
import { toViewedMessage } from './to-message';

export interface MessageDraft {
  senderId: string;
  clientId: string;
  threadId: string;
  body: string;
  photoId?: string;
  listingId?: string;
}

export type DraftOutcome =
  | { status: 'stored'; row: MessageRow; thread: LockedThread }
  | { status: 'duplicate'; message: Message }
  | { status: 'refused'; refusal: RefusalDefinition }
  /** The draft belongs in a later batch. */
  | { status: 'deferred' };

/** Stores `drafts` in one transaction, and returns their outcomes in the same order. */
export function storeMessageBatch(
  context: Context,
  drafts: MessageDraft[],
): Promise<DraftOutcome[]> {
  return context.database.runTransaction(async (transaction) => {
    await disableSequentialScans(transaction);
    const outcomes = await decideOutcomes(context, transaction, drafts);
    const stored = outcomes.filter((outcome) => outcome.status === 'stored');
    if (stored.length === 0) return outcomes;

    const newMessages = stored.map(({ row, thread }) => ({
      row,
      memberIds: [thread.userA, thread.userB],
    }));
    await appendMessages(context, transaction, newMessages);
    const alerts = stored.map(({ row, thread }) => buildRecipientAlert(row, thread));
    await queuePushes(context, transaction, alerts);
    return outcomes;
  });
}

async function decideOutcomes(
  context: Context,
  transaction: Transaction,
  drafts: MessageDraft[],
): Promise<DraftOutcome[]> {
  const threadIds = drafts.map((draft) => draft.threadId);
  const [threads, duplicates] = await Promise.all([
    lockAvailableThreads(transaction, threadIds),
    // Runs after the locks are held, so that a copy stored by another process is visible.
    selectMessagesByClientId(transaction, drafts),
  ]);

  const threadsById = new Map(threads.map((thread) => [thread.id, thread]));
  const duplicatesByKey = new Map(duplicates.map((row) => [getDeduplicationKey(row), row]));
  const acceptedKeys = new Set<string>();
  const sentAt = context.clock.now().toISOString();

  return drafts.map((draft): DraftOutcome => {
    const key = getDeduplicationKey(draft);
    const duplicate = duplicatesByKey.get(key);
    if (duplicate) {
      return { status: 'duplicate', message: toViewedMessage(context, duplicate, draft.senderId) };
    }
    const thread = threadsById.get(draft.threadId);
    if (!thread || ![thread.userA, thread.userB].includes(draft.senderId)) {
      return { status: 'refused', refusal: coreRefusals.notFound };
    }
    if (!thread.isOpen) return { status: 'refused', refusal: chatRefusals.threadClosed };
    if (thread.lastSequence === null || acceptedKeys.has(key)) return { status: 'deferred' };

    acceptedKeys.add(key);
    thread.lastSequence += 1;
    return { status: 'stored', row: buildRow(draft, thread.lastSequence, sentAt), thread };
  });
}

function getDeduplicationKey(message: Pick<MessageRow, 'senderId' | 'clientId'>): string {
  return `${message.senderId} ${message.clientId}`;
}

function buildRow(draft: MessageDraft, sequence: number, sentAt: string): MessageRow {
  return {
    id: randomUUID(),
    sequence,
    kind: getMessageKind(draft.photoId, draft.listingId),
    safetyNotice: detectSafetyNotice(draft.body),
    sentAt,
    ...draft,
  };
}

function buildRecipientAlert(row: MessageRow, thread: LockedThread): AddressedAlert {
  return row.senderId === thread.userA
    ? { userId: thread.userB, alert: buildMessageAlert(row, thread.nameA) }
    : { userId: thread.userA, alert: buildMessageAlert(row, thread.nameB) };
}
