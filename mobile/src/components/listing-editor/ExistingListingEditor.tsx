import type { Listing } from '@semestay/contract/listings';
import { useState, type ReactElement } from 'react';
import { Button, DiscardGuard, SegmentedTabs } from '@/components/ui';
import { updateListing } from '@/lib/api/listings';
import { editorSteps, getStepIndex } from './editor-steps';
import { EditorBody } from './EditorBody';
import { toFormValues } from './listing-form';
import { useListingEditor } from './useListingEditor';

const stepTabs = editorSteps.map((step, index) => ({ value: index, label: step.tabLabel }));

interface ExistingListingEditorProps {
  listing: Listing;
  initialStepName?: string;
}

export function ExistingListingEditor({
  listing,
  initialStepName,
}: ExistingListingEditorProps): ReactElement {
  const [initialState] = useState({
    stepIndex: getStepIndex(initialStepName),
    values: toFormValues(listing),
    photoUrls: listing.photos,
  });
  const editor = useListingEditor(initialState, (fields) => {
    // Left out, the stored position is kept only as long as the street address is the same.
    const isStoredPosition = fields.devicePosition?.lat === listing.lat;
    return updateListing(listing.id, {
      ...fields,
      devicePosition: isStoredPosition ? undefined : fields.devicePosition,
    });
  });
  const { form, uploads, isSaving } = editor;
  const { isDirty, isSubmitSuccessful } = form.formState;
  const havePhotosChanged =
    uploads.isUploading || uploads.urls.join() !== initialState.photoUrls.join();

  return (
    <>
      <SegmentedTabs tabs={stepTabs} value={editor.stepIndex} onChange={editor.openStep} />
      <EditorBody
        editor={editor}
        actions={<Button label="Save" isLoading={isSaving} onPress={editor.saveListing} />}
      />
      <DiscardGuard isDirty={(isDirty || havePhotosChanged) && !isSaving && !isSubmitSuccessful} />
    </>
  );
}
