import type { Thread } from '@semestay/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListingRow } from '@/components/listing/ListingRow';
import { TeamUpButton } from '@/components/teams/TeamUpButton';
import { Icon, SpringPressable } from '@/components/ui';
import { ViewingStrip } from '@/components/viewings/ViewingStrip';

/** What the chat is about: its listing, or for a roommate match the offer to team up. */
export function ThreadStrip({ thread }: { thread: Thread }): ReactElement | null {
  const { listingId, listing, counterpart, canSend } = thread;
  if (!listingId && canSend) return <TeamUpButton userId={counterpart.id} className="mx-4 my-2" />;
  if (!listing) return null;
  const canOpen = listing.isPublished && canSend;

  return (
    <>
      <SpringPressable
        isDisabled={!canOpen}
        onPress={() => router.navigate(`/listing/${listing.id}`)}
        className="flex-row items-center gap-2 border-b border-hairline px-4 py-2"
      >
        <View className="flex-1">
          <ListingRow
            size="small"
            title={listing.title}
            photoUrl={listing.photoUrl}
            pricing={listing.isPublished ? listing : undefined}
            description={listing.isPublished ? undefined : 'No longer listed'}
          />
        </View>
        {canOpen && <Icon name="chevron-forward" size={18} color="outline" />}
      </SpringPressable>
      {canSend && <ViewingStrip thread={thread} />}
    </>
  );
}
