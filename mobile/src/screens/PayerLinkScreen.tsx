import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { canSharePayerLink } from '@/components/payments/PayerLinkRow';
import { PayerLinkView } from '@/components/payments/PayerLinkView';

export function PayerLinkScreen(): ReactElement {
  return (
    <BookingScreen title="Someone else pays">
      {(booking) =>
        canSharePayerLink(booking) ? (
          <PayerLinkView booking={booking} />
        ) : (
          <UnavailableStep booking={booking} title="Nothing left to pay" />
        )
      }
    </BookingScreen>
  );
}
