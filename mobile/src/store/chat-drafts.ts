import { createDraftStore } from './draft-store';

/** Unsent text by thread id. The photos staged with it are in `photoDrafts`, under the same id. */
export const chatDrafts = createDraftStore<string>({ name: 'semestay.chat-drafts', version: 1 });
