import type { ActivityItem, UnreadCounts } from '@semestay/contract/chat';
import type { Page, PageQuery } from '@semestay/contract/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../database/paging';
import {
  selectActivity,
  selectUnreadCounts,
  updateAlertsAsRead,
  updateAlertsAsReadByPath,
} from '../../queries/alerts';
import { requireFound } from '../../refusal-error';

const sequenceSchema = z.int().positive();

export async function listActivity(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ActivityItem>> {
  const beforeSequence = decodeCursor(cursor, sequenceSchema) ?? Number.MAX_SAFE_INTEGER;
  const rows = await selectActivity(context.database, userId, beforeSequence, limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => row.sequence,
    ({ sequence, ...item }) => item,
  );
}

export function getUnreadCounts(context: Context, userId: string): Promise<UnreadCounts> {
  return selectUnreadCounts(context.database, userId);
}

/** Alerts after `alertId` stay unread: the user has not seen them. */
export async function markActivityRead(
  context: Context,
  userId: string,
  alertId: string,
): Promise<void> {
  requireFound(await updateAlertsAsRead(context.database, userId, alertId));
}

export function markScreenAlertsRead(
  context: Context,
  userId: string,
  path: string,
): Promise<void> {
  return updateAlertsAsReadByPath(context.database, userId, path);
}
