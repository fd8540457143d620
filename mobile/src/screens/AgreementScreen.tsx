import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AgreementView } from '@/components/agreement/AgreementView';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';

export function AgreementScreen(): ReactElement {
  const { version } = useLocalSearchParams<{ version?: string }>();
  return (
    <BookingScreen title="Agreement">
      {(booking) =>
        booking.hasAgreement ? (
          <AgreementView booking={booking} version={version} />
        ) : (
          <UnavailableStep booking={booking} title="No agreement has been sent" />
        )
      }
    </BookingScreen>
  );
}
