import { useState, type ReactElement } from 'react';
import { Button, ListGroup, ListRow, ScrollBody } from '@/components/ui';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DownloadDataRow } from './DownloadDataRow';

export function DeletionSummary(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScrollBody
      footer={<Button label="Delete my account" tone="bad" onPress={() => setIsConfirming(true)} />}
    >
      <ListGroup title="What happens">
        <ListRow
          icon="trash-outline"
          tone="bad"
          label="Erased for good"
          description="Your profile, email and phone number, listings, photos, saved places and the text of your messages."
        />
        <ListRow
          icon="document-text-outline"
          tone="neutral"
          label="Kept for the other party"
          description="Signed agreements and money records from past bookings."
        />
      </ListGroup>
      <ListGroup title="Before you go">
        <DownloadDataRow />
      </ListGroup>
      <DeleteAccountSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </ScrollBody>
  );
}
