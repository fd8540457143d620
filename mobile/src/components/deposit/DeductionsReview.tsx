import { statementInputSchema, type Booking } from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { Deadline } from '@/components/booking/Deadline';
import { getCounterpartName } from '@/components/booking/party-names';
import {
  AppText,
  Button,
  ConfirmSheet,
  ScrollBody,
  Sheet,
  SubmitButton,
  type SheetControlProps,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import { DepositDetails } from './DepositSection';
import { RoomPhotosLink } from './RoomPhotosLink';

function ContestSheet({
  bookingId,
  ...sheetProps
}: SheetControlProps & { bookingId: string }): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: statementInputSchema,
    defaultValues: { details: '' },
    onSubmit: async (statement) => {
      await sendBookingCommand('POST /bookings/:id/deposit/contest', { id: bookingId }, statement);
      returnToBooking(bookingId);
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title="Contest the deductions"
      footer={
        <SubmitButton
          label="Send to support"
          error={submitError}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="muted">
        Support reads your side, looks at the room photos and decides how much you get back.
      </AppText>
      <FormField
        control={form.control}
        name="details"
        label="Why do you disagree?"
        kind="multiline"
      />
    </Sheet>
  );
}

export function DeductionsReview({ booking }: { booking: Booking }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'accept' | 'contest' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function acceptDeductions(): Promise<void> {
    await sendBookingCommand('POST /bookings/:id/deposit/accept', { id: booking.id });
    returnToBooking(booking.id);
  }

  const footer = (
    <>
      <Button label="Accept deductions" onPress={() => setOpenSheet('accept')} />
      <Button
        label="Contest deductions"
        variant="outline"
        size="small"
        onPress={() => setOpenSheet('contest')}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <AppText color="muted">{booking.status.sentence}</AppText>
      <DepositDetails booking={booking} />
      <Deadline booking={booking} />
      <RoomPhotosLink bookingId={booking.id} />
      <ConfirmSheet
        isOpen={openSheet === 'accept'}
        onClose={closeSheet}
        title="Accept the deductions?"
        message={`${getCounterpartName(booking)} keeps the deducted amount, and you can’t contest it later.`}
        confirmLabel="Yes, accept"
        onConfirm={acceptDeductions}
      />
      <ContestSheet isOpen={openSheet === 'contest'} onClose={closeSheet} bookingId={booking.id} />
    </ScrollBody>
  );
}
