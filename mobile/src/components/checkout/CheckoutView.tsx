import {
  explainPaymentFailure,
  listLaterRent,
  listRentCharges,
  type AmountDue,
  type Booking,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { BookingPlaceRow } from '@/components/booking/BookingPlaceRow';
import { ConnectionNotice } from '@/components/booking/ConnectionNotice';
import { Deadline } from '@/components/booking/Deadline';
import { OwedRentRow } from '@/components/booking/OwedRentRow';
import { RentScheduleRows } from '@/components/booking/RentScheduleRows';
import { ConsentWarning } from '@/components/move-in/LandlordConsent';
import { InstrumentCard } from '@/components/payments/InstrumentCard';
import { PayerLinkRow } from '@/components/payments/PayerLinkRow';
import { Button, Card, Notice, ScrollBody, Section } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';
import { useIsOnline } from '@/lib/connectivity';
import { AmountDueCard } from './AmountDueCard';
import { TENANT_ESCROW_PROMISE } from './escrow-promise';
import { OverlappingStayNotice } from './OverlappingStayNotice';

interface CheckoutViewProps {
  booking: Booking;
  amountDue: AmountDue;
  onPay: (amountDue: AmountDue) => void;
}

function OtherOwedRent({
  booking,
  amountDue,
}: Omit<CheckoutViewProps, 'onPay'>): ReactElement | null {
  const periods = listRentCharges(booking).filter(
    ({ dueDate }) => dueDate > amountDue.dueDate && dueDate <= booking.today,
  );
  if (periods.length === 0) return null;
  return (
    <Section title="Also owed" description="You pay each one separately, oldest first.">
      <Card>
        {periods.map((period) => (
          <OwedRentRow key={period.dueDate} rent={period} today={booking.today} />
        ))}
      </Card>
    </Section>
  );
}

function LaterPayments({ booking }: { booking: Booking }): ReactElement | null {
  const schedule = listLaterRent(booking, booking.today);
  if (schedule.length === 0) return null;
  const description = booking.autoPay
    ? 'Charged automatically on each date. You can turn that off in your booking.'
    : 'You pay each one yourself when it is due.';
  return (
    <Section title="Later payments" description={description}>
      <Card>
        <RentScheduleRows schedule={schedule} />
      </Card>
    </Section>
  );
}

function describeFailure({ status, latestCharge }: Booking): string {
  if (!latestCharge?.failureReason) return status.sentence;
  // It may be a payer's card, or one that has been replaced since.
  const card = latestCharge.methodLabel ? ` It was on ${latestCharge.methodLabel}.` : '';
  return `${status.sentence}${card} ${explainPaymentFailure(latestCharge.failureReason)}`;
}

export function CheckoutView({ booking, amountDue, onPay }: CheckoutViewProps): ReactElement {
  const paymentMode = useServerInfo().data?.paymentMode;
  const isOnline = useIsOnline();
  const isFirstPayment = amountDue.dueDate === booking.startDate;

  const footer = (
    <>
      <ConnectionNotice activity="Paying" />
      {paymentMode === 'not_set_up' && (
        <Notice
          tone="caution"
          message="Payments are not set up yet, so you can’t pay here. Never pay outside the app."
        />
      )}
      <Button
        label={
          isFirstPayment && amountDue.hasFailed
            ? 'Try again'
            : `Pay ${formatMoney(amountDue.amountCents)}`
        }
        isDisabled={!isOnline || paymentMode === 'not_set_up'}
        onPress={() => onPay(amountDue)}
      />
    </>
  );

  const instrumentCard = <InstrumentCard type="paymentMethod" description="Pays for this stay" />;

  return (
    <ScrollBody footer={footer}>
      {amountDue.hasFailed && (
        <>
          <Notice tone="bad" message={describeFailure(booking)} />
          {instrumentCard}
        </>
      )}
      <OverlappingStayNotice booking={booking} />
      <BookingPlaceRow booking={booking} />
      <AmountDueCard amountDue={amountDue} isFirstPayment={isFirstPayment} today={booking.today} />
      {isFirstPayment && (
        <>
          <ConsentWarning booking={booking} />
          <Notice
            tone="good"
            icon="shield-checkmark"
            title="You’re protected"
            message={TENANT_ESCROW_PROMISE}
          />
          <Deadline booking={booking} />
        </>
      )}
      {!amountDue.hasFailed && instrumentCard}
      <Card className="py-2">
        <PayerLinkRow booking={booking} />
      </Card>
      <OtherOwedRent booking={booking} amountDue={amountDue} />
      <LaterPayments booking={booking} />
    </ScrollBody>
  );
}
