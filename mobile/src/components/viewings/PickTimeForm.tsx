import { viewingChoiceSchema } from '@semestay/contract/viewings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RadioGroup, ScrollBody, SubmitButton } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirmViewing } from '@/lib/api/viewings';
import { locationFields } from './ProposeViewingForm';
import { describeTime } from './viewing-times';
import { ViewingActions, type ViewingProps } from './ViewingActions';
import { ViewingSummary } from './ViewingSummary';

export function PickTimeForm({ viewing, counterpart }: ViewingProps): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: viewingChoiceSchema,
    defaultValues: { startsAt: '', location: '' },
    onSubmit: async (choice) => {
      await confirmViewing(viewing.id, choice);
      router.dismissTo(`/chat/${viewing.threadId}`);
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'startsAt' });

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label="Confirm this time"
          error={submitError}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ViewingSummary viewing={viewing} />
      <RadioGroup
        label="Pick a time"
        options={viewing.times.map((time) => ({ value: time, ...describeTime(time, counterpart) }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {viewing.location === '' && (
        <FormField control={form.control} name="location" {...locationFields.in_person} />
      )}
      <ViewingActions viewing={viewing} counterpart={counterpart} />
    </ScrollBody>
  );
}
