import { clearDrafts } from './drafts';
import { clearOutbox } from './outbox';
import { endSession } from './session';

/** For a deleted account. It signs out, and also removes what a sign-out keeps. */
export function eraseAccountData(): Promise<void> {
  clearOutbox();
  clearDrafts();
  return endSession();
}
