import {
  contactLabels,
  formatContact,
  type ContactKind,
  type User,
} from '@semestay/contract/accounts';
import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, ScrollBody, showToast } from '@/components/ui';
import { removeContact } from '@/lib/api/account-settings';
import { DownloadDataRow } from './DownloadDataRow';
import { LinkRow } from './LinkRow';
import { PasswordConfirmSheet } from './PasswordConfirmSheet';

export function SecurityMenu({ user }: { user: User }): ReactElement {
  const { email, phone } = user;
  const [removedKind, setRemovedKind] = useState<ContactKind>('phone');
  const [isRemoving, setIsRemoving] = useState(false);
  const keptContact = removedKind === 'email' ? phone : email;

  function openRemoval(kind: ContactKind): void {
    setRemovedKind(kind);
    setIsRemoving(true);
  }

  async function confirmRemoval(password: string): Promise<void> {
    await removeContact(removedKind, password);
    setIsRemoving(false);
    showToast(`${contactLabels[removedKind]} removed`);
  }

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
      {email && phone && (
        <ListGroup title="Remove a contact">
          {(['email', 'phone'] as const).map((kind) => (
            <ListRow
              key={kind}
              icon="remove-circle-outline"
              tone="bad"
              label={`Remove ${contactLabels[kind].toLowerCase()}`}
              onPress={() => openRemoval(kind)}
            />
          ))}
        </ListGroup>
      )}
      <PasswordConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={`Remove your ${contactLabels[removedKind].toLowerCase()}?`}
        message={`You’ll sign in and get codes and notices at ${formatContact(keptContact ?? '')}.`}
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
      />
    </ScrollBody>
  );
}
