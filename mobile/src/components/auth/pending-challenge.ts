import { getContact, type Challenge, type ContactFields } from '@semestay/contract/accounts';
import { router, useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { selectUnexpiredCode, useSentCodeStore, type SentCode } from '@/store/sent-code';

export interface PendingChallenge extends Challenge {
  contact: string;
}

export function pushCodeEntry({ pathname, challengeId, contact }: SentCode): void {
  router.push({ pathname, params: { challengeId, contact } });
}

/** Stores the challenge, so that its code stays usable after Back or a restart. */
export function openCodeEntry(
  pathname: string,
  { challengeId }: Challenge,
  fields: ContactFields,
): void {
  const contact = getContact(fields);
  const sentCode = { challengeId, contact, pathname, sentAt: Date.now(), isEntryOpen: true };
  useSentCodeStore.setState({ sentCode });
  pushCodeEntry(sentCode);
}

/** Returns to code entry if the app was closed on it, as a phone does while the mail app is open. */
export function useResumeCodeEntry(): void {
  // A browser's reload keeps the route.
  const { challengeId } = useGlobalSearchParams();
  const resumeCodeEntry = useEffectEvent(() => {
    const sentCode = selectUnexpiredCode(useSentCodeStore.getState());
    if (sentCode?.isEntryOpen && !challengeId) pushCodeEntry(sentCode);
  });
  useEffect(() => resumeCodeEntry(), []);
}

export function usePendingChallenge(): PendingChallenge | null {
  const { challengeId, contact } = useLocalSearchParams<{
    challengeId?: string;
    contact?: string;
  }>();
  return challengeId && contact ? { challengeId, contact } : null;
}
