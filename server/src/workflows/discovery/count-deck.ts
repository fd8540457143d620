import { MAX_DECK_COUNT, type DeckCount, type ListingFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { countDeckCards } from '../../queries/deck';
import { createCardViewer } from './create-card-viewer';
import { resolveListingSearch } from './resolve-listing-search';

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
