import { bookingLimits, statementInputSchema, type Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { FormField } from '@/components/ui/FormField';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import { DisputeStatements } from './DisputeSection';
import { StatementForm } from './StatementForm';

export function DisputeReplyForm({ booking }: { booking: Booking }): ReactElement {
  const uploads = usePhotoUploads({ maxCount: bookingLimits.photoCount });
  const schemaForm = useSchemaForm({
    schema: statementInputSchema,
    defaultValues: { details: '' },
    onSubmit: async ({ details }) => {
      await sendBookingCommand(
        'POST /bookings/:id/dispute/reply',
        { id: booking.id },
        { details, photos: uploads.urls },
      );
      returnToBooking(booking.id);
    },
  });

  return (
    <StatementForm schemaForm={schemaForm} uploads={uploads} submitLabel="Send reply">
      <DisputeStatements booking={booking} />
      <FormField
        control={schemaForm.form.control}
        name="details"
        label="Your side"
        kind="multiline"
      />
    </StatementForm>
  );
}
