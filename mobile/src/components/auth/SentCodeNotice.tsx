import { formatContact } from '@semestay/contract/accounts';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { selectUnexpiredCode, useSentCodeStore } from '@/store/sent-code';
import { useUserId } from '@/store/session';
import { pushCodeEntry } from './code-entry-navigation';

/** The way back to a code entry screen that was left while its code still works. */
export function SentCodeNotice(): ReactElement | null {
  const sentCode = useSentCodeStore(selectUnexpiredCode);
  const isSignedOut = useUserId() === null;
  const isOwnForm = usePathname() === sentCode?.pathname;
  if (!sentCode || sentCode.isEntryOpen || !(isSignedOut || isOwnForm)) return null;

  return (
    <Notice
      message={`You asked for a code for ${formatContact(sentCode.contact)}.`}
      action={{ label: 'Enter the code', onPress: () => pushCodeEntry(sentCode) }}
    />
  );
}
