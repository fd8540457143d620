import { getContact, type Challenge, type ContactFields } from '@semestay/contract/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useSentCodeStore } from '@/store/sent-code';
import { pushCodeEntry } from './code-entry-navigation';

export interface PendingChallenge extends Challenge {
  contact: string;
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

export function usePendingChallenge(): PendingChallenge | null {
  const { challengeId, contact } = useLocalSearchParams<{
    challengeId?: string;
    contact?: string;
  }>();
  return challengeId && contact ? { challengeId, contact } : null;
}
