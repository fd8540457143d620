import { contactLabels, formatContact, type User } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { ListGroup, ScrollBody } from '@/components/ui';
import { DownloadDataRow } from './DownloadDataRow';
import { LinkRow } from './LinkRow';

export function SecurityMenu({ user }: { user: User }): ReactElement {
  const { email, phone } = user;
  return (
    <ScrollBody className="gap-5">
      <ListGroup title="How you sign in">
        <LinkRow
          href="/settings/contact/email"
          icon="mail-outline"
          tone="note"
          label={contactLabels.email}
          description={email ?? 'Not added'}
        />
        <LinkRow
          href="/settings/contact/phone"
          icon="call-outline"
          tone="note"
          label={contactLabels.phone}
          description={phone ? formatContact(phone) : 'Not added'}
        />
        <LinkRow href="/settings/password" icon="key-outline" tone="note" label="Change password" />
      </ListGroup>
      <ListGroup title="Your devices and data">
        <LinkRow
          href="/settings/devices"
          icon="phone-portrait-outline"
          tone="note"
          label="Devices"
          description="See where you’re signed in"
        />
        <DownloadDataRow />
      </ListGroup>
    </ScrollBody>
  );
}
