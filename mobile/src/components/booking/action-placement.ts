import { bookingActionRules, type BookingAction } from '@semestay/contract/bookings';

/** `section` is a control of its own: the autopay switch, or the row of room photos. */
type ActionPlacement = 'button' | 'section' | 'menu';

const fixedPlacements: Partial<Record<BookingAction, ActionPlacement>> = {
  decline: 'button',
  dispute: 'button',
  dismiss_end: 'button',
  set_auto_pay: 'section',
  add_move_in_photos: 'section',
  add_move_out_photos: 'section',
};

function getPlacement(action: BookingAction): ActionPlacement {
  return fixedPlacements[action] ?? (bookingActionRules[action].isAwaited ? 'button' : 'menu');
}

/** Every action has one placement, whatever else is allowed, so none can go without a control. */
export function listPlacedActions(
  actions: BookingAction[],
  placement: ActionPlacement,
): BookingAction[] {
  return actions.filter((action) => getPlacement(action) === placement);
}
