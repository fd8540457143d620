import { bookingActionRules, type Booking, type BookingAction } from '@semestay/contract/bookings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorNotice, ListGroup, ListRow, Notice } from '@/components/ui';
import { setBlocked } from '@/lib/api/safety';
import { getCounterpartName } from './party-names';
import { SupportRow } from './SupportContact';

interface ClosedChatCardProps {
  booking: Booking;
  onAction: (action: BookingAction) => void;
}

/** What a party can still do when a live booking's chat is closed. */
export function ClosedChatCard({ booking, onAction }: ClosedChatCardProps): ReactElement {
  const name = getCounterpartName(booking);
  const unblock = useMutation({ mutationFn: () => setBlocked(booking.counterpart.id, false) });
  const isBlocker = booking.chatStatus === 'blocked';

  return (
    <View role="group" aria-label="Chat closed" className="gap-2">
      <Notice
        tone="caution"
        icon="ban"
        title={isBlocker ? `You blocked ${name}` : `Your chat with ${name} is closed`}
        message="The booking stands, but you can’t message each other about keys or anything else. Support can help."
      />
      <ErrorNotice error={unblock.error} />
      <ListGroup>
        {isBlocker && (
          <ListRow
            icon="lock-open"
            tone="neutral"
            label={`Unblock ${name}`}
            onPress={() => unblock.mutate()}
          />
        )}
        <SupportRow bookingId={booking.id} />
        {booking.actions.includes('cancel') && (
          <ListRow
            icon="close-circle"
            tone="bad"
            label={bookingActionRules.cancel.label}
            onPress={() => onAction('cancel')}
          />
        )}
      </ListGroup>
    </View>
  );
}
