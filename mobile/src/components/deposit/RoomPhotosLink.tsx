import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui';

export function RoomPhotosLink({ bookingId }: { bookingId: string }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="camera"
        label="Room photos"
        description="Compare before and after"
        onPress={() => router.push(`/booking/${bookingId}/photos`)}
      />
    </ListGroup>
  );
}
