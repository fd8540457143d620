import { formatContact, getContactKind } from '@semestay/contract/accounts';
import type { Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { SupportRow } from '@/components/booking/SupportContact';
import { Button, EmptyState, Screen, ScrollBody } from '@/components/ui';
import { useAnnouncement } from '@/lib/announce';
import { navigateBack } from '@/lib/navigation';
import { clearSentCode } from '@/store/sent-code';

const wordingsByKind = {
  email: {
    title: 'We couldn’t email that address',
    advice: 'Check it for typos, or use another address.',
    actionLabel: 'Change the address',
  },
  phone: {
    title: 'We couldn’t text that number',
    advice: 'Check the number and its country, or use another. A landline can’t get texts.',
    actionLabel: 'Change the number',
  },
};

interface RefusedCodeScreenProps {
  contact: string;
  /** The form in which `contact` was typed. */
  backHref: Href;
}

export function RefusedCodeScreen({ contact, backHref }: RefusedCodeScreenProps): ReactElement {
  const { title, advice, actionLabel } = wordingsByKind[getContactKind(contact)];
  useAnnouncement(title);
  // The form would otherwise offer to enter the code.
  useEffect(clearSentCode, []);

  const footer = <Button label={actionLabel} onPress={() => navigateBack(backHref)} />;

  return (
    <Screen title="Code not sent" backHref={backHref}>
      <ScrollBody footer={footer}>
        <EmptyState
          illustration="error"
          title={title}
          message={`Your code didn’t reach ${formatContact(contact)}. ${advice}`}
        />
        <SupportRow />
      </ScrollBody>
    </Screen>
  );
}
