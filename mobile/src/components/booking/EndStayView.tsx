import {
  bookingActionRules,
  bookingEndpoints,
  DEPOSIT_RETURN_DAYS,
  getEarlyEndDate,
  listUnpaidRent,
  planRentPeriods,
  sumAmounts,
  type Booking,
} from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  ErrorNotice,
  IconTile,
  KeyValueRow,
  ScrollBody,
} from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { useMutation } from '@tanstack/react-query';
import { returnToBooking, UnavailableStep } from './BookingScreen';
import { getCounterpartName } from './party-names';

const endpointsByAction = {
  propose_end: bookingEndpoints.proposeEnd,
  agree_to_end: bookingEndpoints.agreeToEnd,
  dismiss_end: bookingEndpoints.dismissEnd,
};

function EarlyEndTerms({
  booking,
  lastDate,
}: {
  booking: Booking;
  lastDate: string;
}): ReactElement {
  const rentPeriods = planRentPeriods({ ...booking, endDate: lastDate }, booking.rentPeriods);
  const droppedRentCents = booking.totalRentCents - sumAmounts(rentPeriods);
  const owedCents = sumAmounts(listUnpaidRent({ ...booking, rentPeriods }));
  return (
    <Card variant="raised">
      <KeyValueRow
        label="Last day"
        value={formatCalendarDate(lastDate)}
        description="The last day paid for, or the day you both agree if that is later"
      />
      {owedCents > 0 && <KeyValueRow label="Rent still owed" value={formatMoney(owedCents)} />}
      <KeyValueRow
        label="Rent no longer due"
        value={formatMoney(droppedRentCents)}
        description="Rent that is already paid is not refunded"
      />
      <KeyValueRow
        label="Deposit"
        value={formatMoney(booking.depositCents)}
        description={`Returned within ${DEPOSIT_RETURN_DAYS} days of the last day, less any deductions`}
      />
    </Card>
  );
}

export function EndStayView({ booking }: { booking: Booking }): ReactElement {
  const { id, actions, status } = booking;
  const lastDate = getEarlyEndDate(booking.rentPeriods, booking.today);
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendAnswer(action: keyof typeof endpointsByAction): Promise<void> {
    await sendBookingCommand(endpointsByAction[action], { id });
    returnToBooking(id);
  }

  const answer = useMutation({ mutationFn: sendAnswer });
  const canPropose = actions.includes('propose_end');
  if (!(canPropose || actions.includes('dismiss_end'))) {
    return <UnavailableStep booking={booking} title={status.label} />;
  }

  const footer = (
    <>
      <ErrorNotice error={answer.error} />
      {actions.includes('agree_to_end') && (
        <Button
          label={bookingActionRules.agree_to_end.label}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {canPropose ? (
        <Button
          label="Ask to end the stay"
          isLoading={answer.isPending}
          onPress={() => answer.mutate('propose_end')}
        />
      ) : (
        <Button
          label={bookingActionRules.dismiss_end.label}
          variant="outline"
          isLoading={answer.isPending}
          onPress={() => answer.mutate('dismiss_end')}
        />
      )}
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <IconTile icon="exit" size="large" />
      <AppText role="heading" variant="heading">
        {canPropose ? 'Change of plans?' : status.label}
      </AppText>
      <AppText color="muted">
        {canPropose
          ? `A stay ends early only if you both agree. Nothing changes until ${getCounterpartName(booking)} says yes.`
          : status.sentence}
      </AppText>
      <EarlyEndTerms booking={booking} lastDate={lastDate} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`End the stay on ${formatCalendarDate(lastDate)}?`}
        message="No more rent is charged or paid out after that day. This can’t be undone."
        confirmLabel="Yes, end the stay"
        isDestructive
        onConfirm={() => sendAnswer('agree_to_end')}
      />
    </ScrollBody>
  );
}
