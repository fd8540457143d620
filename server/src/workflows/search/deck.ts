import { idSchema, type Page } from '@semestay/contract/core';
import {
  MAX_DECK_COUNT,
  type DeckCount,
  type DeckQuery,
  type ListingCard,
  type ListingFilters,
} from '@semestay/contract/discovery';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../database/paging';
import { JsonText, serializePage } from '../../json-text';
import { countDeckCards, selectDeckPage } from '../../queries/deck';
import { createCardViewer, resolveListingSearch } from './resolve-listing-search';

const sortKeySchema = z.tuple([z.number().nullable(), idSchema]);

export async function listDeck(
  context: Context,
  userId: string,
  { cursor, limit, ...filters }: DeckQuery,
): Promise<JsonText<Page<ListingCard>>> {
  const rows = await selectDeckPage(
    context.database,
    createCardViewer(context, userId),
    await resolveListingSearch(context, filters),
    decodeCursor(cursor, sortKeySchema),
    limit + 1,
  );
  return serializePage(
    buildPage(
      rows,
      limit,
      (row) => [row.distance, row.sortKey],
      (row) => new JsonText<ListingCard>(row.cardJson),
    ),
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
  const viewer = createCardViewer(context, userId);
  const search = await resolveListingSearch(context, filters);
  return toDeckCount(await countDeckCards(context.database, viewer, search, COUNT_LIMIT));
}
