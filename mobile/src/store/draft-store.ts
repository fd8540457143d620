import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { syncAcrossTabs } from '@/lib/other-tabs';
import { createPersistOptions } from './persist-options';
import { useSessionStore } from './session';

type DraftsByKey<Draft> = Record<string, Draft>;

interface DraftStoreOptions<Draft> {
  name: string;
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => DraftsByKey<Draft>;
  /** Applied to each draft that is loaded from the device. */
  restoreDraft?: (draft: Draft) => Draft;
}

/** Every function but `loadDrafts` reaches only the drafts of the signed-in account. */
export interface DraftStore<Draft> {
  useDraft: (draftId: string) => Draft | undefined;
  useDrafts: () => Draft[];
  getDraft: (draftId: string) => Draft | undefined;
  /** Undefined deletes the draft. */
  setDraft: (draftId: string, draft: Draft | undefined) => void;
  clearDrafts: () => void;
  loadDrafts: () => Promise<void>;
}

export function buildDraftKey(draftId = ''): string {
  return `${useSessionStore.getState().userId}/${draftId}`;
}

function isOwnEntry([key]: [string, unknown]): boolean {
  return key.startsWith(buildDraftKey());
}

/** Keeps drafts on the device for each account, through restarts and sign-outs. */
export function createDraftStore<Draft>({
  restoreDraft = (draft) => draft,
  ...options
}: DraftStoreOptions<Draft>): DraftStore<Draft> {
  function restoreDrafts(storedState: unknown = {}): DraftsByKey<Draft> {
    const entries = Object.entries(storedState as DraftsByKey<Draft>);
    return Object.fromEntries(entries.map(([key, draft]) => [key, restoreDraft(draft)]));
  }

  function selectOwnDrafts(drafts: DraftsByKey<Draft>): Draft[] {
    const ownEntries = Object.entries(drafts).filter(isOwnEntry);
    return ownEntries.map(([, draft]) => draft);
  }

  const useStore = create<DraftsByKey<Draft>>()(
    persist(() => ({}), createPersistOptions({ ...options, merge: restoreDrafts })),
  );
  syncAcrossTabs(useStore);

  return {
    useDraft: (draftId) => useStore((drafts) => drafts[buildDraftKey(draftId)]),
    useDrafts: () => useStore(useShallow(selectOwnDrafts)),
    getDraft: (draftId) => useStore.getState()[buildDraftKey(draftId)],
    setDraft(draftId, draft) {
      if (!useSessionStore.getState().userId) return;
      const key = buildDraftKey(draftId);
      const { [key]: replacedDraft, ...otherDrafts } = useStore.getState();
      useStore.setState(draft === undefined ? otherDrafts : { ...otherDrafts, [key]: draft }, true);
    },
    clearDrafts() {
      const entries = Object.entries(useStore.getState()).filter((entry) => !isOwnEntry(entry));
      useStore.setState(Object.fromEntries(entries), true);
    },
    loadDrafts: async () => useStore.persist.rehydrate(),
  };
}
