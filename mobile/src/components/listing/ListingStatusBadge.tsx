import type { Listing } from '@semestay/contract/listings';
import type { ComponentProps, ReactElement } from 'react';
import { Badge } from '@/components/ui';

const badgesByState = {
  active: { label: 'Live', tone: 'good', icon: 'radio-button-on' },
  filled: { label: 'Filled', tone: 'note', icon: 'checkmark-done' },
  draft: { label: 'Draft', tone: 'neutral', icon: 'create-outline' },
  archived: { label: 'Archived', tone: 'neutral', icon: 'archive-outline' },
  expired: { label: 'Dates have run out', tone: 'caution', icon: 'time-outline' },
  takenDown: { label: 'Taken down', tone: 'bad', icon: 'ban' },
} satisfies Record<string, ComponentProps<typeof Badge>>;

function getListingState(listing: Listing): keyof typeof badgesByState {
  if (listing.isTakenDown) return 'takenDown';
  return listing.status === 'active' && !listing.hasBookableDates ? 'expired' : listing.status;
}

export function ListingStatusBadge({ listing }: { listing: Listing }): ReactElement {
  return <Badge {...badgesByState[getListingState(listing)]} />;
}
