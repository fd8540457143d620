import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { TEAM_SIZE } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useOpenThread } from '@/lib/api/threads';

export function ProviderActions({ listing }: { listing: Listing }): ReactElement {
  return (
    <>
      <Button
        label="Applicants"
        variant="outline"
        onPress={() => router.navigate(`/listing/${listing.id}/applicants`)}
        className="grow"
      />
      <Button
        label="Edit listing"
        onPress={() => router.navigate(`/listing/${listing.id}/edit`)}
        className="grow"
      />
    </>
  );
}

export function SeekerActions({
  listing,
  teamId,
}: {
  listing: Listing;
  teamId?: string;
}): ReactElement {
  const openThread = useOpenThread();
  const isForTeam = Boolean(teamId) && listing.spotsOpen >= TEAM_SIZE;
  const requestPath = `/listing/${listing.id}/request${isForTeam ? `?teamId=${teamId}` : ''}`;
  return (
    <>
      <Button
        label="Message"
        variant="outline"
        isLoading={openThread.isPending}
        onPress={() => openThread.mutate(listing.id)}
        className="grow"
      />
      {listing.myBookingId ? (
        <Button
          label="View your booking"
          onPress={() => router.navigate(`/booking/${listing.myBookingId}`)}
          className="grow"
        />
      ) : (
        <Button
          label={isForTeam ? 'Request two spots' : 'Request to book'}
          isDisabled={describeUnavailability(listing) !== null}
          onPress={() => router.navigate(requestPath)}
          className="grow px-4"
        />
      )}
    </>
  );
}
