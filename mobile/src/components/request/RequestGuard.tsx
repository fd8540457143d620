import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, ScrollBody } from '@/components/ui';
import { useUserId } from '@/store/session';

interface RequestBlocker {
  title: string;
  actionLabel: string;
  path: string;
}

function findRequestBlocker(listing: Listing, userId: string | null): RequestBlocker | null {
  if (listing.providerId === userId) {
    return {
      title: 'This is your own listing',
      actionLabel: 'See applicants',
      path: `/listing/${listing.id}/applicants`,
    };
  }
  if (listing.myBookingId) {
    return {
      title: 'You’ve already asked to book this place',
      actionLabel: 'View booking',
      path: `/booking/${listing.myBookingId}`,
    };
  }
  if (describeUnavailability(listing)) {
    return {
      title: 'This place is no longer taking requests',
      actionLabel: 'Find another place',
      path: '/',
    };
  }
  return null;
}

/** Renders `children` while every one of `listings` can be requested, and otherwise says why not. */
export function RequestGuard({
  listings,
  children,
}: {
  listings: Listing[];
  children: ReactElement;
}): ReactElement {
  const userId = useUserId();
  const blocker = listings.map((listing) => findRequestBlocker(listing, userId)).find(Boolean);
  if (!blocker) return children;
  return (
    <ScrollBody>
      <EmptyState
        illustration="calendar"
        title={blocker.title}
        action={{ label: blocker.actionLabel, onPress: () => router.dismissTo(blocker.path) }}
      />
    </ScrollBody>
  );
}
