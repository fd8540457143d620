import {
  discoveryEndpoints,
  type PeopleFilters,
  type PersonCard,
  type PublicProfile,
} from '@semestay/contract/discovery';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { useDeckQuery, type DeckQuery } from './deck-query';

export const peopleKeys = {
  cards: ['people', 'cards'],
  profiles: ['people', 'profiles'],
} as const;

export function usePeopleDeck(filters: PeopleFilters): DeckQuery<PersonCard> {
  return useDeckQuery(peopleKeys.cards, filters, (cursor) =>
    callEndpoint(discoveryEndpoints.listPeople, { query: { ...filters, cursor } }),
  );
}

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  return useQuery({
    queryKey: [...peopleKeys.profiles, id],
    queryFn: () => callEndpoint(discoveryEndpoints.getPublicProfile, { params: { id } }),
  });
}
