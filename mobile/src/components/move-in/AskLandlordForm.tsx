import {
  LANDLORD_LINK_DAYS,
  landlordRequestSchema,
  type Booking,
} from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import { useEffect, useState, type ReactElement } from 'react';
import { BookingPlaceRow } from '@/components/booking/BookingPlaceRow';
import { getCounterpartName } from '@/components/booking/party-names';
import { AppText, Notice, ScrollBody, showToast, SubmitButton } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import { isTransientError } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation';

export function AskLandlordForm({ booking }: { booking: Booking }): ReactElement {
  const { id, startDate, endDate, landlordConsent } = booking;
  const lastAsked = landlordConsent.openRequest ?? landlordConsent.answers.at(-1);
  const tenantName = getCounterpartName(booking);
  const sentAt = landlordConsent.openRequest?.sentAt;
  const [previousSentAt, setPreviousSentAt] = useState<string>();
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: landlordRequestSchema,
    defaultValues: { email: lastAsked?.email ?? '' },
    onSubmit: async (request) => {
      setPreviousSentAt(sentAt);
      await sendBookingCommand('POST /bookings/:id/landlord-consent', { id }, request);
    },
  });
  // The booking also decides, so that a request whose response was lost is not mailed twice.
  const isSent =
    form.formState.isSubmitSuccessful ||
    (isTransientError(submitError) && sentAt !== undefined && sentAt !== previousSentAt);
  useEffect(() => {
    if (!isSent) return;
    showToast('Request sent');
    navigateBack(`/booking/${id}`);
  }, [isSent, id]);

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label="Send request"
          error={submitError}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <BookingPlaceRow booking={booking} />
      <AppText color="muted">
        We email your landlord a link. With no account, they approve by typing their name, or
        decline. You and {tenantName} are told either way.
      </AppText>
      <FormField
        control={form.control}
        name="email"
        label="Landlord’s email"
        kind="email"
        autoComplete="off"
        hint={`${tenantName} sees this address too. The link works for ${LANDLORD_LINK_DAYS} days.`}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Notice
        icon="eye"
        title="What your landlord sees"
        message={`Both your names, the address, and the dates ${formatDateRange(startDate, endDate)}. Not the rent.`}
      />
    </ScrollBody>
  );
}
