import type { Booking } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { nameParty } from '@/components/booking/party-names';
import { DisclosureRow, Notice } from '@/components/ui';
import { DepositBreakdown } from './DepositBreakdown';

/** Whether the provider or the deadline has decided the amount that goes back. */
export function hasDepositDecision({ depositReturn, depositCents }: Booking): boolean {
  return depositReturn !== null && depositReturn.status !== 'due' && depositCents > 0;
}

export function DepositDetails({ booking }: { booking: Booking }): ReactElement | null {
  const { depositReturn, depositCents } = booking;
  if (!depositReturn) return null;
  const { deductions, returnCents, contestDetails, rulingNote } = depositReturn;

  return (
    <>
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
    </>
  );
}

export function DepositRow({ booking }: { booking: Booking }): ReactElement {
  const { depositReturn } = booking;
  const amount = formatMoney(depositReturn?.returnCents ?? 0);
  const prefix = depositReturn?.status === 'settled' ? '' : 'Proposed: ';
  return (
    <DisclosureRow
      icon="cash"
      tone="neutral"
      label="Deposit"
      description={`${prefix}${amount} back to ${nameParty(booking, 'tenant')}`}
    >
      <DepositDetails booking={booking} />
    </DisclosureRow>
  );
}
