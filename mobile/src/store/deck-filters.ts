import type { ListingFilters, PeopleFilters } from '@semestay/contract/discovery';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persist-options';
import { addSignOutListener } from './session';

export interface DeckFilters extends ListingFilters {
  /** The name of the campus, ZIP or location at `lat` and `lng`. */
  originLabel?: string;
}

interface DeckFiltersState {
  listingFilters: DeckFilters;
  peopleFilters: PeopleFilters;
}

const initialState: DeckFiltersState = { listingFilters: {}, peopleFilters: {} };

export const useDeckFiltersStore = create<DeckFiltersState>()(
  persist(() => initialState, createPersistOptions({ name: 'semestay.deck-filters', version: 1 })),
);

addSignOutListener(() => useDeckFiltersStore.setState(initialState));

export function useListingFilters(): DeckFilters {
  return useDeckFiltersStore((state) => state.listingFilters);
}

export function setListingFilters(listingFilters: DeckFilters): void {
  useDeckFiltersStore.setState({ listingFilters });
}

export function usePeopleFilters(): PeopleFilters {
  return useDeckFiltersStore((state) => state.peopleFilters);
}

export function setPeopleFilters(peopleFilters: PeopleFilters): void {
  useDeckFiltersStore.setState({ peopleFilters });
}
