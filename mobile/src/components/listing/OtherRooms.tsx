import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Section, SpringPressable } from '@/components/ui';
import { useOtherRooms } from '@/lib/api/listings';
import { useToday } from '@/lib/api/server-info';
import { formatAvailability } from './listing-availability';
import { ListingRow } from './ListingRow';

/** Renders nothing unless the provider has other open rooms at the listing's address. */
export function OtherRooms({ listingId }: { listingId: string }): ReactElement | null {
  const today = useToday();
  const { data: rooms = [] } = useOtherRooms(listingId);
  if (rooms.length === 0) return null;
  return (
    <Section title="Other rooms at this address">
      {rooms.map((room) => (
        <Card key={room.id}>
          <SpringPressable onPress={() => router.push(`/listing/${room.id}`)}>
            <ListingRow
              title={room.title}
              photoUrl={room.photos[0]}
              pricing={room}
              description={[room.roomName, formatAvailability(room, today)]
                .filter(Boolean)
                .join('\n')}
            />
          </SpringPressable>
        </Card>
      ))}
    </Section>
  );
}
