import {
  bookingRefusals,
  bookingRequestSchema,
  meetsMinimumStay,
  type BookingRequest,
} from '@semestay/contract/bookings';
import { intersectDates, type DateRange } from '@semestay/contract/core';
import {
  dropPastDays,
  findCoveringDates,
  listShownDates,
  type Listing,
} from '@semestay/contract/listings';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { PartialDateRange } from '@/components/ui';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { requestBooking } from '@/lib/api/bookings';
import { isRefusal } from '@/lib/api/errors';
import { fetchListing } from '@/lib/api/listings';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters, type DeckFilters } from '@/store/deck-filters';

interface StayRequestForm extends SchemaForm<z.input<typeof bookingRequestSchema>, BookingRequest> {
  /** A stay must lie within one of these. */
  requestableDates: DateRange[];
  selectedRange: PartialDateRange;
  selectRange: (range: PartialDateRange) => void;
  dateError: string | undefined;
}

/** The part of the searched dates that the listing covers. An empty string is no date. */
function getInitialRange(
  { from, to }: DeckFilters,
  requestableDates: DateRange[],
): Pick<BookingRequest, 'startDate' | 'endDate'> {
  const noDates = { startDate: '', endDate: '' };
  if (!from || !to) return noDates;
  const overlaps = requestableDates.map((dates) => intersectDates(dates, { from, to }));
  const stay = overlaps.find((dates) => meetsMinimumStay(dates.from, dates.to));
  return stay ? { startDate: stay.from, endDate: stay.to } : noDates;
}

export function useStayRequestForm(
  listing: Listing,
  teamId: string | undefined,
  offer: BookingRequest['offer'],
): StayRequestForm {
  const requestableDates = dropPastDays(listShownDates(listing), useToday(listing.timeZone));
  const filters = useListingFilters();
  // A refetch can change `listing` just before a press, so only a refusal moves this to a new price.
  const [expectedListing, setExpectedListing] = useState(listing);

  async function sendRequest(request: BookingRequest): Promise<void> {
    const { priceCents: expectedRentCents, depositCents: expectedDepositCents } = expectedListing;
    try {
      const booking = await requestBooking({
        ...request,
        teamId,
        offer,
        expectedRentCents,
        expectedDepositCents,
      });
      router.replace(`/booking/${booking.id}`);
    } catch (error) {
      if (isRefusal(error, bookingRefusals.termsChanged))
        setExpectedListing(await fetchListing(listing.id));
      throw error;
    }
  }

  const schemaForm = useSchemaForm({
    schema: bookingRequestSchema,
    defaultValues: {
      listingId: listing.id,
      note: '',
      ...getInitialRange(filters, requestableDates),
    },
    onSubmit: sendRequest,
  });
  const { form } = schemaForm;
  const { errors } = form.formState;
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const hasClosedDays = endDate !== '' && !findCoveringDates(requestableDates, startDate, endDate);

  function selectRange(range: PartialDateRange): void {
    form.setValue('startDate', range.startDate ?? '');
    form.setValue('endDate', range.endDate ?? '');
    form.clearErrors(['startDate', 'endDate']);
    if (range.endDate) void form.trigger('endDate');
  }

  return {
    ...schemaForm,
    requestableDates,
    selectedRange: { startDate: startDate || null, endDate: endDate || null },
    selectRange,
    dateError: hasClosedDays
      ? 'Some of these days are not available. Choose other dates.'
      : (errors.startDate?.message ?? errors.endDate?.message),
  };
}
