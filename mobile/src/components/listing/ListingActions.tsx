import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { TEAM_SIZE } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui';
import { useOpenThread } from '@/lib/api/threads';
import { useIsLargeText } from '@/theme/useFontScale';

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

/** With large text it is an icon, which keeps the pinned bar to one row. */
function MessageButton({ listingId }: { listingId: string }): ReactElement {
  const { isPending, mutate } = useOpenThread();
  const isLargeText = useIsLargeText();
  const buttonProps = {
    label: 'Message',
    variant: 'outline',
    isLoading: isPending,
    onPress: () => mutate(listingId),
  } as const;
  return isLargeText ? (
    <IconButton {...buttonProps} icon="chatbubble-outline" className="h-14 w-14 rounded-control" />
  ) : (
    <Button {...buttonProps} className="grow" />
  );
}

export function SeekerActions({
  listing,
  teamId,
}: {
  listing: Listing;
  teamId?: string;
}): ReactElement {
  const isForTeam = Boolean(teamId) && listing.spotsOpen >= TEAM_SIZE;
  const requestPath = `/listing/${listing.id}/request${isForTeam ? `?teamId=${teamId}` : ''}`;
  return (
    <>
      <MessageButton listingId={listing.id} />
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
