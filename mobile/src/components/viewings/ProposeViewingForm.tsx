import { viewingProposalSchema, type Viewing } from '@semestay/contract/viewings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DiscardGuard, RadioGroup, ScrollBody, SubmitButton } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { proposeViewing } from '@/lib/api/viewings';
import { TimesField } from './TimesField';
import type { Counterpart } from './viewing-times';

const kindOptions = [
  { value: 'video', label: 'By video' },
  { value: 'in_person', label: 'In person' },
] as const;

export const locationFields = {
  video: {
    label: 'Video call link',
    hint: 'Make one in Zoom, Meet, FaceTime or any other app.',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  in_person: {
    label: 'Where to meet (optional)',
    hint: 'Semestay doesn’t share the address for a viewing.',
  },
} as const;

interface ProposeViewingFormProps {
  threadId: string;
  counterpart: Counterpart;
  /** The open proposal that this one replaces. */
  viewing: Viewing | null;
}

export function ProposeViewingForm({
  threadId,
  counterpart,
  viewing,
}: ProposeViewingFormProps): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: viewingProposalSchema,
    defaultValues: { kind: viewing?.kind ?? 'video', location: viewing?.location ?? '', times: [] },
    onSubmit: async (proposal) => {
      await proposeViewing(threadId, proposal);
      router.dismissTo(`/chat/${threadId}`);
    },
  });
  const { control } = form;
  const { isDirty, isSubmitSuccessful } = form.formState;
  const kind = useController({ control, name: 'kind' }).field;
  const times = useController({ control, name: 'times' });

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label="Send proposal"
          error={submitError}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <RadioGroup
        label="How"
        variant="chips"
        options={kindOptions}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormField control={control} name="location" {...locationFields[kind.value]} />
      <TimesField
        times={times.field.value}
        onChange={times.field.onChange}
        counterpart={counterpart}
        error={times.fieldState.error?.message}
      />
      <DiscardGuard isDirty={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </ScrollBody>
  );
}
