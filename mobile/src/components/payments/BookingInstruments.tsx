import { isUnpaidState, listUnpaidRent, type Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { InstrumentCard } from './InstrumentCard';

/** The card or account that this booking's coming payments use. Checkout shows the first one's. */
export function BookingInstruments({ booking }: { booking: Booking }): ReactElement | null {
  const { role, state, money, depositReturn } = booking;
  if (isUnpaidState(state)) return null;
  const hasUnpaidRent = listUnpaidRent(booking).length > 0;
  if (role === 'tenant') {
    return hasUnpaidRent ? (
      <InstrumentCard isInline type="paymentMethod" description="For the rent that you pay" />
    ) : null;
  }

  const hasComingPayout = hasUnpaidRent || money.escrowCents + money.owedToProviderCents > 0;
  const mayOweDeposit =
    depositReturn && (depositReturn.status !== 'settled' || depositReturn.hasChargeFailed);
  return (
    <>
      {hasComingPayout && (
        <InstrumentCard isInline type="payoutAccount" description="For your payouts" />
      )}
      {mayOweDeposit && (
        <InstrumentCard isInline type="paymentMethod" description="For returning the deposit" />
      )}
    </>
  );
}
