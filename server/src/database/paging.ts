import { coreRefusals, idSchema, instantSchema, type Page } from '@semestay/contract/core';
import { z } from 'zod';
import { createFieldRefusal } from '../refusal-error';

/** PostgreSQL cannot parse the year 0, or a very long fraction of a second. */
const cursorInstantSchema = instantSchema.startsWith('2').max(32);

/** The sort key of a list that is ordered by a timestamp and then by id. */
export const timeAndIdKeySchema = z.tuple([cursorInstantSchema, idSchema]);
export type TimeAndIdKey = z.infer<typeof timeAndIdKeySchema>;

/** Sorts after every real key, so the first page of a newest-first list needs no SQL of its own. */
export const MAX_TIME_AND_ID_KEY: TimeAndIdKey = [
  'infinity',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
];

export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldRefusal(
      coreRefusals.invalidInput,
      'cursor',
      'cursor must be the nextCursor of an earlier page.',
    );
  }
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page follows. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
