import type { Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { DeductionsReview } from '@/components/deposit/DeductionsReview';
import { ReturnDepositForm } from '@/components/deposit/ReturnDepositForm';

function renderDepositStep(booking: Booking): ReactElement {
  if (booking.actions.includes('return_deposit')) return <ReturnDepositForm booking={booking} />;
  if (booking.actions.includes('review_deductions')) return <DeductionsReview booking={booking} />;
  return <UnavailableStep booking={booking} title={booking.status.label} />;
}

export function DepositScreen(): ReactElement {
  return <BookingScreen title="Deposit return">{renderDepositStep}</BookingScreen>;
}
