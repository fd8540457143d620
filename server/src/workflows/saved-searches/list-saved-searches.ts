import type { Page, PageQuery } from '@semestay/contract/core';
import type { SavedSearch } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { selectSavedSearches } from '../../queries/saved-searches';

export async function listSavedSearches(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SavedSearch>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  return buildPage(
    await selectSavedSearches(context.database, userId, beforeKey, limit + 1),
    limit,
    (row) => [row.createdAt, row.id],
    (row) => row,
  );
}
