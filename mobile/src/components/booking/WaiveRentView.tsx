import {
  listUnpaidRent,
  toInstallment,
  type Booking,
  type RentPeriod,
} from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  IconTile,
  ScrollBody,
  showToast,
} from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { returnToBooking } from './BookingScreen';
import { OwedRentRow } from './OwedRentRow';
import { getCounterpartName } from './party-names';

function finishWaiver(bookingId: string, { amountCents }: RentPeriod): void {
  showToast(`You waived ${formatMoney(amountCents)}.`);
  returnToBooking(bookingId);
}

interface OwedRentCardProps {
  booking: Booking;
  period: RentPeriod;
  onWaive: () => Promise<void>;
}

function OwedRentCard({ booking, period, onWaive }: OwedRentCardProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatMoney(period.amountCents);
  const dates = formatDateRange(period.dueDate, period.endDate);

  return (
    <Card>
      <OwedRentRow rent={period} today={booking.today} />
      <Button
        label={`Waive ${amount}`}
        aria-label={`Waive ${amount} for ${dates}`}
        variant="outline"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Waive ${amount}?`}
        message={`${getCounterpartName(booking)} will no longer owe the rent for ${dates}, and you won’t be paid for those days. This can’t be undone.`}
        confirmLabel={`Yes, waive ${amount}`}
        isDestructive
        onConfirm={onWaive}
      />
    </Card>
  );
}

export function WaiveRentView({ booking }: { booking: Booking }): ReactElement {
  const periods = listUnpaidRent(booking).filter(({ dueDate }) => dueDate <= booking.today);
  const [failedPeriod, setFailedPeriod] = useState<RentPeriod>();

  // After a lost response, the next period's button would replace this one and invite a retry.
  const isWaived = booking.rentPeriods.some(
    ({ dueDate, status }) => dueDate === failedPeriod?.dueDate && status === 'waived',
  );
  useEffect(() => {
    if (failedPeriod && isWaived) finishWaiver(booking.id, failedPeriod);
  }, [failedPeriod, isWaived, booking.id]);

  async function waiveRent(period: RentPeriod): Promise<void> {
    const { id } = booking;
    setFailedPeriod(undefined);
    try {
      await sendBookingCommand('POST /bookings/:id/rent/waive', { id }, toInstallment(period));
    } catch (error) {
      setFailedPeriod(period);
      throw error;
    }
    finishWaiver(id, period);
  }

  return (
    <ScrollBody>
      <IconTile icon="gift" size="large" />
      <AppText role="heading" variant="heading">
        Let unpaid rent go?
      </AppText>
      <AppText color="muted">
        Rent stays owed until {getCounterpartName(booking)} pays it or you waive it. Waiving changes
        no dates.
      </AppText>
      {periods.map((period) => (
        // A new amount remounts the card, which closes a confirmation of the old one.
        <OwedRentCard
          key={`${period.dueDate} ${period.amountCents}`}
          booking={booking}
          period={period}
          onWaive={() => waiveRent(period)}
        />
      ))}
    </ScrollBody>
  );
}
