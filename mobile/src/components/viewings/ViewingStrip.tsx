import { isPaidState } from '@semestay/contract/bookings';
import type { Thread } from '@semestay/contract/chat';
import type { Viewing } from '@semestay/contract/viewings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Icon, SpringPressable } from '@/components/ui';
import { useBooking } from '@/lib/api/bookings';
import { useThreadViewing } from '@/lib/api/viewings';
import { useUserId } from '@/store/session';
import { tones, type Tone } from '@/theme/tones';
import { formatViewingTime } from './viewing-times';

function describeState(viewing: Viewing, userId: string | null): { label: string; tone: Tone } {
  if (viewing.startsAt)
    return { label: `Viewing ${formatViewingTime(viewing.startsAt)}`, tone: 'good' };
  return viewing.proposerId === userId
    ? { label: 'Viewing proposed, awaiting an answer', tone: 'note' }
    : { label: 'Pick a time for the viewing', tone: 'accent' };
}

/** False while the booking loads, so that the offer does not flash in the chat of a paid stay. */
function useShouldOfferViewing(bookingId: string | null): boolean {
  const { data: booking } = useBooking(bookingId ?? '', { enabled: Boolean(bookingId) });
  return !bookingId || (booking !== undefined && !isPaidState(booking.state));
}

/** One line above a listing's chat: its viewing or, until a stay is paid, the offer to propose one. */
export function ViewingStrip({ thread }: { thread: Thread }): ReactElement | null {
  const threadId = thread.id;
  const viewing = useThreadViewing(threadId).data?.viewing;
  const userId = useUserId();
  const shouldOfferViewing = useShouldOfferViewing(thread.bookingId);
  if (!viewing && !shouldOfferViewing) return null;

  const state = viewing && describeState(viewing, userId);
  const { color, washClass } = tones[state?.tone ?? 'accent'];

  return (
    <SpringPressable
      onPress={() =>
        router.navigate(viewing ? `/viewing/${threadId}` : `/viewing/${threadId}/propose`)
      }
      className={`min-h-11 flex-row items-center gap-2.5 border-b border-hairline px-4 py-2 ${state ? washClass : ''}`}
    >
      <Icon name="calendar-outline" size={18} color={color} />
      <AppText variant="label" color={color} className="flex-1">
        {state?.label ?? 'Propose a viewing'}
      </AppText>
      <Icon name="chevron-forward" size={18} color={color} />
    </SpringPressable>
  );
}
