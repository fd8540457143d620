import { useEffect } from 'react';
import { useServerInfo, useToday } from '@/lib/api/server-info';
import {
  advanceFilterDates,
  setListingFilters,
  setPeopleFilters,
  useListingFilters,
  usePeopleFilters,
} from '@/store/deck-filters';

/** Keeps past days out of the stored filters, and so out of every total that is priced from them. */
export function useCurrentFilterDates(): void {
  const listingFilters = useListingFilters();
  const peopleFilters = usePeopleFilters();
  const today = useToday();
  const hasServerDate = useServerInfo().isSuccess;

  useEffect(() => {
    if (!hasServerDate) return;
    setListingFilters(advanceFilterDates(listingFilters, today));
    setPeopleFilters(advanceFilterDates(peopleFilters, today));
  }, [hasServerDate, listingFilters, peopleFilters, today]);
}
