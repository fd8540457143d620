import type {
  DeckCount,
  DeckSort,
  DeckSuggestions,
  ListingCard,
  NearFits,
} from '@semestay/contract/discovery';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { DeckFilters } from '@/store/deck-filters';
import { useHasQueuedSwipes, useSwipesStore } from '@/store/swipes';
import { callEndpoint } from './client';
import { uncachedOptions, useDeckQuery, type DeckQuery } from './deck-query';
import type { PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const deckKeys = {
  all: ['deck'],
  cards: ['deck', 'cards'],
  list: ['deck', 'list'],
  nearFits: ['deck', 'near-fits'],
  count: ['deck', 'count'],
  suggestions: ['deck', 'suggestions'],
} as const;

export function useListingDeck({ originLabel, ...filters }: DeckFilters): DeckQuery<ListingCard> {
  return useDeckQuery(deckKeys.cards, filters, (cursor) =>
    callEndpoint('GET /listings', { query: { ...filters, cursor }, skipsReadPause: true }),
  );
}

/** The deck as a list. A place leaves it as soon as it is saved. */
export function useListingList(
  { originLabel, ...filters }: DeckFilters,
  sort: DeckSort,
): PagedQuery<ListingCard> {
  const swipedIds = useSwipesStore((state) => state.swipedIds);
  const { query } = useDeckQuery(deckKeys.list, { ...filters, sort }, (cursor) =>
    callEndpoint('GET /listings', { query: { ...filters, sort, cursor }, skipsReadPause: true }),
  );
  if (!query.data) return query;
  return { ...query, data: query.data.filter(({ id }) => !swipedIds.includes(id)) };
}

export function useNearFits({ originLabel, ...query }: DeckFilters): UseQueryResult<NearFits> {
  return useScreenQuery({
    queryKey: [...deckKeys.nearFits, query],
    queryFn: () => callEndpoint('GET /deck/near-fits', { query }),
    enabled: Boolean(query.from && query.to),
    ...uncachedOptions,
  });
}

export function useDeckCount(
  { originLabel, ...query }: DeckFilters,
  isEnabled: boolean,
): UseQueryResult<DeckCount> {
  const hasQueuedSwipes = useHasQueuedSwipes(isEnabled);
  return useScreenQuery({
    queryKey: [...deckKeys.count, query],
    queryFn: ({ signal }) => callEndpoint('GET /deck/count', { query, signal }),
    enabled: isEnabled && !hasQueuedSwipes,
    placeholderData: keepPreviousData,
    ...uncachedOptions,
  });
}

/** Waits until the server has every swipe, so that the counts are exact. */
export function useDeckSuggestions({
  originLabel,
  ...query
}: DeckFilters): UseQueryResult<DeckSuggestions> {
  const hasQueuedSwipes = useHasQueuedSwipes();
  return useScreenQuery({
    queryKey: [...deckKeys.suggestions, query],
    queryFn: () => callEndpoint('GET /deck/suggestions', { query }),
    enabled: !hasQueuedSwipes,
    ...uncachedOptions,
  });
}

export function refreshListingDeck(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: deckKeys.all });
}

export async function restorePassedListings({ originLabel, ...query }: DeckFilters): Promise<void> {
  await callEndpoint('DELETE /deck/passes', { query });
  await refreshListingDeck();
}
