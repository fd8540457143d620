import type { Booking } from '@semestay/contract/bookings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorNotice, Notice } from '@/components/ui';
import { setBlocked } from '@/lib/api/safety';
import { getCounterpartName } from './party-names';

/** What a party can still do when a live booking's chat is closed. */
export function ClosedChatNotice({ booking }: { booking: Booking }): ReactElement {
  const name = getCounterpartName(booking);
  const unblock = useMutation({ mutationFn: () => setBlocked(booking.counterpart.id, false) });
  const isBlocker = booking.chatStatus === 'blocked';
  const options = booking.actions.includes('cancel')
    ? 'contact support or cancel'
    : 'contact support';

  return (
    <View role="group" aria-label="Chat closed" className="gap-2">
      <Notice
        tone="caution"
        icon="ban"
        title={isBlocker ? `You blocked ${name}` : `Your chat with ${name} is closed`}
        message={`The booking stands, but you can’t message each other. You can ${options} below.`}
        action={
          isBlocker ? { label: `Unblock ${name}`, onPress: () => unblock.mutate() } : undefined
        }
      />
      <ErrorNotice error={unblock.error} />
    </View>
  );
}
