import type { BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

/** Names the other half of a request for two spots, for as long as cancelling is possible. */
export function PairNotice({ booking }: { booking: BookingSummary }): ReactElement | null {
  const { pair, actions } = booking;
  if (!pair || !actions.includes('cancel')) return null;
  const name = pair.partner.name || 'a teammate';

  if (pair.hasDroppedOut) {
    return (
      <Notice
        tone="caution"
        icon="people"
        message={`Requested with ${name}, who has dropped out. This booking can go ahead alone or be cancelled for free.`}
      />
    );
  }
  const rule =
    booking.state === 'requested'
      ? 'Both spots are accepted, or neither.'
      : 'Each person signs and pays for their own spot.';
  return <Notice icon="people" message={`Together with ${name}. ${rule}`} />;
}
