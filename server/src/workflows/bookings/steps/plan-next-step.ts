import { compareAsc } from 'date-fns/compareAsc';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { LockedBooking } from '../../../queries/booking-locks';
import { reissueAgreement } from '../agreements/issue-agreement';
import { applyRuling, findEarlyEndForCancellation } from '../apply-ruling';
import { closeBooking } from '../close-booking';
import { findEarlyDepositReturn } from '../deposits/collect-deposit';
import { listDepositSteps } from '../deposits/deposit-steps';
import { findSuspensionChange } from '../moderation-steps';
import {
  findChargeCancellation,
  hasPendingPayment,
  listRulingConflicts,
} from '../payments/payment-conflicts';
import {
  findReleasableHeldPayout,
  listPayoutSteps,
  reserveTransfer,
} from '../payments/payout-steps';
import { listRefundSteps } from '../payments/refund-steps';
import { listRentSteps } from '../payments/rent-steps';
import { findReversalChange } from '../payments/reversal-steps';
import {
  findProposalLapse,
  hasProposedDates,
  listProposalSteps,
} from '../proposals/proposal-lapse';
import type { ApplyChange, BookingStep } from './booking-change';
import { listDeadlineSteps } from './deadline-steps';
import { listReminderSteps } from './reminder-steps';

interface PlannedStep extends BookingStep {
  effectiveAt: Date;
}

/** Steps that are due at the same time run in the order of this list. */
function listTimedSteps(booking: LockedBooking): BookingStep[] {
  return [
    ...listPayoutSteps(booking),
    ...listRentSteps(booking),
    ...listDeadlineSteps(booking),
    ...listProposalSteps(booking),
    ...listDepositSteps(booking),
    ...listRefundSteps(booking),
    ...listReminderSteps(booking),
  ];
}

/** Work caused from outside the booking: by support, a listing's change, a new name or an ID check. */
function findImmediateChange(booking: LockedBooking): ApplyChange | undefined {
  const { pendingRuling } = booking;
  if (pendingRuling) return (change) => applyRuling({ ...change, actor: 'support' }, pendingRuling);
  const suspensionChange = findSuspensionChange(booking);
  if (suspensionChange) return suspensionChange;
  const { requestObstacle } = booking;
  const hasLostDates = requestObstacle === 'filled' || requestObstacle === 'dates_moved';
  if (hasLostDates && !hasProposedDates(booking)) {
    return (change) => closeBooking(change, requestObstacle);
  }
  if (requestObstacle === 'archived') {
    // The provider confirmed this, so they get no alert.
    return (change) => closeBooking({ ...change, actor: 'provider' }, requestObstacle);
  }
  if (booking.isAgreementOutdated) return reissueAgreement;
  const proposalLapse = findProposalLapse(booking);
  if (proposalLapse) return proposalLapse;
  const depositReturn = findEarlyDepositReturn(booking);
  if (depositReturn) return depositReturn;
  const heldPayout = findReleasableHeldPayout(booking);
  return heldPayout && ((change) => reserveTransfer(change, heldPayout));
}

/** Whether the booking is paused, or the server has yet to apply the ruling on its dispute. */
function hasDelayedSteps({ pendingRuling, pausedAt }: LockedBooking): boolean {
  return pendingRuling?.kind === 'dispute' || pausedAt !== null;
}

/** The next thing that happens to `booking` if nobody acts. It never precedes the latest change. */
export function planNextStep(booking: LockedBooking, now: Date): PlannedStep | undefined {
  const processedAt = new Date(booking.processedAt);
  // No step may move the money that a waiting ruling is about. Proposals still lapse.
  const isRulingWaiting = hasPendingPayment(booking, ...listRulingConflicts(booking));
  const timedSteps = isRulingWaiting ? listProposalSteps(booking) : listTimedSteps(booking);
  const [timedStep] = timedSteps.sort((first, second) => compareAsc(first.dueAt, second.dueAt));
  const applyChange =
    findReversalChange(booking) ??
    findChargeCancellation(booking) ??
    (isRulingWaiting
      ? (findSuspensionChange(booking) ??
        findEarlyEndForCancellation(booking) ??
        findProposalLapse(booking))
      : findImmediateChange(booking));
  if (applyChange) {
    // It goes ahead of overdue steps, which still take effect at their own due times.
    // Steps that a dispute or a suspension delayed are not overdue: they take effect now.
    const changedAt = timedStep && !hasDelayedSteps(booking) ? min([now, timedStep.dueAt]) : now;
    return { dueAt: processedAt, effectiveAt: max([processedAt, changedAt]), applyChange };
  }
  if (!timedStep) return undefined;
  const dueAt = max([processedAt, timedStep.dueAt]);
  return { dueAt, effectiveAt: dueAt, applyChange: timedStep.applyChange };
}
