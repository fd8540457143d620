import { countDaysBetween } from '../core';
import {
  findNextRent,
  findPendingCharge,
  findProposer,
  getDueRent,
  hasRoom,
  hasSigned,
  isStayRunning,
  type BookingView,
} from './booking-facts';
import { listChangeableTerms } from './proposal-rules';
import { canTransition, getOtherRole, type BookingRole, type BookingState } from './transitions';

/** Photos of the room can be added this many days after move-in, and before move-out. */
export const CONDITION_PHOTO_DAYS = 7;

interface ActionRule {
  label: string;
  /** The only party that may take the action. Unset when both may. */
  role?: BookingRole;
  /** The booking waits for this action, so it can be a screen's main action. */
  isAwaited?: true;
  /** The action is unavailable while the booking is paused. */
  isPausable?: true;
  isAvailable(view: BookingView): boolean;
}

function canMoveTo({ booking, role }: BookingView, state: BookingState): boolean {
  return canTransition(booking.state, state, role);
}

function hasStarted({ booking, today }: BookingView): boolean {
  return today >= booking.startDate;
}

function canCancel(view: BookingView): boolean {
  const { state } = view.booking;
  if (state === 'paid_escrow' && view.role === 'tenant') return !hasStarted(view);
  return canMoveTo(view, 'cancelled');
}

function hasChargeToApprove({ booking, role }: BookingView): boolean {
  return findPendingCharge(booking, role)?.needsApproval ?? false;
}

// In order of priority: the first awaited action that is available is the main one.
const actionRules = {
  answer_proposal: {
    label: 'Review proposal',
    isAwaited: true,
    isAvailable: ({ booking, role }) => findProposer(booking, 'change') === getOtherRole(role),
  },
  accept: {
    label: 'Accept',
    role: 'provider',
    isAwaited: true,
    isAvailable: (view) => canMoveTo(view, 'accepted') && hasRoom(view.booking),
  },
  decline: {
    label: 'Decline',
    role: 'provider',
    isAvailable: (view) => canMoveTo(view, 'declined'),
  },
  send_agreement: {
    label: 'Send agreement',
    role: 'provider',
    isAwaited: true,
    isAvailable: (view) => canMoveTo(view, 'signed') && !view.booking.hasAgreement,
  },
  sign: {
    label: 'Review and sign',
    isAwaited: true,
    isAvailable: (view) =>
      canMoveTo(view, 'signed') && view.booking.hasAgreement && !hasSigned(view.booking, view.role),
  },
  pay: {
    label: 'Pay now',
    isPausable: true,
    role: 'tenant',
    isAwaited: true,
    isAvailable: (view) =>
      !findPendingCharge(view.booking, 'tenant') &&
      (canMoveTo(view, 'paid_escrow') || getDueRent(view) !== null),
  },
  approve_payment: {
    label: 'Approve payment',
    isAwaited: true,
    isAvailable: (view) =>
      hasChargeToApprove(view) && !findPendingCharge(view.booking, view.role)?.isByPayer,
  },
  confirm_move_in: {
    label: 'Confirm move-in',
    isPausable: true,
    role: 'tenant',
    isAwaited: true,
    isAvailable: (view) => canMoveTo(view, 'moved_in') && hasStarted(view),
  },
  dispute: {
    label: 'Report a problem',
    role: 'tenant',
    isAvailable: (view) => canMoveTo(view, 'disputed') && hasStarted(view),
  },
  reply_to_dispute: {
    label: 'Reply to the report',
    role: 'provider',
    isAwaited: true,
    isAvailable: ({ booking }) => booking.state === 'disputed' && !booking.hasDisputeReply,
  },
  agree_to_end: {
    label: 'Agree to end the stay',
    isAwaited: true,
    isAvailable: ({ booking, role }) => findProposer(booking, 'early_end') === getOtherRole(role),
  },
  dismiss_end: {
    label: 'Keep the stay',
    isAvailable: ({ booking }) => findProposer(booking, 'early_end') !== null,
  },
  return_deposit: {
    label: 'Return the deposit',
    role: 'provider',
    isAwaited: true,
    isAvailable: ({ booking }) => booking.depositStatus === 'due',
  },
  pay_deposit: {
    label: 'Try again',
    role: 'provider',
    isAwaited: true,
    isAvailable: ({ booking }) => booking.hasDepositChargeFailed,
  },
  review_deductions: {
    label: 'Review deductions',
    role: 'tenant',
    isAwaited: true,
    isAvailable: ({ booking }) => booking.depositStatus === 'deductions_proposed',
  },
  verify_identity: {
    label: 'Verify identity',
    role: 'provider',
    isAwaited: true,
    isAvailable: ({ booking }) => booking.heldPayoutReason === 'identity',
  },
  add_payout_account: {
    label: 'Add payout account',
    role: 'provider',
    isAwaited: true,
    isAvailable: ({ booking }) => booking.heldPayoutReason === 'account',
  },
  add_move_in_photos: {
    label: 'Add move-in photos',
    isAvailable: (view) =>
      ['paid_escrow', 'disputed', 'released'].includes(view.booking.state) &&
      hasStarted(view) &&
      countDaysBetween(view.booking.startDate, view.today) <= CONDITION_PHOTO_DAYS,
  },
  add_move_out_photos: {
    label: 'Add move-out photos',
    isAvailable: ({ booking, today }) =>
      isStayRunning(booking)
        ? countDaysBetween(today, booking.endDate) <= CONDITION_PHOTO_DAYS
        : booking.depositStatus !== null && booking.depositStatus !== 'settled',
  },
  set_auto_pay: {
    label: 'Pay rent automatically',
    role: 'tenant',
    isAvailable: ({ booking }) =>
      ['paid_escrow', 'disputed'].includes(booking.state) || findNextRent(booking) !== undefined,
  },
  waive_rent: {
    label: 'Waive rent',
    role: 'provider',
    isAvailable: (view) => getDueRent(view) !== null,
  },
  propose_change: {
    label: 'Propose a change',
    isPausable: true,
    isAvailable: ({ booking }) =>
      listChangeableTerms(booking.state).length > 0 && booking.stayEndedAt === null,
  },
  withdraw_proposal: {
    label: 'Withdraw proposal',
    isAvailable: ({ booking, role }) => findProposer(booking, 'change') === role,
  },
  propose_end: {
    label: 'End the stay early',
    isPausable: true,
    isAvailable: ({ booking }) =>
      isStayRunning(booking) && findProposer(booking, 'early_end') === null,
  },
  cancel_payment: { label: 'Cancel payment', isAvailable: hasChargeToApprove },
  cancel: { label: 'Cancel booking', isAvailable: canCancel },
} satisfies Record<string, ActionRule>;

export type BookingAction = keyof typeof actionRules;
export const bookingActionRules: Record<BookingAction, ActionRule> = actionRules;
export const bookingActions = Object.keys(actionRules) as BookingAction[];

export function isActionForRole(action: BookingAction, role: BookingRole): boolean {
  return (bookingActionRules[action].role ?? role) === role;
}

export function listAllowedActions(view: BookingView): BookingAction[] {
  return bookingActions.filter((action) => {
    const rule = bookingActionRules[action];
    if (rule.isPausable && view.booking.pausedAt) return false;
    return isActionForRole(action, view.role) && rule.isAvailable(view);
  });
}

/** The action that the booking awaits from the party. A counter-offer has answered a request. */
export function findMainAction(
  { booking, role }: BookingView,
  actions: BookingAction[],
): BookingAction | null {
  if (booking.state === 'requested' && findProposer(booking, 'change') === role) return null;
  return actions.find((action) => bookingActionRules[action].isAwaited) ?? null;
}
