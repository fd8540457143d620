import {
  discoveryEndpoints,
  type DeckCount,
  type DeckSuggestions,
  type ListingCard,
} from '@semestay/contract/discovery';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DeckFilters } from '@/store/deck-filters';
import { useHasQueuedSwipes } from '@/store/swipes';
import { callEndpoint } from './client';
import { useDeckQuery, type DeckQuery } from './deck-query';
import { queryClient } from './query-client';

export const deckKeys = {
  all: ['deck'],
  cards: ['deck', 'cards'],
  count: ['deck', 'count'],
  suggestions: ['deck', 'suggestions'],
} as const;

// Every swipe changes the counts, so none is kept.
const uncachedOptions = { gcTime: 0, meta: { persist: false } };

export function useListingDeck({ originLabel, ...filters }: DeckFilters): DeckQuery<ListingCard> {
  return useDeckQuery(deckKeys.cards, filters, (cursor) =>
    callEndpoint(discoveryEndpoints.listDeck, { query: { ...filters, cursor } }),
  );
}

export function useDeckCount(
  { originLabel, ...query }: DeckFilters,
  isEnabled: boolean,
): UseQueryResult<DeckCount> {
  const hasQueuedSwipes = useHasQueuedSwipes(isEnabled);
  return useQuery({
    queryKey: [...deckKeys.count, query],
    queryFn: ({ signal }) => callEndpoint(discoveryEndpoints.countDeck, { query, signal }),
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
  return useQuery({
    queryKey: [...deckKeys.suggestions, query],
    queryFn: () => callEndpoint(discoveryEndpoints.getDeckSuggestions, { query }),
    enabled: !hasQueuedSwipes,
    ...uncachedOptions,
  });
}

export function refreshListingDeck(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: deckKeys.all });
}

export async function restorePassedListings(): Promise<void> {
  await callEndpoint(discoveryEndpoints.restorePassedListings);
  await refreshListingDeck();
}
