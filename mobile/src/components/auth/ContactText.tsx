import { formatContact } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';

/** Emphasizes a contact inside a sentence, so that a typo in it is noticed. */
export function ContactText({ contact }: { contact: string }): ReactElement {
  return <AppText className="font-bold">{formatContact(contact)}</AppText>;
}
