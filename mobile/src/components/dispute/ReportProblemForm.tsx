import {
  bookingLimits,
  disputeInputSchema,
  disputeReasonLabels,
  disputeReasons,
  getFirstPaymentCents,
  statementInputSchema,
  type Booking,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { Deadline } from '@/components/booking/Deadline';
import { getCounterpartName } from '@/components/booking/party-names';
import { Notice, RadioGroup } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import { StatementForm } from './StatementForm';

// The API defaults a missing reason; the form asks for one.
const reportSchema = statementInputSchema.extend({
  reason: disputeInputSchema.shape.reason.unwrap(),
});
const reasonOptions = disputeReasons.map((value) => ({ value, label: disputeReasonLabels[value] }));

export function ReportProblemForm({ booking }: { booking: Booking }): ReactElement {
  const uploads = usePhotoUploads({ maxCount: bookingLimits.photoCount });
  const schemaForm = useSchemaForm({
    schema: reportSchema,
    defaultValues: { details: '' },
    onSubmit: async (report) => {
      await sendBookingCommand(
        'POST /bookings/:id/dispute',
        { id: booking.id },
        { ...report, photos: uploads.urls },
      );
      returnToBooking(booking.id);
    },
  });
  const { control } = schemaForm.form;
  const reason = useController({ control, name: 'reason' });

  return (
    <StatementForm schemaForm={schemaForm} uploads={uploads} submitLabel="Send report">
      <Notice
        tone="good"
        icon="shield-checkmark"
        message={
          `Once you send this, your ${formatMoney(getFirstPaymentCents(booking))} stays in ` +
          `escrow until support decides. ${getCounterpartName(booking)} can reply once.`
        }
      />
      <Deadline booking={booking} label="Send it before" />
      <RadioGroup
        label="What is wrong?"
        options={reasonOptions}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error?.message}
      />
      <FormField control={control} name="details" label="What happened?" kind="multiline" />
    </StatementForm>
  );
}
