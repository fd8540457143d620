import {
  bookingRefusals,
  explainPaymentFailure,
  type RentInstallment,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/components/booking/ConnectionNotice';
import { InstrumentCard } from '@/components/payments/InstrumentCard';
import {
  Button,
  ErrorNotice,
  KeyValueRow,
  Notice,
  Sheet,
  type SheetControlProps,
} from '@/components/ui';
import { applyBookingChange, useBooking } from '@/lib/api/bookings';
import { isRefusal } from '@/lib/api/errors';
import { useInstrument, useInstrumentSetup } from '@/lib/api/payments';
import { useServerInfo } from '@/lib/api/server-info';
import { useIsOnline } from '@/lib/connectivity';
import { playSuccessHaptic } from '@/lib/haptics';
import { useServices } from '@/lib/services';

export const chargeMutationKey = ['charge'];

interface PaymentSheetProps extends SheetControlProps {
  bookingId: string;
  payment: RentInstallment;
  onPaid: () => void;
}

export function PaymentSheet({
  isOpen,
  onClose,
  bookingId,
  payment: { dueDate, amountCents },
  onPaid,
}: PaymentSheetProps): ReactElement {
  const { paymentService } = useServices();
  const isTestMode = useServerInfo().data?.paymentMode === 'test';
  const isOnline = useIsOnline();
  const hasNoMethod = useInstrument('paymentMethod').data?.label === null;
  const setup = useInstrumentSetup('paymentMethod');
  const failureReason = useBooking(bookingId).data?.latestCharge?.failureReason ?? 'declined';
  const charge = useMutation({
    mutationKey: chargeMutationKey,
    mutationFn: async () => {
      const status = await applyBookingChange(
        paymentService.createCharge(bookingId, { dueDate, amountCents }),
      );
      if (status === 'succeeded') finishPayment();
      return status;
    },
  });
  const isDeclined = charge.data === 'failed';

  function finishPayment(): void {
    playSuccessHaptic();
    onClose();
    onPaid();
  }

  const footer = (
    <Button
      label={isDeclined || charge.isError ? 'Try again' : 'Confirm payment'}
      icon="lock-closed"
      isLoading={charge.isPending}
      isDisabled={!isOnline || hasNoMethod || charge.data === 'succeeded'}
      onPress={charge.mutate}
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Payment" footer={footer}>
      {isDeclined && (
        <Notice
          tone="bad"
          title="Payment declined"
          message={`${explainPaymentFailure(failureReason)} Nothing was charged, and your booking is unchanged.`}
          action={{
            label: 'Use another card',
            onPress: () => setup.mutate(undefined, { onSuccess: charge.reset }),
          }}
        />
      )}
      {!isRefusal(charge.error, bookingRefusals.paymentInProgress) && (
        <ErrorNotice error={charge.error ?? setup.error} />
      )}
      <ConnectionNotice activity="Paying" />
      <KeyValueRow label="You pay, in USD" value={formatMoney(amountCents)} isTotal />
      <InstrumentCard type="paymentMethod" description="Charged when you confirm" />
      {isTestMode && <Notice icon="flask" title="Test mode" message="No real money moves." />}
    </Sheet>
  );
}
