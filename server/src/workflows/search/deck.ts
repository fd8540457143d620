import { limits, type Page } from '@semestay/contract/core';
import {
  MAX_DECK_COUNT,
  type DeckCount,
  type DeckQuery,
  type ListingCard,
  type ListingFilters,
} from '@semestay/contract/discovery';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor, timeAndIdKeySchema } from '../../database/paging';
import { countDeckRows, listDeckRows } from '../../queries/deck';
import { resolveListingSearch } from './resolve-listing-search';
import { toListingCard } from './to-listing-card';

const sortKeySchema = z.tuple([
  z.number().min(0).max(limits.amountCents),
  ...timeAndIdKeySchema.def.items,
]);

export async function listDeck(
  context: Context,
  userId: string,
  { cursor, limit, sort, ...filters }: DeckQuery,
): Promise<Page<ListingCard>> {
  const search = await resolveListingSearch(context, userId, filters);
  const afterKey = decodeCursor(cursor, sortKeySchema);
  const rows = await listDeckRows(context.database, search, {
    sort,
    afterKey,
    rowLimit: limit + 1,
  });
  return buildPage(
    rows,
    limit,
    (row) => [row.rank, row.publishedAt, row.id],
    (row) => toListingCard(context, row, search),
  );
}

/** Counting one card past the cap shows whether there are more. */
export const COUNT_LIMIT = MAX_DECK_COUNT + 1;

export function toDeckCount(cardCount: number): DeckCount {
  return { count: Math.min(cardCount, MAX_DECK_COUNT), isCapped: cardCount > MAX_DECK_COUNT };
}

export async function countDeck(
  context: Context,
  userId: string,
  filters: ListingFilters,
): Promise<DeckCount> {
  const search = await resolveListingSearch(context, userId, filters);
  return toDeckCount(await countDeckRows(context.database, search, COUNT_LIMIT));
}
