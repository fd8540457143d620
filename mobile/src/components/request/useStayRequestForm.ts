import {
  bookingRequestSchema,
  meetsMinimumStay,
  type BookingRequest,
} from '@semestay/contract/bookings';
import type { Listing } from '@semestay/contract/listings';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { DateRange, PartialDateRange } from '@/components/ui';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { requestBooking } from '@/lib/api/bookings';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters, type DeckFilters } from '@/store/deck-filters';

interface StayRequestForm extends SchemaForm<z.input<typeof bookingRequestSchema>, BookingRequest> {
  /** The longest stay that can still be requested. */
  bookableRange: DateRange;
  selectedRange: PartialDateRange;
  selectRange: (range: PartialDateRange) => void;
  dateError: string | undefined;
}

/** The dates of the user's search when the listing covers them. An empty string is no date. */
function getInitialRange({ from, to }: DeckFilters, bookableRange: DateRange): DateRange {
  if (
    from &&
    to &&
    from >= bookableRange.startDate &&
    to <= bookableRange.endDate &&
    meetsMinimumStay(from, to)
  ) {
    return { startDate: from, endDate: to };
  }
  return { startDate: '', endDate: '' };
}

export function useStayRequestForm(listing: Listing, teamId: string | undefined): StayRequestForm {
  const today = useToday(listing.timeZone);
  const filters = useListingFilters();
  const bookableRange = {
    startDate: listing.availableFrom > today ? listing.availableFrom : today,
    endDate: listing.availableTo,
  };
  const schemaForm = useSchemaForm({
    schema: bookingRequestSchema,
    defaultValues: { listingId: listing.id, note: '', ...getInitialRange(filters, bookableRange) },
    onSubmit: async (request) => {
      const booking = await requestBooking({ ...request, teamId });
      router.replace(`/booking/${booking.id}`);
    },
  });
  const { form } = schemaForm;
  const { errors } = form.formState;
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });

  function selectRange(range: PartialDateRange): void {
    form.setValue('startDate', range.startDate ?? '');
    form.setValue('endDate', range.endDate ?? '');
    form.clearErrors(['startDate', 'endDate']);
    if (range.endDate) void form.trigger('endDate');
  }

  return {
    ...schemaForm,
    bookableRange,
    selectedRange: { startDate: startDate || null, endDate: endDate || null },
    selectRange,
    dateError: errors.startDate?.message ?? errors.endDate?.message,
  };
}
