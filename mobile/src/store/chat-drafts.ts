import { create } from 'zustand';
import { addSignOutListener } from './session';

/** Unsent text by thread id, so that leaving a chat does not lose it. */
const useChatDraftStore = create<Record<string, string>>(() => ({}));

export function useDraft(threadId: string): string {
  return useChatDraftStore((drafts) => drafts[threadId] ?? '');
}

export function getDraft(threadId: string): string {
  return useChatDraftStore.getState()[threadId] ?? '';
}

export function setDraft(threadId: string, text: string): void {
  useChatDraftStore.setState({ [threadId]: text });
}

addSignOutListener(() => useChatDraftStore.setState({}, true));
