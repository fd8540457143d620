import { listingLimits, type Listing } from '@semestay/contract/listings';
import { useState, type ReactElement } from 'react';
import { Button, DiscardGuard } from '@/components/ui';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { updateListing } from '@/lib/api/listings';
import { ChangeTracker } from '@/lib/change-tracker';
import { hasPhotoChanges } from '@/lib/photo-uploads';
import { EditorBody } from './EditorBody';
import { toFormValues } from './listing-form';
import { StepTabs } from './StepTabs';
import { useListingEditor } from './useListingEditor';

interface ExistingListingEditorProps {
  listing: Listing;
  initialStepName?: string;
}

export function ExistingListingEditor({
  listing,
  initialStepName,
}: ExistingListingEditorProps): ReactElement {
  // Later refetches change `listing`, but edits are measured against what the form opened with.
  const [openedListing] = useState(listing);
  const [changeTracker] = useState(() => new ChangeTracker());
  const values = toFormValues(openedListing);
  const uploads = usePhotoUploads({
    maxCount: listingLimits.photoCount,
    initialUrls: openedListing.photos,
  });
  const editor = useListingEditor({ stepName: initialStepName, values }, uploads, (fields) => {
    const openedFields = { ...openedListing, devicePosition: values.devicePosition };
    return updateListing(listing.id, changeTracker.pickChangedFields(fields, openedFields));
  });
  const { form, isSaving } = editor;
  const { isDirty, isSubmitSuccessful } = form.formState;
  const havePhotosChanged = hasPhotoChanges(uploads.photos, openedListing.photos);

  return (
    <>
      <StepTabs stepIndex={editor.stepIndex} onChange={editor.openStep} />
      <EditorBody
        editor={editor}
        savedListing={listing}
        actions={<Button label="Save" isLoading={isSaving} onPress={editor.saveListing} />}
      />
      <DiscardGuard isDirty={(isDirty || havePhotosChanged) && !isSaving && !isSubmitSuccessful} />
    </>
  );
}
