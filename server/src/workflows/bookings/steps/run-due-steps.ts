import { describeBooking } from '@semestay/contract/bookings';
import { min } from 'date-fns/min';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import {
  lockBookingRows,
  selectLockedBooking,
  type LockedBooking,
} from '../../../queries/booking-locks';
import { saveBookingSchedule } from '../../../queries/booking-schedule';
import type { PendingPayment } from '../../../queries/payments';
import { getMinimumChargeCents } from '../../operations/minimum-charge';
import { adoptMinimumCharge } from '../payments/schedule-payouts';
import type { BookingChange } from './booking-change';
import { hasUnsettledMoney, isActive } from './is-active';
import { planNextStep } from './plan-next-step';

export interface StepHorizon {
  now: Date;
  /** Steps due after this time are left for later. The sweep sets it to keep bookings in order. */
  until: Date;
}

export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<LockedBooking> {
  await lockBookingRows(transaction, bookingId);
  return selectLockedBooking(transaction, bookingId);
}

/** The booking as `change` has left it. */
export async function reloadBooking({
  transaction,
  booking,
  at,
}: BookingChange): Promise<LockedBooking> {
  return { ...(await selectLockedBooking(transaction, booking.id)), processedAt: at.toISOString() };
}

/** A payment that is reserved, and whose first call to the processor has not ended. */
export function findUnsentPayment(booking: LockedBooking): PendingPayment | undefined {
  return booking.pendingPayments.find(({ progress }) => progress === null);
}

export function findDuePayment(booking: LockedBooking, until: Date): PendingPayment | undefined {
  return (
    findUnsentPayment(booking) ??
    booking.pendingPayments.find(({ nextCheckAt }) => new Date(nextCheckAt) <= until)
  );
}

/** An unsent payment is due at once, so that any process's sweep completes it after a crash. */
function getNextDueTime(booking: LockedBooking, now: Date): Date | null {
  if (findUnsentPayment(booking)) return new Date(booking.processedAt);
  const dueTimes = booking.pendingPayments.map(({ nextCheckAt }) => new Date(nextCheckAt));
  const step = planNextStep(booking, now);
  if (step) dueTimes.push(step.dueAt);
  return dueTimes.length > 0 ? min(dueTimes) : null;
}

/**
 * Applies the due steps in time order and stores when the next one is due. It stops at a step that
 * reserves a payment: nothing else happens to a booking until the processor has been called once.
 */
export async function runDueSteps(
  context: Context,
  transaction: Transaction,
  lockedBooking: LockedBooking,
  { now, until }: StepHorizon,
): Promise<LockedBooking> {
  let booking = await adoptMinimumCharge(
    transaction,
    lockedBooking,
    getMinimumChargeCents(context),
  );
  while (!findUnsentPayment(booking)) {
    const step = planNextStep(booking, now);
    if (!step || step.dueAt > until) break;
    const change = { context, transaction, booking, actor: 'timer', at: step.effectiveAt } as const;
    await step.applyChange(change);
    booking = await reloadBooking(change);
  }

  const processedAt = new Date(booking.processedAt);
  await saveBookingSchedule(transaction, booking.id, {
    processedAt: booking.processedAt,
    nextDueAt: getNextDueTime(booking, now),
    isActive: isActive(booking) || hasUnsettledMoney(booking),
    awaitsTenant: describeBooking(booking, 'tenant', processedAt).mainAction !== null,
    awaitsProvider: describeBooking(booking, 'provider', processedAt).mainAction !== null,
    hasUnsentPayment: findUnsentPayment(booking) !== undefined,
  });
  return booking;
}

/** Ends a party's change: runs the steps that it made due, and stores the new schedule. */
export async function completeChange(change: BookingChange): Promise<LockedBooking> {
  const { context, transaction, at } = change;
  return runDueSteps(context, transaction, await reloadBooking(change), { now: at, until: at });
}
