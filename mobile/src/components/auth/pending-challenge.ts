import { getContact, type Challenge, type ContactFields } from '@semestay/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';

export interface PendingChallenge extends Challenge {
  contact: string;
}

/** The challenge travels in the route's parameters, so that code entry survives a reload. */
export function openCodeEntry(
  pathname: string,
  { challengeId }: Challenge,
  fields: ContactFields,
): void {
  router.push({ pathname, params: { challengeId, contact: getContact(fields) } });
}

export function usePendingChallenge(): PendingChallenge | null {
  const { challengeId, contact } = useLocalSearchParams<{
    challengeId?: string;
    contact?: string;
  }>();
  return challengeId && contact ? { challengeId, contact } : null;
}
