import type { BookingSummary } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { setListingFilters, useListingFilters } from '@/store/deck-filters';

/** For a tenant who lost a place: opens the deck on the same city and dates. */
export function SimilarPlacesButton({ booking }: { booking: BookingSummary }): ReactElement | null {
  const filters = useListingFilters();
  const { role, closureCause, listing, startDate, endDate, today } = booking;
  if (role !== 'tenant' || !closureCause || closureCause === 'tenant' || endDate < today)
    return null;

  function openDeck(): void {
    const place = filters.city === listing.city ? filters : { city: listing.city };
    const dates = startDate < today ? {} : { from: startDate, to: endDate };
    setListingFilters({ ...place, ...dates });
    router.dismissTo('/');
  }

  return <Button label="See similar places" icon="search" size="small" onPress={openDeck} />;
}
