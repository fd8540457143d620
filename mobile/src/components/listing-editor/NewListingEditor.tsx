import { listingLimits } from '@semestay/contract/listings';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  FontScaleLimit,
  HardwareBackHandler,
  IconButton,
  ProgressBar,
} from '@/components/ui';
import { useDraftPhotoUploads } from '@/hooks/useDraftPhotoUploads';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { createListing } from '@/lib/api/listings';
import {
  clearListingDraft,
  LISTING_DRAFT_ID,
  listingDrafts,
  type ListingDraft,
} from '@/store/listing-draft';
import { editorSteps } from './editor-steps';
import { EditorBody } from './EditorBody';
import { emptyListingForm } from './listing-form';
import { useDraftAutosave } from './useDraftAutosave';
import { useListingEditor, type ListingEditor } from './useListingEditor';

const DOUBLE_TAP_INTERVAL_MS = 600;

function restoreDraft(): ListingDraft {
  const draft = listingDrafts.getDraft(LISTING_DRAFT_ID);
  if (!draft) return { clientId: randomUUID(), stepName: 'place', values: emptyListingForm };
  return { ...draft, values: { ...emptyListingForm, ...draft.values } };
}

function SaveActions({ editor }: { editor: ListingEditor }): ReactElement {
  // These replace Continue, so the second tap of a double tap lands on one of them.
  const isReady = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return (
    <>
      <Button
        label="Save draft"
        variant="outline"
        isDisabled={!isReady || editor.isSaving}
        onPress={() => editor.saveListing('draft')}
        className="grow px-3"
      />
      <Button
        label="Publish"
        isDisabled={!isReady}
        isLoading={editor.isSaving}
        onPress={() => editor.saveListing('active')}
        className="grow px-3"
      />
    </>
  );
}

function StepActions({ editor }: { editor: ListingEditor }): ReactElement {
  const { stepIndex, isSaving } = editor;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {stepIndex > 0 && (
        <IconButton
          icon="arrow-back"
          label="Previous step"
          isDisabled={isSaving}
          onPress={() => editor.openStep(stepIndex - 1)}
          className="h-14 w-14 rounded-control"
        />
      )}
      {stepIndex < editorSteps.length - 1 ? (
        <Button label="Continue" onPress={editor.openNextStep} className="grow" />
      ) : (
        <SaveActions editor={editor} />
      )}
    </View>
  );
}

export function NewListingEditor(): ReactElement {
  const [draft] = useState(restoreDraft);
  const uploads = useDraftPhotoUploads(LISTING_DRAFT_ID, listingLimits.photoCount);
  const editor = useListingEditor(draft, uploads, async (fields) => {
    const listing = await createListing({ ...fields, clientId: draft.clientId });
    clearListingDraft();
    return listing;
  });
  useDraftAutosave(draft.clientId, editor);
  const progressLabel = `Step ${editor.stepIndex + 1} of ${editorSteps.length}`;

  return (
    <>
      <View className="flex-row items-center gap-3 px-4 pb-1 pt-3">
        <View className="flex-1">
          <ProgressBar
            label={progressLabel}
            value={editor.stepIndex + 1}
            max={editorSteps.length}
          />
        </View>
        <FontScaleLimit>
          <AppText aria-hidden variant="caption" color="muted" isTabular>
            {progressLabel}
          </AppText>
        </FontScaleLimit>
      </View>
      {editor.stepIndex > 0 && (
        <HardwareBackHandler onBack={() => editor.openStep(editor.stepIndex - 1)} />
      )}
      <EditorBody editor={editor} actions={<StepActions editor={editor} />} />
    </>
  );
}
