import {
  bookingActionRules,
  type BookingAction,
  type BookingSummary,
} from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';

/** The opposite answer that is offered beside a main action. */
const alternativeActions: Partial<Record<BookingAction, BookingAction>> = {
  accept: 'decline',
  confirm_move_in: 'dispute',
};

function getActionLabel(booking: BookingSummary, action: BookingAction): string {
  const isRetry = action === 'pay' && booking.state === 'signed' && booking.amountDue?.hasFailed;
  return isRetry ? 'Try again' : bookingActionRules[action].label;
}

interface BookingActionButtonsProps {
  booking: BookingSummary;
  onAction: (action: BookingAction) => void;
  /** `small` sits in a card, with the two buttons side by side where they fit. */
  size?: 'regular' | 'small';
}

export function BookingActionButtons({
  booking,
  onAction,
  size = 'small',
}: BookingActionButtonsProps): ReactElement | null {
  const { mainAction, actions } = booking;
  if (!mainAction) return null;
  const alternative = actions.find((action) => action === alternativeActions[mainAction]);

  return (
    <View className={size === 'small' ? 'flex-row flex-wrap gap-2' : 'gap-2'}>
      <Button
        label={getActionLabel(booking, mainAction)}
        size={size}
        className="grow"
        onPress={() => onAction(mainAction)}
      />
      {alternative && (
        <Button
          label={getActionLabel(booking, alternative)}
          variant="outline"
          size="small"
          className="grow"
          onPress={() => onAction(alternative)}
        />
      )}
    </View>
  );
}
