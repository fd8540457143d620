import { arrivalInstructionsInputSchema, type Booking } from '@semestay/contract/bookings';
import { useEffect, type ReactElement } from 'react';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { DiscardGuard, Notice, ScrollBody, showToast, SubmitButton } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import { arrivalFields } from './arrival-fields';
import { describeArrivalAudience } from './ArrivalSection';

const emptyInstructions = { keys: '', door: '', wifi: '', contact: '' };

export function ArrivalForm({ booking }: { booking: Booking }): ReactElement {
  const savedInstructions = booking.arrivalInstructions ?? emptyInstructions;
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: arrivalInstructionsInputSchema,
    defaultValues: savedInstructions,
    onSubmit: async (values) => {
      await sendBookingCommand(
        'PUT /bookings/:id/arrival-instructions',
        { id: booking.id },
        values,
      );
      showToast('Instructions saved');
      returnToBooking(booking.id);
    },
  });
  const { dirtyFields, isSubmitSuccessful } = form.formState;

  // A field that the user has not edited follows what another device saves.
  useEffect(() => {
    for (const { name } of arrivalFields) {
      if (!form.getFieldState(name).isDirty)
        form.resetField(name, { defaultValue: savedInstructions[name] });
    }
  }, [form, savedInstructions]);

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label="Save instructions"
          error={submitError}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Notice icon="lock-closed" message={describeArrivalAudience(booking)} />
      {arrivalFields.map(({ name, label, placeholder }) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={label}
          kind="multiline"
          placeholder={placeholder}
          autoCorrect={name !== 'wifi'}
          autoCapitalize={name === 'wifi' ? 'none' : 'sentences'}
        />
      ))}
      <DiscardGuard
        isDirty={Object.keys(dirtyFields).length > 0 && !isSubmitting && !isSubmitSuccessful}
      />
    </ScrollBody>
  );
}
