import type { InboxThread } from '@semestay/contract/chat';
import type { Page, PageQuery } from '@semestay/contract/core';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { selectInbox, type InboxRow } from '../../queries/threads';
import { buildPublicPhotoUrl } from '../media/photo-urls';

export async function listThreads(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxThread>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const rows = await selectInbox(context.database, userId, beforeKey, limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.lastMessageAt, row.id],
    (row) => toInboxThread(context, row),
  );
}

function toInboxThread(context: Context, row: InboxRow): InboxThread {
  const { messageId, kind, senderId, body, lastMessageAt, counterpartPhotoId } = row;
  return {
    id: row.id,
    counterpart: {
      id: row.counterpartId,
      name: row.counterpartName,
      photoUrl: counterpartPhotoId && buildPublicPhotoUrl(context, counterpartPhotoId),
    },
    listingId: row.listingId,
    listingTitle: row.listingTitle,
    lastMessage: messageId ? { id: messageId, kind, senderId, body, sentAt: lastMessageAt } : null,
    lastMessageAt,
    unreadCount: row.unreadCount,
  };
}
