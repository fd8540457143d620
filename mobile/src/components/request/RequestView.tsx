import type { Listing } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeUnavailability } from '@/components/listing/listing-availability';
import { EmptyState, ScrollBody } from '@/components/ui';
import { useUserId } from '@/store/session';
import { RequestForm } from './RequestForm';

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

export function RequestView({
  listing,
  teamId,
}: {
  listing: Listing;
  teamId?: string;
}): ReactElement {
  const blocker = findRequestBlocker(listing, useUserId());
  if (!blocker) return <RequestForm listing={listing} teamId={teamId} />;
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
