import type { DeckSuggestions, ListingFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { countSuggestions } from '../../queries/deck';
import { COUNT_LIMIT, countDeck, toDeckCount } from './deck';
import { listWideningGroups } from './filter-widenings';
import { createCardViewer, resolveListingSearch } from './resolve-listing-search';

export async function getDeckSuggestions(
  context: Context,
  userId: string,
  filters: ListingFilters,
): Promise<DeckSuggestions> {
  const search = await resolveListingSearch(context, filters);
  const groups = listWideningGroups(filters);
  const { firstHits, passedCount } = await countSuggestions(
    context.database,
    createCardViewer(context, userId),
    search,
    groups.map((group) => group.map(({ changes }) => ({ ...search, ...changes }))),
    COUNT_LIMIT,
  );

  const widenings = firstHits.flatMap((hit, groupIndex) => {
    const widening = hit && groups[groupIndex]?.[hit.searchIndex];
    if (!widening) return [];
    return {
      ...toDeckCount(hit.cardCount),
      description: widening.description,
      filters: { ...filters, ...widening.changes },
    };
  });

  // Leaving the city is offered only when nothing in it would help.
  if (widenings.length === 0 && filters.city) {
    const anyCityFilters = { ...filters, city: undefined };
    const deckCount = await countDeck(context, userId, anyCityFilters);
    if (deckCount.count > 0) {
      widenings.push({ ...deckCount, description: 'in other cities', filters: anyCityFilters });
    }
  }
  return { widenings, passed: toDeckCount(passedCount) };
}
