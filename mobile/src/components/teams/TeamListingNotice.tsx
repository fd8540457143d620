import { getDisplayName } from '@semestay/contract/chat';
import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { TEAM_SIZE } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useTeam } from '@/lib/api/teams';

interface TeamListingNoticeProps {
  listing: Listing;
  teamId: string;
}

/** For a listing opened from a team: says whom a request would be for. */
export function TeamListingNotice({
  listing,
  teamId,
}: TeamListingNoticeProps): ReactElement | null {
  const { data: team } = useTeam(teamId);
  if (listing.myBookingId || describeUnavailability(listing)) return null;

  const title = `You and ${team?.teammate.name || 'your teammate'} both saved this`;
  if (listing.spotsOpen < TEAM_SIZE) {
    const message = 'It has no room for two, so a request would be for you alone.';
    return <Notice icon="people" tone="caution" title={title} message={message} />;
  }
  return (
    <Notice
      icon="people"
      title={title}
      message={`Request two spots, and ${getDisplayName(listing.provider.name)} accepts you both or neither.`}
      action={{
        label: 'Request one spot instead',
        onPress: () => router.navigate(`/listing/${listing.id}/request`),
      }}
    />
  );
}
