import { idSchema, type Page } from '@semestay/contract/core';
import type { DeckQuery, ListingCard } from '@semestay/contract/discovery';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../database/paging';
import { JsonText, serializePage } from '../../json-text';
import { selectDeckPage } from '../../queries/deck';
import { createCardViewer } from './create-card-viewer';
import { resolveListingSearch } from './resolve-listing-search';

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
