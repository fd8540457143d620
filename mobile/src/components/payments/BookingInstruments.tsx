import { isUnpaidState, listUnpaidRent, type Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { InstrumentCard } from './InstrumentCard';

function DepositInstrument(): ReactElement {
  return <InstrumentCard type="paymentMethod" description="For returning the deposit" />;
}

/** The card whose deposit charge failed, so that its owner can replace it before trying again. */
export function FailedDepositInstrument({ booking }: { booking: Booking }): ReactElement | null {
  return booking.actions.includes('pay_deposit') ? <DepositInstrument /> : null;
}

/** The card or account that this booking's coming payments use. Checkout shows the first one's. */
export function BookingInstruments({ booking }: { booking: Booking }): ReactElement | null {
  const { role, state, money, depositReturn } = booking;
  if (isUnpaidState(state)) return null;
  const hasUnpaidRent = listUnpaidRent(booking).length > 0;
  if (role === 'tenant') {
    return hasUnpaidRent ? (
      <InstrumentCard type="paymentMethod" description="For the rent that you pay" />
    ) : null;
  }

  const hasComingPayout = hasUnpaidRent || money.escrowCents + money.owedToProviderCents > 0;
  const mayOweDeposit =
    depositReturn && (depositReturn.status !== 'settled' || depositReturn.hasChargeFailed);
  return (
    <>
      {hasComingPayout && <InstrumentCard type="payoutAccount" description="For your payouts" />}
      {mayOweDeposit && <DepositInstrument />}
    </>
  );
}
