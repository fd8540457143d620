import type { RentInstallment } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/components/booking/ConnectionNotice';
import {
  Button,
  ErrorNotice,
  KeyValueRow,
  Notice,
  RadioGroup,
  Sheet,
  showToast,
  type SheetControlProps,
} from '@/components/ui';
import { applyBookingChange } from '@/lib/api/bookings';
import { useIsOnline } from '@/lib/connectivity';
import { playSuccessHaptic } from '@/lib/haptics';
import { useServices } from '@/lib/services';

const paymentMethods = [
  { value: 'card', label: 'Card', description: 'Debit or credit', icon: 'card' },
  { value: 'wallet', label: 'Wallet', description: 'Saved on this device', icon: 'wallet' },
] as const;

interface PaymentSheetProps extends SheetControlProps {
  bookingId: string;
  payment: RentInstallment;
  isTestMode: boolean;
}

export function PaymentSheet({
  isOpen,
  onClose,
  bookingId,
  payment: { dueDate, amountCents },
  isTestMode,
}: PaymentSheetProps): ReactElement {
  const { paymentService } = useServices();
  const isOnline = useIsOnline();
  const [paymentMethod, setPaymentMethod] = useState<'card' | 'wallet'>('card');
  const charge = useMutation({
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
    showToast(`You paid ${formatMoney(amountCents)}.`);
    onClose();
    router.dismissTo('/stays');
  }

  const footer = (
    <Button
      label={isDeclined || charge.isError ? 'Try again' : 'Confirm payment'}
      icon="lock-closed"
      isLoading={charge.isPending}
      isDisabled={!isOnline || charge.data === 'succeeded'}
      onPress={charge.mutate}
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Payment" footer={footer}>
      {isDeclined && (
        <Notice
          tone="bad"
          title="Payment declined"
          message="Nothing was charged, and your booking is unchanged."
        />
      )}
      <ErrorNotice error={charge.error} />
      <ConnectionNotice activity="Paying" />
      <KeyValueRow label="You pay, in USD" value={formatMoney(amountCents)} isTotal />
      <RadioGroup
        label="Pay with"
        options={paymentMethods}
        value={paymentMethod}
        onChange={setPaymentMethod}
      />
      {isTestMode && <Notice icon="flask" title="Test mode" message="No real money moves." />}
    </Sheet>
  );
}
