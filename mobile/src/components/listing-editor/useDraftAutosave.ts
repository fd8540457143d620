import { useEffect, useEffectEvent } from 'react';
import { saveListingDraft } from '@/store/listing-draft';
import type { ListingEditor } from './useListingEditor';

/** Stores the draft whenever a field or the step changes. */
export function useDraftAutosave(clientId: string, editor: ListingEditor): void {
  const { form, step, stepIndex } = editor;
  const saveDraft = useEffectEvent(() => {
    saveListingDraft({ clientId, stepName: step.name, values: form.getValues() });
  });

  useEffect(() => {
    const { unsubscribe } = form.watch((_values, { name }) => name && saveDraft());
    return unsubscribe;
  }, [form]);

  useEffect(() => {
    // Merely opening the editor leaves no draft behind.
    if (stepIndex > 0) saveDraft();
  }, [stepIndex]);
}
