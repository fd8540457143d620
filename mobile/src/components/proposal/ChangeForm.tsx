import {
  listChangeableTerms,
  listChangedTerms,
  mergeTerms,
  needsNewSignatures,
  type AgreementDraft,
  type Booking,
  type BookingTerms,
  type SignatureInput,
} from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { getCounterpartName } from '@/components/booking/party-names';
import {
  AppText,
  DateField,
  DiscardGuard,
  Notice,
  ScrollBody,
  SubmitButton,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import { createChangeFormSchema, toFormInput, type ChangeFormInput } from './change-form-schema';
import { ChangePreview } from './ChangePreview';
import { DraftSigning } from './DraftSigning';

interface TermFieldsProps {
  booking: Booking;
  form: SchemaForm<ChangeFormInput, BookingTerms>['form'];
}

function TermFields({ booking, form }: TermFieldsProps): ReactElement {
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const { errors } = form.formState;
  const termNames = listChangeableTerms(booking.state);

  function changeDate(name: 'startDate' | 'endDate', date: CalendarDate): void {
    form.setValue(name, date, { shouldDirty: true });
    void form.trigger(['startDate', 'endDate']);
  }

  return (
    <>
      {termNames.includes('startDate') && (
        <DateField
          label="Move-in"
          value={startDate}
          minDate={booking.today}
          error={errors.startDate?.message}
          onChange={(date) => changeDate('startDate', date)}
        />
      )}
      <DateField
        label="Last day"
        value={endDate}
        minDate={booking.today}
        error={errors.endDate?.message}
        onChange={(date) => changeDate('endDate', date)}
      />
      {termNames.includes('rentCents') && (
        <>
          <FormField
            control={form.control}
            name="rentCents"
            label="Monthly rent, in USD"
            kind="amount"
          />
          <FormField
            control={form.control}
            name="depositCents"
            label="Deposit, in USD"
            kind="amount"
          />
        </>
      )}
    </>
  );
}

export function ChangeForm({ booking }: { booking: Booking }): ReactElement {
  const { id, proposal, revision } = booking;
  const [draft, setDraft] = useState<AgreementDraft>();
  const needsSignature = needsNewSignatures(booking.state);
  const sending = useMutation({
    mutationFn: (body: BookingTerms & Partial<SignatureInput>) =>
      sendBookingCommand(
        'POST /bookings/:id/proposals',
        { id },
        { ...body, expectedRevision: revision },
      ),
  });
  // The booking also decides, so that a proposal whose response was lost is not sent a second time.
  const isSent =
    sending.isSuccess ||
    (sending.isError &&
      proposal?.proposedBy === booking.role &&
      listChangedTerms(proposal, sending.variables).length === 0);
  useEffect(() => {
    if (isSent) returnToBooking(id);
  }, [isSent, id]);

  const schema = createChangeFormSchema(booking);
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema,
    defaultValues: toFormInput(proposal ?? booking),
    onSubmit: async (terms) => {
      if (needsSignature)
        setDraft(await sendBookingCommand('POST /bookings/:id/proposals/preview', { id }, terms));
      else await sending.mutateAsync(terms);
    },
  });
  const terms = schema.safeParse(useWatch({ control: form.control })).data;
  const isUnchanged = terms !== undefined && listChangedTerms(booking, terms).length === 0;

  const footer = (
    <SubmitButton
      label={needsSignature ? 'Review new agreement' : 'Send proposal'}
      error={submitError}
      isLoading={isSubmitting}
      isDisabled={isUnchanged}
      onPress={submit}
    />
  );

  return (
    <>
      {draft ? (
        <DraftSigning
          booking={booking}
          draft={draft}
          onSign={(signature) => sending.mutateAsync({ ...mergeTerms(draft.terms), ...signature })}
          onEdit={() => setDraft(undefined)}
        />
      ) : (
        <ScrollBody footer={footer}>
          <AppText color="muted">
            Nothing changes unless {getCounterpartName(booking)} agrees.
          </AppText>
          {proposal && <Notice message="Sending this replaces the proposal that is open now." />}
          <TermFields booking={booking} form={form} />
          {terms && !isUnchanged && <ChangePreview booking={booking} terms={terms} />}
        </ScrollBody>
      )}
      <DiscardGuard isDirty={form.formState.isDirty && !sending.isPending && !isSent} />
    </>
  );
}
