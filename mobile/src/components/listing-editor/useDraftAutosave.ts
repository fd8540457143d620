import { useEffect, useEffectEvent } from 'react';
import { saveListingDraft } from '@/store/listing-draft';
import type { ListingEditor } from './useListingEditor';

/** Stores the draft whenever a field, the step or the photos change. */
export function useDraftAutosave(clientId: string, editor: ListingEditor): void {
  const { form, stepIndex, uploads } = editor;
  const saveDraft = useEffectEvent(() => {
    saveListingDraft({ clientId, stepIndex, values: form.getValues(), photoUrls: uploads.urls });
  });

  useEffect(() => {
    const { unsubscribe } = form.watch((_values, { name }) => name && saveDraft());
    return unsubscribe;
  }, [form]);

  const photoKey = uploads.urls.join();
  useEffect(() => {
    // Merely opening the editor leaves no draft behind.
    if (stepIndex > 0 || photoKey !== '') saveDraft();
  }, [stepIndex, photoKey]);
}
