import { APPROVAL_TIMEOUT_HOURS, explainPaymentFailure } from '@semestay/contract/bookings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { ConnectionNotice } from '@/components/booking/ConnectionNotice';
import { Button, EmptyState, ErrorNotice, ScrollBody } from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { useChargePolling } from '@/lib/api/payments';
import { useIsOnline } from '@/lib/connectivity';
import { formatInstantInZone } from '@/lib/format-instant';
import { openVendorPage } from '@/lib/vendor-page';
import { useMutedAlerts } from '@/store/alert-banner';
import { describeCharge, PaymentSuccess, type ChargeProps } from './PaymentSuccess';

function OpenCharge({ booking, charge }: ChargeProps): ReactElement {
  const { id } = booking;
  const { approvalUrl } = charge;
  useChargePolling(id);
  const isOnline = useIsOnline();
  const approval = useMutation({
    mutationFn: async (url: string) => {
      await openVendorPage(url);
      await sendBookingCommand('POST /bookings/:id/charge/check', { id });
    },
  });
  const cancellation = useMutation({
    mutationFn: () => sendBookingCommand('POST /bookings/:id/charge/cancel', { id }),
  });

  const footer = (
    <>
      <ErrorNotice error={approval.error ?? cancellation.error} />
      {approvalUrl ? (
        <>
          <ConnectionNotice activity="Paying" />
          <Button
            label="Approve with your bank"
            icon="lock-closed"
            isLoading={approval.isPending}
            isDisabled={!isOnline}
            onPress={() => approval.mutate(approvalUrl)}
          />
        </>
      ) : (
        <Button label="View booking" onPress={() => returnToBooking(id)} />
      )}
      {booking.actions.includes('cancel_payment') && (
        <Button
          label="Cancel this payment"
          variant="ghost"
          size="small"
          isLoading={cancellation.isPending}
          isDisabled={!isOnline}
          onPress={cancellation.mutate}
        />
      )}
    </>
  );

  const wording =
    charge.status === 'needs_approval'
      ? {
          title: 'This payment needs approval',
          message: `The bank wants to confirm ${describeCharge(charge)}. Without approval, it is cancelled after ${APPROVAL_TIMEOUT_HOURS} hours.`,
        }
      : {
          title: 'Payment in progress',
          message: `${describeCharge(charge)} is on its way. Some banks take a few days. We’ll tell you when it arrives, so don’t pay again.`,
        };
  return (
    <ScrollBody footer={footer}>
      <EmptyState illustration="wallet" {...wording} />
    </ScrollBody>
  );
}

function ClosedCharge({ booking, charge }: ChargeProps): ReactElement {
  const { id, role, actions, state, deadline, timeZone } = booking;
  const viewBooking = { label: 'View booking', onPress: () => returnToBooking(id) };
  if (charge.failureReason) {
    const deadlineNote =
      state === 'signed' && deadline
        ? ` Your spot is held until ${formatInstantInZone(deadline.at, timeZone)}.`
        : '';
    const tryAgain = {
      label: 'Try again',
      onPress: () => router.replace(`/booking/${id}/checkout`),
    };
    return (
      <ScrollBody footer={<Button {...(actions.includes('pay') ? tryAgain : viewBooking)} />}>
        <EmptyState
          illustration="error"
          title="The payment didn’t go through"
          message={`${explainPaymentFailure(charge.failureReason)} Nothing was charged.${deadlineNote}`}
        />
      </ScrollBody>
    );
  }
  const goToStays = { label: 'Go to My Stays', onPress: () => router.dismissTo('/stays') };
  const action = role === 'tenant' && state !== 'cancelled' ? goToStays : viewBooking;
  return (
    <ScrollBody footer={<Button {...action} />} className="justify-center">
      <PaymentSuccess booking={booking} charge={charge} />
    </ScrollBody>
  );
}

export function ChargeProgressView(props: ChargeProps): ReactElement {
  useMutedAlerts(`/booking/${props.booking.id}`);
  const { status } = props.charge;
  const isOpen = status === 'needs_approval' || status === 'processing';
  return isOpen ? <OpenCharge {...props} /> : <ClosedCharge {...props} />;
}
