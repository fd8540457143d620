import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, IconButton, ProgressBar } from '@/components/ui';
import { createListing } from '@/lib/api/listings';
import { clearListingDraft, type ListingDraft } from '@/store/listing-draft';
import { editorSteps } from './editor-steps';
import { EditorBody } from './EditorBody';
import { useDraftAutosave } from './useDraftAutosave';
import { useListingEditor, type ListingEditor } from './useListingEditor';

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
        <>
          <Button
            label="Save draft"
            variant="outline"
            isDisabled={isSaving}
            onPress={() => editor.saveListing('draft')}
            className="grow px-3"
          />
          <Button
            label="Publish"
            isLoading={isSaving}
            onPress={() => editor.saveListing('active')}
            className="grow"
          />
        </>
      )}
    </View>
  );
}

export function NewListingEditor({ draft }: { draft: ListingDraft }): ReactElement {
  const editor = useListingEditor(draft, async (fields) => {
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
        <AppText aria-hidden variant="caption" color="muted" isTabular>
          {progressLabel}
        </AppText>
      </View>
      <EditorBody editor={editor} actions={<StepActions editor={editor} />} />
    </>
  );
}
