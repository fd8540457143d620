import type { Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { nameParty } from '@/components/booking/party-names';
import { Notice, Section } from '@/components/ui';
import { DepositBreakdown } from './DepositBreakdown';

/** The deposit's return, once the provider or the deadline has decided its amount. */
export function DepositSection({ booking }: { booking: Booking }): ReactElement | null {
  const { depositReturn, depositCents } = booking;
  if (!depositReturn || depositReturn.status === 'due' || depositCents === 0) return null;
  const { deductions, returnCents, contestDetails, rulingNote } = depositReturn;

  return (
    <Section title="Deposit">
      <DepositBreakdown
        depositCents={depositCents}
        deductions={deductions}
        totalLabel={`Back to ${nameParty(booking, 'tenant')}`}
        returnCents={returnCents}
      />
      {contestDetails && (
        <Notice
          tone="neutral"
          icon="chatbox"
          title={`Contested by ${nameParty(booking, 'tenant')}`}
          message={contestDetails}
        />
      )}
      {rulingNote && <Notice icon="help-buoy" title="Support’s decision" message={rulingNote} />}
    </Section>
  );
}
