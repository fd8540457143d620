import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PhotoUploadGrid } from '@/components/photos/PhotoUploadGrid';
import { SendPhotosButton } from '@/components/room-photos/SendPhotosButton';
import { DiscardGuard, FieldLayout, ScrollBody } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import type { SchemaForm } from '@/hooks/useSchemaForm';

interface StatementFormProps<Input extends FieldValues, Output> {
  schemaForm: SchemaForm<Input, Output>;
  uploads: PhotoUploads;
  submitLabel: string;
  /** The fields above the photos. */
  children: ReactNode;
}

/** One party's side of a dispute: their fields, their photos and the button that sends both. */
export function StatementForm<Input extends FieldValues, Output>({
  schemaForm,
  uploads,
  submitLabel,
  children,
}: StatementFormProps<Input, Output>): ReactElement {
  const { form, submit, isSubmitting, submitError } = schemaForm;
  const { isDirty, isSubmitSuccessful } = form.formState;
  const hasInput = isDirty || uploads.photos.length > 0;

  const footer = (
    <SendPhotosButton
      uploads={uploads}
      label={submitLabel}
      error={submitError}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <ScrollBody footer={footer}>
      {children}
      <FieldLayout
        label="Photos (optional)"
        hint="Support and both of you see what you send. It can’t be edited later."
      >
        <PhotoUploadGrid uploads={uploads} />
      </FieldLayout>
      <DiscardGuard isDirty={hasInput && !isSubmitting && !isSubmitSuccessful} />
    </ScrollBody>
  );
}
