import type { Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { Notice, Section } from '@/components/ui';
import { DepositBreakdown } from './DepositBreakdown';

/** The deposit's return, once the provider or the deadline has decided its amount. */
export function DepositSection({ booking }: { booking: Booking }): ReactElement | null {
  const { depositReturn, depositCents, role } = booking;
  if (!depositReturn || depositReturn.status === 'due' || depositCents === 0) return null;
  const { deductions, returnCents, contestDetails, rulingNote } = depositReturn;

  return (
    <Section title="Deposit">
      <DepositBreakdown
        depositCents={depositCents}
        deductions={deductions}
        totalLabel={role === 'tenant' ? 'Back to you' : 'Back to the tenant'}
        returnCents={returnCents}
      />
      {contestDetails && (
        <Notice
          tone="neutral"
          icon="chatbox"
          title={role === 'tenant' ? 'You contested this' : 'The tenant contested this'}
          message={contestDetails}
        />
      )}
      {rulingNote && <Notice icon="help-buoy" title="Support’s decision" message={rulingNote} />}
    </Section>
  );
}
