import type { DeckCount, PersonCard, PublicProfile } from '@semestay/contract/discovery';
import { type UseQueryResult } from '@tanstack/react-query';
import type { PeopleDeckFilters } from '@/store/deck-filters';
import { useHasQueuedSwipes } from '@/store/swipes';
import { callEndpoint } from './client';
import { uncachedOptions, useDeckQuery, type DeckQuery } from './deck-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const peopleKeys = {
  all: ['people'],
  cards: ['people', 'cards'],
  passes: ['people', 'passes'],
  profiles: ['people', 'profiles'],
} as const;

export function usePeopleDeck({
  originLabel,
  ...filters
}: PeopleDeckFilters): DeckQuery<PersonCard> {
  return useDeckQuery(peopleKeys.cards, filters, (cursor) =>
    callEndpoint('GET /people', { query: { ...filters, cursor } }),
  );
}

/** Waits until the server has every swipe, so that the count is exact. */
export function usePassedPeopleCount({
  originLabel,
  ...query
}: PeopleDeckFilters): UseQueryResult<DeckCount> {
  return useScreenQuery({
    queryKey: [...peopleKeys.passes, query],
    queryFn: () => callEndpoint('GET /deck/people/passes', { query }),
    enabled: !useHasQueuedSwipes(),
    ...uncachedOptions,
  });
}

export function refreshPeople(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: peopleKeys.all });
}

export async function restorePassedPeople({
  originLabel,
  ...query
}: PeopleDeckFilters): Promise<void> {
  await callEndpoint('DELETE /deck/people/passes', { query });
  await refreshPeople();
}

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  return useScreenQuery({
    queryKey: [...peopleKeys.profiles, id],
    queryFn: () => callEndpoint('GET /people/:id', { params: { id } }),
  });
}
