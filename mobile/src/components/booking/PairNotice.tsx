import { describePartnerClosure, type BookingSummary } from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { getCounterpartName } from './party-names';

/** Names the other half of a request for two spots, for as long as cancelling is possible. */
export function PairNotice({ booking }: { booking: BookingSummary }): ReactElement | null {
  const { pair, actions, role, state } = booking;
  if (!pair || !actions.includes('cancel')) return null;
  const partnerName = getDisplayName(pair.partner.name);

  if (pair.closureCause) {
    const providerName = role === 'provider' ? 'You' : getCounterpartName(booking);
    const closure = describePartnerClosure(pair.closureCause, { partnerName, providerName });
    return (
      <Notice
        tone="caution"
        icon="people"
        title={`Requested with ${partnerName}`}
        message={`${closure} This booking can go ahead alone or be cancelled for free.`}
      />
    );
  }
  const rule =
    state === 'requested'
      ? 'Both spots are accepted, or neither.'
      : 'Each person gets their own agreement, and pays for their own spot.';
  return <Notice icon="people" message={`Together with ${partnerName}. ${rule}`} />;
}
