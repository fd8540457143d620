import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { ReportProblemForm } from '@/components/dispute/ReportProblemForm';

export function ReportProblemScreen(): ReactElement {
  return (
    <BookingScreen title="Report a problem" requiredAction="dispute">
      {(booking) => <ReportProblemForm booking={booking} />}
    </BookingScreen>
  );
}
