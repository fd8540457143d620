import type { DeckSuggestions, ListingFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { countDeck } from './deck';
import { listPlaceRemovals, listWideningGroups, type FilterWidening } from './filter-widenings';
import { countPassedListings } from './passes';

export async function getDeckSuggestions(
  context: Context,
  userId: string,
  filters: ListingFilters,
): Promise<DeckSuggestions> {
  const current = await countDeck(context, userId, filters);
  const widenings: DeckSuggestions['widenings'] = [];

  async function addFirstGain(group: FilterWidening[]): Promise<void> {
    for (const { description, changes } of group) {
      const widerFilters = { ...filters, ...changes };
      const deckCount = await countDeck(context, userId, widerFilters);
      if (deckCount.count > current.count) {
        widenings.push({ ...deckCount, description, filters: widerFilters });
        return;
      }
    }
  }

  if (!current.isCapped) {
    for (const group of listWideningGroups(filters)) await addFirstGain(group);
    // Leaving the area is offered only when nothing in or near it would help.
    if (widenings.length === 0) await addFirstGain(listPlaceRemovals(filters));
  }
  return { widenings, passed: await countPassedListings(context, userId, filters) };
}
