import type { CalendarDate } from '@semestay/contract/core';
import type {
  DeckSort,
  ListingFilters,
  PeopleFilters,
  PlaceFilters,
} from '@semestay/contract/discovery';
import { searchRadii, skipPastDays } from '@semestay/contract/schemaless';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persist-options';
import { addSignOutListener } from './session';

/** One place and one radius. `toSearchPlace` sets the place's fields together. */
export interface SearchPlace extends PlaceFilters {
  /** The name of the campus, ZIP or location at `lat` and `lng`. Unset for a city's centre. */
  originLabel?: string;
}

export type DeckFilters = ListingFilters & SearchPlace;
export type PeopleDeckFilters = PeopleFilters & SearchPlace;

interface DeckFiltersState {
  listingFilters: DeckFilters;
  peopleFilters: PeopleDeckFilters;
  view: 'deck' | 'list';
  listSort: DeckSort;
}

const initialState: DeckFiltersState = {
  listingFilters: {},
  peopleFilters: {},
  view: 'deck',
  listSort: 'distance',
};

/** In version 1 the origin could lie outside the city. With a radius, only the origin counts. */
function migrateFilters(storedState: unknown): DeckFiltersState {
  const state = { ...initialState, ...(storedState as Partial<DeckFiltersState>) };
  if (!state.listingFilters.originLabel) return state;
  const listingFilters = { ...state.listingFilters, radiusMiles: searchRadii.defaultMiles };
  return { ...state, listingFilters };
}

export const useDeckFiltersStore = create<DeckFiltersState>()(
  persist(
    () => initialState,
    createPersistOptions({ name: 'semestay.deck-filters', version: 2, migrate: migrateFilters }),
  ),
);

addSignOutListener(() => useDeckFiltersStore.setState(initialState));

export function useListingFilters(): DeckFilters {
  return useDeckFiltersStore((state) => state.listingFilters);
}

export function setListingFilters(listingFilters: DeckFilters): void {
  useDeckFiltersStore.setState({ listingFilters });
}

export function usePeopleFilters(): PeopleDeckFilters {
  return useDeckFiltersStore((state) => state.peopleFilters);
}

export function setPeopleFilters(peopleFilters: PeopleDeckFilters): void {
  useDeckFiltersStore.setState({ peopleFilters });
}

/** Counts a date range that has begun from `today`, and drops one that is over. */
export function advanceFilterDates<Filters extends DeckFilters | PeopleDeckFilters>(
  filters: Filters,
  today: CalendarDate,
): Filters {
  if (filters.to && filters.to < today) return { ...filters, from: undefined, to: undefined };
  return skipPastDays(filters, today);
}
