import {
  isPublishedStatus,
  type Listing,
  type ListingChanges,
  type NewListing,
} from '@semestay/contract/listings';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeFailedUploads } from '@/lib/photo-uploads';
import { editorSteps, getStepIndex, type EditorStep } from './editor-steps';
import {
  listingFieldAliases,
  listingFormSchema,
  type ListingForm,
  type ListingFormValues,
} from './listing-form';

type RequestedStatus = ListingChanges['status'];

/** These fields take no focus, so nothing scrolls their error into view. */
const unfocusableFieldLabels: Partial<Record<keyof ListingFormValues, string>> = {
  city: 'city',
  roomType: 'room type',
  dates: 'available dates',
};

export interface ListingEditor {
  form: ListingForm;
  uploads: PhotoUploads;
  step: EditorStep;
  stepIndex: number;
  openStep: (stepIndex: number) => void;
  /** Stays on the current step while one of its fields is invalid. */
  openNextStep: () => Promise<void>;
  /** Saves and leaves the editor, or opens the first step that has a problem. */
  saveListing: (status?: RequestedStatus) => Promise<void>;
  isSaving: boolean;
  saveError: unknown;
}

function showSavedListing({ id, status }: Listing, requestedStatus: RequestedStatus): void {
  if (requestedStatus === 'active') return router.replace(`/listing/${id}/share?published=true`);
  showToast('Listing saved');
  router.dismissTo(`/my-listings?group=${isPublishedStatus(status) ? 'published' : status}`);
}

export function useListingEditor(
  initialState: { stepName?: string; values: ListingFormValues },
  uploads: PhotoUploads,
  writeListing: (fields: NewListing) => Promise<Listing>,
): ListingEditor {
  const [stepIndex, openStep] = useState(getStepIndex(initialState.stepName));
  const step = editorSteps[stepIndex] ?? editorSteps[0];
  const requestedStatus = useRef<RequestedStatus>(undefined);
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: listingFormSchema,
    defaultValues: initialState.values,
    fieldAliases: listingFieldAliases,
    async onSubmit(fields) {
      const status = requestedStatus.current;
      showSavedListing(await writeListing({ ...fields, photos: uploads.urls, status }), status);
    },
  });

  // The form revalidates only after a submit, and moving between steps submits nothing.
  useEffect(() => {
    const { unsubscribe } = form.watch((_values, { name }) => {
      if (name && form.getFieldState(name).invalid) void form.trigger(name);
    });
    return unsubscribe;
  }, [form]);

  function reportUnfocusableError({ fields }: EditorStep): void {
    const invalidField = fields.find((field) => form.getFieldState(field).invalid);
    const label = invalidField && unfocusableFieldLabels[invalidField];
    if (label) showToast(`Check the ${label}.`, 'caution');
  }

  async function openNextStep(): Promise<void> {
    if (await form.trigger(step.fields, { shouldFocus: true })) openStep(stepIndex + 1);
    else reportUnfocusableError(step);
  }

  async function saveListing(status?: RequestedStatus): Promise<void> {
    if (uploads.isUploading || uploads.hasFailed) {
      const message = uploads.hasFailed
        ? describeFailedUploads(uploads.photos)
        : 'Your photos are still uploading.';
      showToast(message, 'caution');
      return openStep(getStepIndex('photos'));
    }
    requestedStatus.current = status;
    await submit();
    const invalidStep = editorSteps.find(({ fields }) =>
      fields.some((field) => form.getFieldState(field).invalid),
    );
    if (!invalidStep) return;
    openStep(getStepIndex(invalidStep.name));
    reportUnfocusableError(invalidStep);
  }

  return {
    form,
    uploads,
    step,
    stepIndex,
    openStep,
    openNextStep,
    saveListing,
    isSaving: isSubmitting,
    saveError: submitError,
  };
}
