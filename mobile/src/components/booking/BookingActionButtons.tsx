import {
  bookingActionRules,
  type BookingAction,
  type BookingSummary,
} from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { listPlacedActions } from './action-placement';

function getActionLabel(booking: BookingSummary, action: BookingAction): string {
  // Beside an offer, a bare "Accept" or "Decline" would seem to answer the offer.
  if (booking.proposal && action === 'accept') return 'Accept original terms';
  if (booking.proposal && action === 'decline') return 'Decline request';
  const isRetry = action === 'pay' && booking.state === 'signed' && booking.amountDue?.hasFailed;
  return isRetry ? 'Try again' : bookingActionRules[action].label;
}

interface BookingActionButtonsProps {
  booking: BookingSummary;
  onAction: (action: BookingAction) => void;
  /** `small` sits in a card. At both sizes the buttons stand side by side where they fit. */
  size?: 'regular' | 'small';
}

export function BookingActionButtons({
  booking,
  onAction,
  size = 'small',
}: BookingActionButtonsProps): ReactElement | null {
  // A card has no room for the answers to both a proposal and the request that it changes.
  const isProposalCard =
    size === 'small' && booking.state === 'requested' && booking.mainAction === 'answer_proposal';
  const actions = listPlacedActions(
    isProposalCard ? ['answer_proposal'] : booking.actions,
    'button',
  );
  if (actions.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => {
        const isMain = action === booking.mainAction;
        return (
          <Button
            key={action}
            label={getActionLabel(booking, action)}
            variant={isMain ? 'solid' : 'outline'}
            size={actions.length === 1 ? size : 'small'}
            className={size === 'regular' ? 'min-h-14 grow' : 'grow'}
            onPress={() => onAction(action)}
          />
        );
      })}
    </View>
  );
}
