import type { Message } from '@semestay/contract/chat';
import type { Context } from '../../context';
import type { MessageRow, ViewedMessageRow } from '../../queries/messages';
import { buildSignedPhotoUrl } from '../media/photo-urls';

/** The message as its sender sees it: without the safety notice. */
export function toMessage(context: Context, row: MessageRow, readBy: string[]): Message {
  return {
    id: row.id,
    threadId: row.threadId,
    sequence: row.sequence,
    kind: row.kind,
    senderId: row.senderId,
    clientId: row.clientId,
    body: row.body,
    photoUrl: row.photoId ? buildSignedPhotoUrl(context, row.photoId) : null,
    listingId: row.listingId ?? undefined,
    bookingId: row.bookingId ?? undefined,
    sentAt: row.sentAt,
    readBy,
  };
}

export function toViewedMessage(
  context: Context,
  row: ViewedMessageRow,
  viewerId: string,
): Message {
  const readBy = [];
  if (row.senderId === viewerId || row.sequence <= row.readSequence) readBy.push(viewerId);
  if (row.senderId === row.counterpartId || row.sequence <= row.counterpartReadSequence) {
    readBy.push(row.counterpartId);
  }
  const message = toMessage(context, row, readBy);
  if (row.safetyNotice && row.senderId !== viewerId) message.safetyNotice = row.safetyNotice;
  return message;
}
