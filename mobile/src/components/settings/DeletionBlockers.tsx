import type { DeletionBlocker } from '@semestay/contract/accounts';
import { formatDateRange } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { ListGroup, Notice, ScrollBody } from '@/components/ui';
import { LinkRow } from './LinkRow';

export function DeletionBlockers({ bookings }: { bookings: DeletionBlocker[] }): ReactElement {
  return (
    <ScrollBody>
      <Notice
        tone="caution"
        title="You can’t delete your account yet"
        message="Someone is counting on each booking below. Once they are all cancelled or over, and nothing is owed, you can delete your account here."
      />
      <ListGroup title="Active bookings">
        {bookings.map(({ id, listingTitle, startDate, endDate }) => (
          <LinkRow
            key={id}
            href={`/booking/${id}`}
            icon="key-outline"
            label={listingTitle}
            description={formatDateRange(startDate, endDate)}
          />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}
