import type { ReactElement } from 'react';
import { AgreementView } from '@/components/agreement/AgreementView';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';

export default function AgreementScreen(): ReactElement {
  return (
    <BookingScreen title="Agreement">
      {(booking) =>
        booking.hasAgreement ? (
          <AgreementView booking={booking} />
        ) : (
          <UnavailableStep booking={booking} title="No agreement has been sent" />
        )
      }
    </BookingScreen>
  );
}
