import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { selectUnexpiredCode, useSentCodeStore, type SentCode } from '@/store/sent-code';

export function pushCodeEntry({ pathname, challengeId, contact }: SentCode): void {
  router.push({ pathname, params: { challengeId, contact } });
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
