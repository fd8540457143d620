import { formatCardBody, formatCardDetail, type CardContent } from '@semestay/contract/chat';
import { localTimeFormat, viewingKindLabels, viewingTimeFormat } from '@semestay/contract/viewings';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { ViewingRow, ViewingThread } from '../../../queries/viewings';
import { notifyUser } from '../../alerts/notify-user';
import { referToListing, referToUser } from '../../alerts/text-references';
import { postCard } from '../post-card';
import { buildCalendarFile } from './calendar-file';

/** A viewing whose thread `transaction` has locked. `thread.userId` is the member who acts. */
export interface ViewingChange {
  context: Context;
  transaction: Transaction;
  thread: ViewingThread;
  viewing: ViewingRow;
}

/** The thread as each member sees it. */
function listReaders(thread: ViewingThread): ViewingThread[] {
  const reversed = {
    userId: thread.counterpartId,
    counterpartId: thread.userId,
    timeZone: thread.counterpartTimeZone,
    counterpartTimeZone: thread.timeZone,
  };
  return [thread, { ...thread, ...reversed }];
}

function formatTime(time: string, timeZone: string, format: Intl.DateTimeFormatOptions): string {
  return new Date(time).toLocaleString('en-US', { ...format, timeZone });
}

/** In both members' zones, where they differ. A closed thread reveals nothing of the counterpart. */
function describeTime(time: string, reader: ViewingThread): string {
  const { timeZone, counterpartTimeZone, counterpartId, isOpen } = reader;
  const line = formatTime(time, timeZone, viewingTimeFormat);
  const otherTime = formatTime(time, counterpartTimeZone, localTimeFormat);
  const isOtherShown = isOpen && otherTime !== formatTime(time, timeZone, localTimeFormat);
  return isOtherShown ? `${line}\n${otherTime} for ${referToUser(counterpartId)}` : line;
}

function describeViewing(
  { kind, times, startsAt }: ViewingRow,
  reader: ViewingThread,
): Omit<CardContent, 'title'> {
  const items = (startsAt ? [startsAt] : times).map((time) => describeTime(time, reader));
  return { text: viewingKindLabels[kind], items };
}

function alertReader(
  { context, transaction, viewing }: ViewingChange,
  reader: ViewingThread,
  eventName: string,
  title: string,
): Promise<void> {
  const calendarFile = buildCalendarFile(context, viewing, reader.listingTitle);
  return notifyUser(context, transaction, {
    userId: reader.userId,
    key: `viewing:${viewing.id}:${eventName}`,
    category: 'message',
    title,
    body: `${referToListing(reader.listingId)}: ${formatCardDetail(describeViewing(viewing, reader))}`,
    path: `/chat/${viewing.threadId}`,
    hasDeadlineOrMoney: true,
    attachments: calendarFile && [calendarFile],
  });
}

/** Posts the viewing's new status in the chat. `actorId` is null when no member caused it. */
export async function announceStatus(change: ViewingChange, actorId: string | null): Promise<void> {
  const { context, transaction, thread, viewing } = change;
  const { status } = viewing;
  const neutralTitle = `Viewing ${status}`;
  const cardBodies: Record<string, string> = {};
  for (const reader of listReaders(thread)) {
    const isActor = reader.userId === actorId;
    const subject = isActor ? 'You' : referToUser(reader.counterpartId);
    const title = actorId ? `${subject} ${status} a viewing` : neutralTitle;
    cardBodies[reader.userId] = formatCardBody({ title, ...describeViewing(viewing, reader) });
    // The actor needs the calendar file too.
    if (!isActor || viewing.startsAt) await alertReader(change, reader, status, title);
  }
  await postCard(
    context,
    transaction,
    { memberIds: [thread.userId, thread.counterpartId], listingId: thread.listingId },
    { kind: 'viewing', senderId: actorId, body: neutralTitle, cardBodies },
  );
}

export async function announceReminder(change: ViewingChange): Promise<void> {
  for (const reader of listReaders(change.thread)) {
    const title = `Reminder: your viewing with ${referToUser(reader.counterpartId)}`;
    await alertReader(change, reader, 'reminder', title);
  }
}
